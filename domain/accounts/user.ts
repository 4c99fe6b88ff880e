import * as z from 'zod';

import { languageSchema } from '../language';
import { createNameSchema } from '../text';
import { instantSchema } from '../time';

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 24;
export const displayNameSchema = createNameSchema(MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH);

export const themePreferenceSchema = z.enum(['auto', 'light', 'dark']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export const NOTIFICATION_TYPES = [
  'kickoff',
  'goal',
  'halfTime',
  'fullTime',
  'summary',
  'reminder',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const pushPlatformSchema = z.enum(['android', 'ios']);

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  language: languageSchema,
  theme: themePreferenceSchema,
  /** An IANA name written by the client, so the server must tolerate an unknown one. */
  timeZone: z.string(),
  isPremium: z.boolean(),
  premiumUntil: instantSchema.nullable(),
  pushToken: z.string().nullable(),
  pushPlatform: pushPlatformSchema.nullable(),
  notificationsOn: z.boolean(),
  notificationTypes: z.record(z.enum(NOTIFICATION_TYPES), z.boolean()),
  /** Every pool that the user belongs to, the global pool included. */
  poolIds: z.array(z.string()),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export function hasActivePremium(user: Pick<User, 'premiumUntil'> | null, now: number): boolean {
  return (user?.premiumUntil ?? 0) > now;
}
