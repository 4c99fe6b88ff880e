import { advanceReplay } from '../../../dev/replay/advanceReplay';
import { createReplayState, writeReplayState } from '../../../dev/replay/replayState';
import { HOUR_MS } from '../../../domain/time';
import { readFields, seedDocument } from '../../support/seed';
import { KICKOFF } from '../../support/tournamentFeed';

describe('advanceReplay', () => {
  it('keeps a prediction one hour ahead of a match that it plays to full time', async () => {
    const state = createReplayState(KICKOFF - HOUR_MS, Date.now());
    await writeReplayState(state);
    const predictionPath = 'predictions/global_M001_user-1';
    await seedDocument(predictionPath, { updatedAt: KICKOFF + state.shiftMs - HOUR_MS });

    await advanceReplay(180);

    const match = await readFields('matches/M001');
    const prediction = await readFields(predictionPath);
    expect(match.status).toBe('FINISHED');
    expect(match.startedAt.toMillis() - prediction.updatedAt.toMillis()).toBe(3_600_000);
  });
});
