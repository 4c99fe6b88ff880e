// PLACEHOLDER: the owner replaces this file.
export function SettingsScreen(): null {
  return null;
}
