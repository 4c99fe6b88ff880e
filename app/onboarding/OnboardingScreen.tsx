// PLACEHOLDER: the owner replaces this file.
export function OnboardingScreen(): null {
  return null;
}
