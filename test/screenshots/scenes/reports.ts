import { HOUR_MS } from '../../../domain/time';
import { restartWithCachedMatches, restartWithUnplayedMatches } from '../cachedMatches';
import {
  abortCallable,
  getButton,
  goOffline,
  pressButton,
  stallCallable,
  stallFirestore,
  waitForProfile,
} from '../sceneSteps';

const userId = 'test-premium';
const ANALYSIS_PATH = 'match/M053/report/PREMATCH';
const SUMMARY_PATH = 'match/M051/report/SUMMARY';
// No scene lets the request for this match's summary reach the server, so it stays ungenerated.
const OLDER_MATCH_PATH = 'match/M027';

async function scrollToKeyFigures({ page, t }) {
  await getButton({ page, t }, 'reports.text.report').waitFor();
  await page
    .getByRole('heading', { name: t('reports.figures.title') })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

async function scrollToForm({ page, t }) {
  await scrollToKeyFigures({ page, t });
  await page
    .getByRole('heading', { name: t('common.form.title') })
    .evaluate((heading) => heading.scrollIntoView());
}

async function openSummary(context) {
  await waitForProfile(context);
  await pressButton(context, 'reports.titles.SUMMARY');
}

export const scenes = [
  { name: 'report-analysis', path: ANALYSIS_PATH, userId },
  { name: 'report-analysis-figures', path: ANALYSIS_PATH, userId, prepare: scrollToKeyFigures },
  { name: 'report-summary', path: SUMMARY_PATH, userId },
  { name: 'report-summary-form', path: SUMMARY_PATH, userId, prepare: scrollToForm },
  { name: 'report-too-early', path: 'match/M072/report/PREMATCH', userId },
  { name: 'report-started', path: 'match/M051/report/PREMATCH', userId },
  { name: 'report-unfinished', path: 'match/M053/report/SUMMARY', userId },
  { name: 'report-teams-undecided', path: 'match/M104/report/PREMATCH', userId },
  {
    name: 'report-cancelled',
    path: 'match/M054/report/PREMATCH',
    userId,
    prepare: restartWithUnplayedMatches,
  },
  {
    name: 'report-pending',
    path: 'match/M072/report/PREMATCH',
    userId,
    prepare: (context) =>
      restartWithCachedMatches(context, { M072: { kickoffUtc: Date.now() + HOUR_MS } }),
  },
  { name: 'report-locked', path: ANALYSIS_PATH },
  { name: 'report-button-locked', path: 'match/M053' },
  {
    name: 'report-loading',
    path: 'match/M053',
    userId,
    async prepare(context) {
      await waitForProfile(context);
      await stallFirestore(context);
      await pressButton(context, 'reports.titles.PREMATCH');
    },
  },
  {
    name: 'report-generating',
    path: OLDER_MATCH_PATH,
    userId,
    async prepare(context) {
      await stallCallable(context, 'requestMatchSummary');
      await openSummary(context);
    },
  },
  {
    name: 'report-error',
    path: OLDER_MATCH_PATH,
    userId,
    async prepare(context) {
      await abortCallable(context, 'requestMatchSummary');
      await openSummary(context);
    },
  },
  {
    name: 'report-offline',
    path: OLDER_MATCH_PATH,
    userId,
    async prepare(context) {
      await waitForProfile(context);
      await goOffline(context);
      await openSummary(context);
    },
  },
];
