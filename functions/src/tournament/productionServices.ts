import { once } from 'es-toolkit';
import { defineString } from 'firebase-functions/params';

import { readSettings } from '../common/readSettings';
import { registerStartupCheck } from '../common/startupChecks';
import { createConfiguredTournamentFeed, feedSettingsSchema } from './configuredTournamentFeed';
import type { TournamentServices } from './createTournamentFunctions';

const feedUrl = defineString('TOURNAMENT_FEED_URL', {
  default: '',
  description: 'HTTPS URL of the tournament feed. Leave empty to publish the final results.',
});

export function createTournamentServices(): TournamentServices {
  const getFeed = once(() =>
    createConfiguredTournamentFeed(readSettings([feedUrl], feedSettingsSchema)),
  );
  registerStartupCheck(getFeed);
  return { tournamentFeed: { fetchDocument: () => getFeed().fetchDocument() } };
}
