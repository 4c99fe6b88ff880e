import * as z from 'zod';

import { languageSchema } from '../language';
import { instantSchema } from '../time';
import { teamStatsSchema } from './matchDetails';

export const teamSchema = z.object({
  id: z.string(),
  /** The English name. Screens show `names[language]`. */
  name: z.string(),
  names: z.record(languageSchema, z.string()),
  aliases: z.array(z.string()),
  code: z.string().length(3),
  group: z.string().nullable(),
  /** The path of a flag bundled with the app, such as `flags/BR.png`. */
  flagUrl: z.string(),
  colors: z.array(z.string()),
  confederation: z.string(),
  worldRanking: z.int(),
  previousWorldRanking: z.int(),
  coach: z.string(),
  /** Means over the team's finished matches; null before the first one. */
  averageStats: teamStatsSchema.nullable(),
  updatedAt: instantSchema,
});
export type Team = z.infer<typeof teamSchema>;
