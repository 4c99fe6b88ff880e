// PLACEHOLDER: the owner replaces this file.
export function PlayerScreen(): null {
  return null;
}
