import { advanceReplay } from '../replay/advanceReplay';
import { readReplayState } from '../replay/replayState';
import { assertEmulatorsRunning, connectToEmulators } from './emulatorAdmin';
import { parseReplayOptions } from './options';
import { runCommand } from './runCommand';
import { runScheduledFunction } from './scheduledFunctions';

runCommand(async () => {
  const { minuteCount } = parseReplayOptions(process.argv.slice(2));
  await assertEmulatorsRunning();
  connectToEmulators();
  await advanceReplay(minuteCount);
  await runScheduledFunction('generateReports');
  const { shiftMs } = await readReplayState();
  console.log(`The replay is at ${new Date(Date.now() - shiftMs).toISOString()}`);
});
