// PLACEHOLDER: the owner replaces this file.
export function SignInScreen(): null {
  return null;
}
