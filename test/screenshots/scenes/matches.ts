import { DURATION_MS } from '../../../constants/theme';
import { restartWithCachedMatches, restartWithUnplayedMatches } from '../cachedMatches';
import { goOffline, pressButton } from '../sceneSteps';

async function scrollDown(page, distance) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

async function selectFilter(page, chipLabel, optionLabel) {
  await page.getByRole('button', { name: chipLabel, exact: true }).click();
  await page.getByRole('radio', { name: optionLabel, exact: true }).click();
}

function disableGoalOverlayTimeout(page) {
  return page.addInitScript((overlayDurationMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === overlayDurationMs ? 0 : setTimeout(callback, delayMs, ...args);
  }, DURATION_MS.goalOverlay);
}

export const scenes = [
  { name: 'home-live-guest', path: '' },
  { name: 'home-live', path: '', userId: 'test-owner' },
  {
    name: 'home-live-scrolled',
    path: '',
    userId: 'test-free',
    prepare: ({ page }) => scrollDown(page, 620),
  },
  {
    name: 'home-goal',
    path: '',
    async prepare({ page, t }) {
      await disableGoalOverlayTimeout(page);
      await restartWithCachedMatches({ page }, { M049: { awayGoals: 0, goals: [] } }, 0);
      await page.getByText(t('matches.goalOverlay')).waitFor();
    },
  },
  {
    name: 'error-boundary',
    path: 'match/M053',
    // Formatting a kickoff outside the range of Date throws during rendering.
    prepare: (context) => restartWithCachedMatches(context, { M053: { kickoffUtc: 1e20 } }),
  },
  { name: 'home-offline', path: '', prepare: goOffline },
  { name: 'home-countdown', path: '', startTime: 'before-kickoff', userId: 'test-free' },
  { name: 'home-knockout', path: '', startTime: 'knockout', userId: 'test-premium' },
  { name: 'home-champion', path: '', startTime: 'after-final', userId: 'test-premium' },
  { name: 'home-champion-guest', path: '', startTime: 'after-final' },
  { name: 'matches', path: 'matches' },
  { name: 'matches-offline', path: 'matches', prepare: goOffline },
  {
    name: 'matches-delayed',
    path: 'matches',
    isFirestoreBlocked: true,
    prepare: ({ page, t }) => page.getByText(t('common.liveDataDelayed')).waitFor(),
  },
  {
    name: 'matches-stage-sheet',
    path: 'matches',
    prepare: (context) => pressButton(context, 'matches.filter.stage'),
  },
  {
    name: 'matches-no-results',
    path: 'matches',
    async prepare({ page, t }) {
      await selectFilter(page, t('matches.filter.stage'), t('common.stages.R32'));
      await selectFilter(page, t('matches.filter.group'), t('common.group', { group: 'A' }));
    },
  },
  {
    name: 'matches-no-follows',
    path: 'matches',
    prepare: (context) => pressButton(context, 'matches.filter.following'),
  },
  { name: 'matches-unplayed', path: 'matches', prepare: restartWithUnplayedMatches },
  { name: 'matches-before-kickoff', path: 'matches', startTime: 'before-kickoff' },
  { name: 'matches-knockout', path: 'matches', startTime: 'knockout' },
  { name: 'matches-after-final', path: 'matches', startTime: 'after-final' },
  {
    name: 'matches-group-filter',
    path: 'matches',
    startTime: 'after-final',
    prepare: ({ page, t }) =>
      selectFilter(page, t('matches.filter.group'), t('common.group', { group: 'B' })),
  },
  { name: 'match-live', path: 'match/M050' },
  { name: 'match-live-stats', path: 'match/M050?tab=stats' },
  { name: 'match-finished', path: 'match/M001' },
  { name: 'match-lineups', path: 'match/M001?tab=lineups' },
  { name: 'match-preview', path: 'match/M053' },
  { name: 'match-no-lineups', path: 'match/M060?tab=lineups' },
  { name: 'match-no-stats', path: 'match/M060?tab=stats' },
  { name: 'match-undecided', path: 'match/M079' },
  { name: 'match-undecided-later-round', path: 'match/M090' },
  { name: 'match-postponed', path: 'match/M053', prepare: restartWithUnplayedMatches },
  { name: 'match-cancelled', path: 'match/M054?tab=lineups', prepare: restartWithUnplayedMatches },
  { name: 'match-loading', path: 'match/M001?tab=lineups', isFirestoreBlocked: true },
  {
    name: 'match-offline',
    path: 'match/M001?tab=lineups',
    isFirestoreBlocked: true,
    prepare: goOffline,
  },
  {
    name: 'match-offline-timeline',
    path: 'team/MEX',
    async prepare({ page }) {
      const resultRow = page.getByRole('button', { name: /xico 2, .+ 0,/ });
      await resultRow.waitFor();
      await goOffline({ page });
      await page.getByRole('alert').waitFor();
      await resultRow.click();
    },
  },
  { name: 'match-not-found', path: 'match/M999' },
  { name: 'match-opening', path: 'match/M001', startTime: 'before-kickoff' },
  { name: 'match-knockout-live', path: 'match/M074', startTime: 'knockout' },
  { name: 'match-final', path: 'match/M104', startTime: 'after-final' },
  { name: 'match-final-stats', path: 'match/M104?tab=stats', startTime: 'after-final' },
  {
    name: 'match-final-lineups',
    path: 'match/M104?tab=lineups',
    startTime: 'after-final',
    async prepare({ page, t }) {
      await page.getByText(t('matches.lineups.caption')).waitFor();
      await scrollDown(page, 220);
    },
  },
  {
    name: 'match-final-bench',
    path: 'match/M104?tab=lineups',
    startTime: 'after-final',
    async prepare({ page, t }) {
      await page.getByText(t('matches.lineups.caption')).waitFor();
      await scrollDown(page, 880);
    },
  },
  { name: 'match-shootout', path: 'match/M074', startTime: 'after-final' },
];
