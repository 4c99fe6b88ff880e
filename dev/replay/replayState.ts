import { randomBytes } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { MINUTE_MS } from '../../domain/time';
import { readDocument } from '../../functions/src/common/documents';

const REPLAY_STATE_PATH = 'replayState/current';

const replayStateSchema = z.object({
  datasetId: z.string(),
  /** Added to every kickoff. Whole minutes, so that a match changes at most once a minute. */
  shiftMs: z.int(),
});
type ReplayState = z.infer<typeof replayStateSchema>;

/** The state of a new replay in which the tournament's instant `startTime` is `now`. */
export function createReplayState(startTime: number, now: number): ReplayState {
  const shiftMinutes = Math.floor(now / MINUTE_MS) - Math.floor(startTime / MINUTE_MS);
  return {
    datasetId: `replay-${randomBytes(4).toString('hex')}`,
    shiftMs: shiftMinutes * MINUTE_MS,
  };
}

export async function readReplayState(): Promise<ReplayState> {
  const state = await readDocument(REPLAY_STATE_PATH, replayStateSchema);
  if (!state) throw new Error(`${REPLAY_STATE_PATH} does not exist: the emulator is not seeded`);
  return state;
}

export async function writeReplayState(state: ReplayState): Promise<void> {
  await getFirestore().doc(REPLAY_STATE_PATH).set(state);
}
