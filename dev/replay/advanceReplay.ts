import { chunk } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { instantSchema, MINUTE_MS } from '../../domain/time';
import { encodeDocument } from '../../functions/src/common/documents';
import { refreshTournament } from '../../functions/src/tournament/refreshTournament';
import { replayFeed } from './replayFeed';
import { readReplayState, writeReplayState } from './replayState';

const BATCH_SIZE = 500;

async function backdatePredictions(durationMs: number): Promise<void> {
  const firestore = getFirestore();
  const { docs } = await firestore.collection('predictions').select('updatedAt').get();
  for (const predictions of chunk(docs, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const prediction of predictions) {
      const updatedAt = instantSchema.parse(prediction.get('updatedAt')) - durationMs;
      batch.update(prediction.ref, encodeDocument({ updatedAt }));
    }
    await batch.commit();
  }
}

/** Moves every kickoff earlier. Predictions move first, so that each still precedes its match. */
export async function advanceReplay(minuteCount: number): Promise<void> {
  const durationMs = minuteCount * MINUTE_MS;
  const state = await readReplayState();
  await backdatePredictions(durationMs);
  await writeReplayState({ ...state, shiftMs: state.shiftMs - durationMs });
  await refreshTournament(replayFeed, Date.now());
}
