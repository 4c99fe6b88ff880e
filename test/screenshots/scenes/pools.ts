import { HOUR_MS } from '../../../domain/time';
import {
  goOffline,
  pressButton,
  rejectCallable,
  restartApp,
  restartWithStorageEntry,
  selectTab,
  stallFirestore,
  waitForProfile,
} from '../sceneSteps';

const OWNER = { userId: 'test-owner' };
const PREMIUM_MEMBER = { userId: 'test-premium' };
const FAN_WITHOUT_POOLS = { userId: 'fan-1' };
const POOL_PATH = 'pool/sunday-league';

async function goOfflineAfterText({ page }, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await goOffline({ page });
}

function waitForGlobalRank({ page, t }) {
  const card = page.getByRole('button', { name: t('pools.global.title') });
  return card.filter({ hasText: /\d/ }).waitFor();
}

/** Restarts the app with its stored session, while Firestore never answers. */
async function restartWithoutFirestore(context) {
  await waitForProfile(context);
  await stallFirestore(context);
  await restartApp(context);
}

async function waitForLoadFailure({ page, t }, translationKey = 'common.loadFailed') {
  await restartWithoutFirestore({ page });
  await page.getByText(t(translationKey)).first().waitFor();
}

async function goOfflineAfterSignIn(context) {
  await waitForProfile(context);
  await goOffline(context);
}

async function restoreFailedDrafts({ page }) {
  const draft = { scoresByPool: { 'sunday-league': { home: 10, away: 12 } }, status: 'FAILED' };
  const entry = { version: 1, value: { M049: draft, M053: draft } };
  await restartWithStorageEntry({ page }, 'noventa.predictionDrafts', JSON.stringify(entry));
}

async function createPool({ page, t }) {
  await page.getByRole('textbox').fill('The Office');
  await pressButton({ page, t }, 'pools.create.submit');
  await page.getByText(t('pools.invite.readyTitle')).waitFor();
}

async function openNewMembership({ page, t }) {
  await createPool({ page, t });
  await page.getByRole('button', { name: t('pools.ownName', { name: '' }) }).click();
}

