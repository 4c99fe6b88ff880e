import { once } from 'es-toolkit';

import { MATCH_RESULTS } from '../../../data/2026/matches';
import players from '../../../data/2026/players.json';
import schedule from '../../../data/2026/schedule.json';
import teams from '../../../data/2026/teams.json';
import venues from '../../../data/2026/venues.json';
import { indexById } from '../../../domain/collections';
import type { FeedDocument } from '../../../domain/feed/feedDocument';
import { parseFeedDocument } from '../../../domain/feed/parseFeedDocument';
import { computeSha256 } from '../common/hash';

/** The completed tournament in `data/` as a feed document. */
export const getFinalResults = once((): FeedDocument => {
  const resultsByMatchId = indexById(MATCH_RESULTS);
  const matches = schedule.map((fixture) => ({
    ...fixture,
    ...resultsByMatchId[fixture.id],
    status: 'FINISHED',
    startedAt: fixture.kickoffUtc,
  }));
  const content = { teams, players, venues, matches };
  // The version is constant, so a deployed correction to `data/` is published as a new dataset.
  const datasetId = `results-${computeSha256(JSON.stringify(content)).slice(0, 8)}`;
  return parseFeedDocument({ datasetId, version: 1, ...content });
});
