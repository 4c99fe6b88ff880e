import * as z from 'zod';

import { documentIdSchema } from '../text';

export const MAX_REPORTED_TEXT_LENGTH = 10_000;

/** The request of `submitAbuseReport`, which guests may call too. */
export const abuseReportRequestSchema = z.strictObject({
  kind: z.enum(['DISPLAY_NAME', 'POOL_NAME', 'AI_ANSWER', 'AI_REPORT']),
  /** The id of the user, pool, chat message or AI report, according to `kind`. */
  targetId: documentIdSchema,
  /** The content as the reporter saw it, since the original can change or stay on a device. */
  text: z.string().min(1).max(MAX_REPORTED_TEXT_LENGTH),
});
export type AbuseReportRequest = z.infer<typeof abuseReportRequestSchema>;
