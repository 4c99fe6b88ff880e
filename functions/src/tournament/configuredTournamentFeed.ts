import * as z from 'zod';

import { SECOND_MS } from '../../../domain/time';
import { getFinalResults } from './finalResults';
import { createHttpTournamentFeed } from './httpTournamentFeed';
import type { TournamentFeed } from './TournamentFeed';

const FEED_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_FEED_SIZE_BYTES = 5_000_000;

export const feedSettingsSchema = z.object({
  TOURNAMENT_FEED_URL: z
    .literal('')
    .or(z.url({ protocol: /^https$/, error: 'Must be empty or an https URL' })),
});

/** The feed at the configured URL, or the bundled final results when there is none. */
export function createConfiguredTournamentFeed(
  settings: z.infer<typeof feedSettingsSchema>,
): TournamentFeed {
  const url = settings.TOURNAMENT_FEED_URL;
  if (url === '') return { fetchDocument: async () => getFinalResults() };
  return createHttpTournamentFeed({
    url,
    timeoutMs: FEED_TIMEOUT_MS,
    maxSizeBytes: MAX_FEED_SIZE_BYTES,
  });
}
