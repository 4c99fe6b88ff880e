import * as z from 'zod';

import { languageSchema } from '../language';
import { themePreferenceSchema } from './user';

const MAX_TIME_ZONE_LENGTH = 64;

/** The device's preferences, which a new profile starts with. */
export const ensureProfileRequestSchema = z.strictObject({
  language: languageSchema,
  theme: themePreferenceSchema.nullish(),
  timeZone: z.string().min(1).max(MAX_TIME_ZONE_LENGTH).nullish(),
});
export type EnsureProfileRequest = z.infer<typeof ensureProfileRequestSchema>;
