// PLACEHOLDER: the owner replaces this file.
/** The Notifications section of Settings, with its SectionHeader. */
export function NotificationSettings(): null {
  return null;
}
