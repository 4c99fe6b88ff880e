// PLACEHOLDER: the owner replaces this file.
export function PoolMemberScreen(): null {
  return null;
}
