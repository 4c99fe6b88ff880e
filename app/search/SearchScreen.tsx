// PLACEHOLDER: the owner replaces this file.
export function SearchScreen(): null {
  return null;
}
