// PLACEHOLDER: the owner replaces this file.
/** Shows a recorded push, and replays a tap. */
export function PushBanner(props: { pushGateway: unknown }): null {
  void props;
  return null;
}
