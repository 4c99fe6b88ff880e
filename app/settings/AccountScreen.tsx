// PLACEHOLDER: the owner replaces this file.
export function AccountScreen(): null {
  return null;
}
