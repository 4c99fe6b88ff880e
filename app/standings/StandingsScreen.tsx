// PLACEHOLDER: the owner replaces this file.
export function StandingsScreen(): null {
  return null;
}
