// PLACEHOLDER: the owner replaces this file.
export function PoolDetailScreen(): null {
  return null;
}
