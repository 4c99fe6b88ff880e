// PLACEHOLDER: the owner replaces this file.
export function TeamScreen(): null {
  return null;
}
