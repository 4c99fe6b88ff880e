// PLACEHOLDER: the owner replaces this file.
/** The test login picker. */
export function TestLoginPicker(props: { socialSignIn: unknown }): null {
  void props;
  return null;
}
