import {
  createConfiguredTournamentFeed,
  feedSettingsSchema,
} from '../../../functions/src/tournament/configuredTournamentFeed';

it('selects the final results when the URL is empty', async () => {
  const settings = feedSettingsSchema.parse({ TOURNAMENT_FEED_URL: '' });

  const { matches } = await createConfiguredTournamentFeed(settings).fetchDocument();

  expect(matches.filter(({ status }) => status === 'FINISHED')).toHaveLength(104);
});

it.each(['http://127.0.0.1/feed.json', 'feed.json'])('rejects the URL %s', (url) => {
  expect(() => feedSettingsSchema.parse({ TOURNAMENT_FEED_URL: url })).toThrow(
    'Must be empty or an https URL',
  );
});
