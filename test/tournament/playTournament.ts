import { uniq } from 'es-toolkit';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import schedule from '../../data/2026/schedule.json';
import { buildReplayDocument } from '../../dev/replay/buildReplayDocument';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { createFunctions } from '../../functions/src/createFunctions';
import { refreshTournament } from '../../functions/src/tournament/refreshTournament';
import { CannedAssistantModel } from '../support/CannedAssistantModel';
import { FakeTaskQueue } from '../support/FakeTaskQueue';
import { seedPredictions } from '../support/poolDocuments';
import { RecordingPushGateway } from '../support/RecordingPushGateway';
import { createStaticFeed, KICKOFF } from '../support/tournamentFeed';
import { FANS, getPredictedScore } from './fans';
import { registerFans } from './registerFans';

/** Minutes after kickoff at which any match has started, is at half-time, and is over. */
const REFRESH_MINUTES = [0, 60, 180];

const taskQueue = new FakeTaskQueue();
const pushGateway = new RecordingPushGateway();
const functions = createFunctions({
  taskQueue,
  pushGateway,
  assistantModel: new CannedAssistantModel(),
  accountSecrets: [],
  assistantSecrets: [],
  premiumSecrets: [],
  pushSecrets: [],
});

function listRefreshTimes(shiftMs) {
  const times = schedule.flatMap(({ kickoffUtc }) =>
    REFRESH_MINUTES.map((minutes) => Date.parse(kickoffUtc) + shiftMs + minutes * MINUTE_MS),
  );
  return uniq(times).sort((first, second) => first - second);
}

function savePredictions(matchId, poolIds) {
  const predictions = FANS.flatMap((fan) => {
    const score = getPredictedScore(fan, matchId);
    if (!score) return [];
    const fanPoolIds = ['global', poolIds[fan.poolIndex]];
    return fanPoolIds.map((poolId) => ({ userId: fan.userId, poolId, matchId, ...score }));
  });
  return seedPredictions(predictions);
}

/** Refreshes at `now`, then runs what Cloud Functions would: triggers, reports and tasks. */
async function runRefresh(matchSnapshots, now, shiftMs) {
  await refreshTournament(createStaticFeed(buildReplayDocument(now, shiftMs)), now);
  const { docs } = await getFirestore()
    .collection('matches')
    .where('updatedAt', '>=', Timestamp.fromMillis(now))
    .get();
  for (const after of docs) {
    const data = { before: matchSnapshots.get(after.id), after };
    await functions.dispatchNotification.run({ data });
    await functions.onMatchFinished.run({ data, params: { matchId: after.id } });
    matchSnapshots.set(after.id, after);
  }
  const hasResult = docs.some((match) => match.get('status') === 'FINISHED');
  if (hasResult) await functions.generateReports.run({});
  await taskQueue.runAllTasks(functions);
}

async function readCollection(collectionName) {
  const { docs } = await getFirestore().collection(collectionName).get();
  return Object.fromEntries(docs.map((document) => [document.id, document.data()]));
}

/** Plays every match from one hour after now, and returns what the backend stored and sent. */
export async function playTournament() {
  const poolIds = await registerFans(functions);
  const startTime = Date.now();
  const shiftMs = startTime + HOUR_MS - KICKOFF;
  await refreshTournament(createStaticFeed(buildReplayDocument(startTime, shiftMs)), startTime);
  const { docs } = await getFirestore().collection('matches').get();
  const matchSnapshots = new Map(docs.map((match) => [match.id, match]));

  const pairingsBeforeKickoff = {};
  for (const now of listRefreshTimes(shiftMs)) {
    for (const match of matchSnapshots.values()) {
      if (match.get('kickoffUtc').toMillis() !== now) continue;
      pairingsBeforeKickoff[match.id] = [match.get('homeTeamId'), match.get('awayTeamId')];
      await savePredictions(match.id, poolIds);
    }
    await runRefresh(matchSnapshots, now, shiftMs);
  }

  return {
    poolIds,
    pairingsBeforeKickoff,
    standings: await readCollection('standings'),
    memberships: await readCollection('memberships'),
    sends: pushGateway.sends,
  };
}
