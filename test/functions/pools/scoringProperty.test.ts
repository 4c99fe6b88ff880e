import fc from 'fast-check';

import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { clearFirestore } from '../../support/emulatorData';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { seedPool, seedPredictions } from '../../support/poolDocuments';
import { buildResult, writeMatch } from '../../support/poolTriggers';
import { readFields } from '../../support/seed';

const { onMatchFinished } = createPoolFunctions({ taskQueue: new FakeTaskQueue() });

const USER_IDS = ['user-1', 'user-2', 'user-3'];

const matchScoreArbitraries = {
  matchId: fc.constantFrom('M001', 'M002', 'M003'),
  home: fc.nat(2),
  away: fc.nat(1),
};

const predictionsArbitrary = fc.uniqueArray(
  fc.record({ ...matchScoreArbitraries, userId: fc.constantFrom(...USER_IDS) }),
  { minLength: 6, selector: ({ userId, matchId }) => `${userId}_${matchId}` },
);

const resultsArbitrary = fc.array(
  fc.record({
    ...matchScoreArbitraries,
    status: fc.constantFrom('FINISHED', 'FINISHED', 'FINISHED', 'CANCELLED', 'LIVE'),
    // One entry per delivery of the write's event: the number of later writes that precede it.
    deliveryDelays: fc.array(fc.nat(4), { minLength: 1, maxLength: 2 }),
  }),
  { minLength: 4, maxLength: 10 },
);

async function publishResults(results) {
  const eventsByStep = results.map(() => []);
  for (const [stepIndex, { matchId, home, away, status, deliveryDelays }] of results.entries()) {
    const event = await writeMatch({ id: matchId, ...buildResult(home, away), status });
    for (const delay of deliveryDelays) {
      eventsByStep[Math.min(stepIndex + delay, results.length - 1)].unshift(event);
    }
    for (const dueEvent of eventsByStep[stepIndex]) await onMatchFinished.run(dueEvent);
  }
}

/** Uses nothing from domain/, so that it cannot share a defect with the code under test. */
function recountTotals(userId, predictions, results) {
  let exactHits = 0;
  let outcomeHits = 0;
  for (const { matchId, home, away } of predictions.filter((entry) => entry.userId === userId)) {
    const result = results.findLast((entry) => entry.matchId === matchId);
    if (result?.status !== 'FINISHED') continue;
    if (home === result.home && away === result.away) exactHits += 1;
    else if (Math.sign(home - away) === Math.sign(result.home - result.away)) outcomeHits += 1;
  }
  return { points: 3 * exactHits + outcomeHits, exactHits, outcomeHits };
}

it('equals a recount after any repeated, reordered, corrected or cancelled results', async () => {
  const property = fc.asyncProperty(
    predictionsArbitrary,
    resultsArbitrary,
    async (predictions, results) => {
      await clearFirestore(process.env.GCLOUD_PROJECT);
      await Promise.all([seedPool({ memberIds: USER_IDS }), seedPredictions(predictions)]);

      await publishResults(results);

      for (const userId of USER_IDS) {
        const expectedTotals = recountTotals(userId, predictions, results);
        expect(await readFields(`memberships/pool-1_${userId}`)).toMatchObject(expectedTotals);
      }
    },
  );

  await fc.assert(property, { seed: 2026, numRuns: 25 });
});
