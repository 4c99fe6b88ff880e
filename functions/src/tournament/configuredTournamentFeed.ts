import * as z from 'zod';

import { SECOND_MS } from '../../../domain/time';
import { getFinalResults } from './finalResults';
import { createHttpTournamentFeed } from './httpTournamentFeed';
import type { TournamentFeed } from './TournamentFeed';

const FEED_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_FEED_SIZE_BYTES = 5_000_000;

const feedUrlSchema = z.url({ protocol: /^https$/ });

/** The feed at `url`, or the bundled final results when `url` is empty. */
export function createConfiguredTournamentFeed(url: string): TournamentFeed {
  if (url === '') return { fetchDocument: async () => getFinalResults() };
  // The value stays out of the message, since its query string can hold an access token.
  if (!feedUrlSchema.safeParse(url).success) {
    throw new Error('TOURNAMENT_FEED_URL must be empty or an https URL');
  }
  return createHttpTournamentFeed({
    url,
    timeoutMs: FEED_TIMEOUT_MS,
    maxSizeBytes: MAX_FEED_SIZE_BYTES,
  });
}
