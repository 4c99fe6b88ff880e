// PLACEHOLDER: the owner replaces this file.
export function AboutScreen(): null {
  return null;
}
