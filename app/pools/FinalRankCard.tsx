// PLACEHOLDER: the owner replaces this file.
/** Home's "You finished 2nd of 8" card. Null for a guest. */
export function FinalRankCard(): null {
  return null;
}
