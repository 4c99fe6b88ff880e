// PLACEHOLDER: the owner replaces this file.
/** The free tier's banner. Renders nothing for Premium or when the ad fails. */
export function AdSlot(): null {
  return null;
}
