// PLACEHOLDER: the owner replaces this file.
export function EmailSignInScreen(): null {
  return null;
}
