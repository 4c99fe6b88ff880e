// PLACEHOLDER: the owner replaces this file.
export function JoinPoolScreen(): null {
  return null;
}
