// PLACEHOLDER: the owner replaces this file.
export function AssistantScreen(): null {
  return null;
}
