// PLACEHOLDER: the owner replaces this file.
export function PoolsScreen(): null {
  return null;
}
