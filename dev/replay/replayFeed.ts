import type { TournamentFeed } from '../../functions/src/tournament/TournamentFeed';
import { buildReplayDocument } from './buildReplayDocument';
import { readReplayState } from './replayState';

export const replayFeed: TournamentFeed = {
  async fetchDocument() {
    const { datasetId, shiftMs } = await readReplayState();
    return { ...buildReplayDocument(Date.now(), shiftMs), datasetId };
  },
};
