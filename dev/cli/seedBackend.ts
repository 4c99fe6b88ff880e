import { deriveTournament } from '../../domain/feed/deriveTournament';
import { cloudTaskQueue } from '../../functions/src/common/taskQueue';
import { scoreMatch } from '../../functions/src/pools/scoreMatch';
import { refreshTournament } from '../../functions/src/tournament/refreshTournament';
import { seedDemoData } from '../demo/seedDemoData';
import { buildReplayDocument } from '../replay/buildReplayDocument';
import { replayFeed } from '../replay/replayFeed';
import { createReplayState, writeReplayState } from '../replay/replayState';
import { parseStartTime } from '../replay/startTime';
import { clearEmulatorData, runWithoutTriggers } from './emulatorAdmin';
import { runScheduledFunction } from './scheduledFunctions';

/** Replaces the emulators' data with a new replay, the scored demo pools and the due reports. */
export async function seedBackend(startTimeOption: string): Promise<void> {
  const now = Date.now();
  const replayState = createReplayState(parseStartTime(startTimeOption, now), now);
  const document = buildReplayDocument(now, replayState.shiftMs);
  const { matches } = deriveTournament(document, {}, now).tournament;

  // The first refresh would fire every match trigger for every match, and the Functions emulator
  // starts a process per concurrent event. The scoring code is therefore called directly.
  await runWithoutTriggers(async () => {
    await clearEmulatorData();
    await writeReplayState(replayState);
    await seedDemoData({ matches, now });
    await refreshTournament(replayFeed, Date.now());
    for (const match of matches.filter(({ startedAt }) => startedAt !== null)) {
      await scoreMatch(cloudTaskQueue, match.id);
    }
  });
  await runScheduledFunction('generateReports');
}
