// PLACEHOLDER: the owner replaces this file.
export function HomeScreen(): null {
  return null;
}
