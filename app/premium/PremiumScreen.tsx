// PLACEHOLDER: the owner replaces this file.
export function PremiumScreen(): null {
  return null;
}
