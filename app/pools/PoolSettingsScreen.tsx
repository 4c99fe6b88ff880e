// PLACEHOLDER: the owner replaces this file.
export function PoolSettingsScreen(): null {
  return null;
}
