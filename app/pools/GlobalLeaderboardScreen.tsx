// PLACEHOLDER: the owner replaces this file.
export function GlobalLeaderboardScreen(): null {
  return null;
}
