// PLACEHOLDER: the owner replaces this file.
export function MatchesScreen(): null {
  return null;
}