export const scenes = [
  { name: 'pools', path: 'pools', ...OWNER, prepare: waitForGlobalRank },
  { name: 'pools-guest', path: 'pools' },
  { name: 'pools-empty', path: 'pools', ...FAN_WITHOUT_POOLS },
  { name: 'pools-loading', path: 'pools', ...OWNER, prepare: restartWithoutFirestore },
  { name: 'pools-error', path: 'pools', ...OWNER, prepare: waitForLoadFailure },
  {
    name: 'pools-guest-invited',
    path: 'join/K7PX2M',
    async prepare(context) {
      await pressButton(context, 'common.back');
      await selectTab(context, 'common.tabs.Pools');
    },
  },
  {
    name: 'pools-offline',
    path: 'pools',
    ...OWNER,
    prepare: (context) => goOfflineAfterText(context, 'Sunday League'),
  },
  {
    name: 'pools-offline-unloaded',
    path: 'matches',
    ...OWNER,
    async prepare(context) {
      await waitForProfile(context);
      await goOffline(context);
      await selectTab(context, 'common.tabs.Pools');
    },
  },
  {
    name: 'pools-scoring-sheet',
    path: 'pools',
    prepare: (context) => pressButton(context, 'pools.scoring.title'),
  },
  {
    name: 'pools-after-final',
    path: 'pools',
    startTime: 'after-final',
    ...PREMIUM_MEMBER,
    prepare: waitForGlobalRank,
  },
  { name: 'create-pool', path: 'create-pool', ...OWNER },
  {
    name: 'create-pool-invalid',
    path: 'create-pool',
    ...OWNER,
    prepare: (context) => pressButton(context, 'pools.create.submit'),
  },
  {
    name: 'create-pool-limit',
    path: 'create-pool',
    ...OWNER,
    async prepare(context) {
      await context.page.getByRole('textbox').fill('The Office');
      await rejectCallable(context, 'createPool', 'POOL_LIMIT_REACHED');
      await pressButton(context, 'pools.create.submit');
    },
  },
  { name: 'create-pool-offline', path: 'create-pool', ...OWNER, prepare: goOfflineAfterSignIn },
  { name: 'create-pool-done', path: 'create-pool', userId: 'fan-2', prepare: createPool },
  { name: 'join-pool', path: 'join', ...OWNER },
  { name: 'join-pool-guest', path: 'join/K7PX2M' },
  {
    name: 'join-pool-not-found',
    path: 'join/K7PX2',
    ...OWNER,
    prepare: (context) => pressButton(context, 'pools.join.submit'),
  },
  {
    name: 'join-pool-full',
    path: 'join/K7PX2M',
    ...FAN_WITHOUT_POOLS,
    async prepare(context) {
      await rejectCallable(context, 'joinPool', 'POOL_FULL');
      await pressButton(context, 'pools.join.submit');
    },
  },
  { name: 'join-pool-offline', path: 'join', ...OWNER, prepare: goOfflineAfterSignIn },
  { name: 'pool-detail-live', path: POOL_PATH, ...PREMIUM_MEMBER },
  {
    name: 'pool-detail-confirmed',
    path: 'pool/familia',
    ...OWNER,
    prepare: (context) => selectTab(context, 'pools.leaderboard.confirmed'),
  },
  {
    name: 'pool-detail-image',
    path: POOL_PATH,
    ...OWNER,
    prepare: (context) => pressButton(context, 'pools.image.title'),
  },
  {
    name: 'pool-detail-offline',
    path: POOL_PATH,
    ...OWNER,
    prepare: (context) => goOfflineAfterText(context, 'Sofia'),
  },
  {
    name: 'pool-detail-loading',
    path: POOL_PATH,
    ...OWNER,
    prepare: restartWithoutFirestore,
  },
  {
    name: 'pool-detail-error',
    path: POOL_PATH,
    ...OWNER,
    prepare: waitForLoadFailure,
  },
  { name: 'pool-detail-not-found', path: POOL_PATH, ...FAN_WITHOUT_POOLS },
  { name: 'pool-detail-winner', path: POOL_PATH, startTime: 'after-final', ...PREMIUM_MEMBER },
  { name: 'pool-member', path: `${POOL_PATH}/member/friend-1`, ...OWNER },
  { name: 'pool-member-global', path: 'pool/global/member/fan-3', ...OWNER },
  { name: 'pool-member-empty', path: 'create-pool', userId: 'fan-4', prepare: openNewMembership },
  {
    name: 'pool-member-empty-after-final',
    path: 'create-pool',
    startTime: 'after-final',
    userId: 'fan-4',
    prepare: openNewMembership,
  },
  {
    name: 'pool-member-report',
    path: `${POOL_PATH}/member/friend-1`,
    ...OWNER,
    prepare: (context) => pressButton(context, 'pools.member.report'),
  },
  { name: 'pool-settings', path: `${POOL_PATH}/settings`, ...OWNER },
  { name: 'pool-settings-member', path: `${POOL_PATH}/settings`, ...PREMIUM_MEMBER },
  {
    name: 'pool-settings-delete',
    path: `${POOL_PATH}/settings`,
    ...OWNER,
    prepare: (context) => pressButton(context, 'pools.delete.action'),
  },
  {
    name: 'pool-settings-offline',
    path: `${POOL_PATH}/settings`,
    ...OWNER,
    prepare: (context) => goOfflineAfterText(context, 'Sofia'),
  },
  { name: 'global-leaderboard', path: 'leaderboard', ...FAN_WITHOUT_POOLS },
  {
    name: 'global-leaderboard-loading',
    path: 'leaderboard',
    ...OWNER,
    prepare: restartWithoutFirestore,
  },
  {
    name: 'global-leaderboard-offline',
    path: 'pools',
    ...OWNER,
    async prepare({ page, t }) {
      await goOfflineAfterSignIn({ page });
      await page.getByRole('button', { name: t('pools.global.title') }).click();
    },
  },
  { name: 'predict', path: 'predict', ...OWNER },
  { name: 'predict-premium', path: 'predict', ...PREMIUM_MEMBER },
  { name: 'predict-guest', path: 'predict' },
  { name: 'predict-results', path: 'predict?view=results', ...OWNER },
  {
    name: 'predict-offline',
    path: 'predict',
    ...OWNER,
    prepare: ({ page, t }) => goOfflineAfterText({ page }, t('predictions.status.COMPLETE')),
  },
  { name: 'predict-loading', path: 'predict', ...OWNER, prepare: restartWithoutFirestore },
  {
    name: 'predict-error',
    path: 'predict',
    ...OWNER,
    prepare: (context) => waitForLoadFailure(context, 'predictions.status.UNAVAILABLE'),
  },
  {
    name: 'predict-locked',
    path: 'predict',
    ...OWNER,
    async prepare({ page, t }) {
      await page.getByText(t('predictions.status.COMPLETE')).first().waitFor();
      await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
    },
  },
  {
    name: 'predict-pool-picker',
    path: 'predict',
    ...OWNER,
    prepare: ({ page, t }) =>
      pressButton({ page, t }, 'predictions.scope.label', { name: t('predictions.scope.all') }),
  },
  {
    name: 'predict-not-saved',
    path: 'predict?poolId=sunday-league',
    ...OWNER,
    prepare: restoreFailedDrafts,
  },
  {
    name: 'predict-conflict',
    path: 'predict',
    ...OWNER,
    async prepare({ page, t }) {
      await restoreFailedDrafts({ page });
      const name = t('predictions.stepper.increase', { team: '' });
      await page.getByRole('button', { name }).first().click();
    },
  },
  { name: 'predict-after-final', path: 'predict', startTime: 'after-final', ...OWNER },
  { name: 'match-pools-upcoming', path: 'match/M053?tab=pools', ...PREMIUM_MEMBER },
  { name: 'match-pools-live', path: 'match/M049?tab=pools', ...OWNER },
  { name: 'match-pools-finished', path: 'match/M051?tab=pools', ...FAN_WITHOUT_POOLS },
  { name: 'match-pools-undecided', path: 'match/M104?tab=pools', ...OWNER },
  { name: 'match-pools-unpredicted', path: 'match/M001?tab=pools', ...OWNER },
  { name: 'match-pools-guest', path: 'match/M049?tab=pools' },
];
