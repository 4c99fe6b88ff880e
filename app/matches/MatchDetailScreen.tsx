// PLACEHOLDER: the owner replaces this file.
export function MatchDetailScreen(): null {
  return null;
}
