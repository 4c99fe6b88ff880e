// PLACEHOLDER: the owner replaces this file.
/** Home's compact "2 matches to predict" card. Null for a guest or when nothing is due. */
export function PredictionPromptCard(): null {
  return null;
}
