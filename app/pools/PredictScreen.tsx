// PLACEHOLDER: the owner replaces this file.
export function PredictScreen(): null {
  return null;
}
