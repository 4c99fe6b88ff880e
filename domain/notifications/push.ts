import * as z from 'zod';

import { pushPlatformSchema } from '../accounts/user';
import { documentIdSchema } from '../text';

export const ANDROID_CHANNEL_ID = 'matches';

export const pushTokenSchema = z.strictObject({
  platform: pushPlatformSchema,
  /** An FCM or APNs device token. The APNs client inserts it into a URL path unescaped. */
  value: z.string().regex(/^[\w:-]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** The screen that a tap opens. Every value is a string, as FCM requires of `data`. */
export const pushTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.enum(['match', 'summary']), matchId: documentIdSchema }),
  z.object({ screen: z.literal('predict') }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;

export const pushPayloadSchema = z.object({
  /** The collapse id: a phone shows one notification per `eventId`. */
  eventId: z.string(),
  title: z.string(),
  body: z.string(),
  target: pushTargetSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;
