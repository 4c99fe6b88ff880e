import { goOffline, pressButton, restartApp, selectTab, stallFirestore } from '../sceneSteps';

const BRACKET_PATH = 'standings?view=bracket';
const PLAYERS_PATH = 'standings?view=players';
const FOLLOWER_ID = 'test-premium';

function typeQuery(query) {
  return ({ page }) => page.getByRole('searchbox').fill(query);
}

/** Restarts the signed-in app without stored follows while Firestore does not answer. */
async function restartWithoutFollows({ page }) {
  await page.waitForFunction("localStorage['noventa.follows']");
  await stallFirestore({ page });
  await page.addInitScript("localStorage.removeItem('noventa.follows')");
  await restartApp({ page });
  await page.getByRole('heading').last().waitFor();
}

export const scenes = [
  { name: 'standings-live', path: 'standings?group=C', userId: FOLLOWER_ID },
  { name: 'standings-offline', path: 'standings?group=B', prepare: goOffline },
  {
    name: 'standings-thirds',
    path: 'standings',
    prepare: (context) => pressButton(context, 'standings.table.bestThirds'),
  },
  { name: 'standings-unplayed', path: 'standings', startTime: 'before-kickoff' },
  { name: 'standings-final', path: 'standings?group=L', startTime: 'after-final' },

  { name: 'bracket-group-stage', path: BRACKET_PATH },
  { name: 'bracket-undecided', path: BRACKET_PATH, startTime: 'before-kickoff' },
  {
    name: 'bracket-undecided-semi-finals',
    path: BRACKET_PATH,
    prepare: (context) => pressButton(context, 'common.shortStages.SF'),
  },
  { name: 'bracket-live', path: BRACKET_PATH, startTime: 'knockout', userId: FOLLOWER_ID },
  {
    name: 'bracket-list',
    path: BRACKET_PATH,
    startTime: 'knockout',
    prepare: (context) => pressButton(context, 'standings.bracket.showList'),
  },
  { name: 'bracket-final', path: BRACKET_PATH, startTime: 'after-final', userId: FOLLOWER_ID },
  {
    name: 'bracket-final-first-round',
    path: BRACKET_PATH,
    startTime: 'after-final',
    prepare: (context) => pressButton(context, 'common.shortStages.R32'),
  },
  {
    name: 'bracket-final-whole',
    path: BRACKET_PATH,
    startTime: 'after-final',
    userId: FOLLOWER_ID,
    prepare: (context) => pressButton(context, 'standings.bracket.showAll'),
  },

  { name: 'leaders-goals', path: PLAYERS_PATH },
  {
    name: 'leaders-cards',
    path: PLAYERS_PATH,
    prepare: (context) => pressButton(context, 'standings.statistics.cards'),
  },
  { name: 'leaders-empty', path: PLAYERS_PATH, startTime: 'before-kickoff' },

  { name: 'team-live', path: 'team/BRA', userId: FOLLOWER_ID },
  { name: 'team-scenarios', path: 'team/CZE' },
  { name: 'team-offline', path: 'team/BIH', prepare: goOffline },
  {
    name: 'team-squad',
    path: 'team/GER',
    prepare: (context) => selectTab(context, 'teams.tabs.squad'),
  },
  {
    name: 'team-stats',
    path: 'team/ESP',
    prepare: (context) => selectTab(context, 'teams.tabs.stats'),
  },
  { name: 'team-not-found', path: 'team/XXX' },
  { name: 'team-unplayed', path: 'team/MEX', startTime: 'before-kickoff' },
  {
    name: 'team-stats-empty',
    path: 'team/MEX',
    startTime: 'before-kickoff',
    prepare: (context) => selectTab(context, 'teams.tabs.stats'),
  },
  { name: 'team-eliminated', path: 'team/JPN', startTime: 'knockout' },
  { name: 'team-champion', path: 'team/ESP', startTime: 'after-final' },

  { name: 'player', path: 'player/FRA-10', startTime: 'after-final' },
  { name: 'player-offline', path: 'player/ARG-10', prepare: goOffline },
  { name: 'player-empty', path: 'player/IRN-26', startTime: 'before-kickoff' },

  { name: 'favourites', path: 'favourites', userId: FOLLOWER_ID },
  { name: 'favourites-final', path: 'favourites', userId: FOLLOWER_ID, startTime: 'after-final' },
  { name: 'favourites-guest', path: 'favourites' },
  { name: 'favourites-empty', path: 'favourites', userId: 'test-free' },
  {
    name: 'favourites-offline',
    path: 'favourites',
    userId: FOLLOWER_ID,
    async prepare({ page }) {
      const notificationSwitch = page.getByRole('switch').first();
      await notificationSwitch.waitFor();
      await goOffline({ page });
      await page.getByRole('alert').waitFor();
      await notificationSwitch.click();
    },
  },
  {
    name: 'favourites-loading',
    path: 'favourites',
    userId: FOLLOWER_ID,
    prepare: restartWithoutFollows,
  },
  {
    name: 'favourites-error',
    path: 'favourites',
    userId: FOLLOWER_ID,
    async prepare({ page, t }) {
      await restartWithoutFollows({ page });
      await page.getByRole('button', { name: t('common.retry') }).waitFor();
    },
  },

  { name: 'search', path: 'search' },
  { name: 'search-results', path: 'search', prepare: typeQuery('mar') },
  { name: 'search-empty', path: 'search', prepare: typeQuery('atlantis') },
];
