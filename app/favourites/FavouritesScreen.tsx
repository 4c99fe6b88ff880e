// PLACEHOLDER: the owner replaces this file.
export function FavouritesScreen(): null {
  return null;
}
