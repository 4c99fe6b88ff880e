// PLACEHOLDER: the owner replaces this file.
export function CreatePoolScreen(): null {
  return null;
}
