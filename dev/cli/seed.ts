import { connectToEmulators } from './emulatorAdmin';
import { parseSeedOptions } from './options';
import { runCommand } from './runCommand';
import { seedBackend } from './seedBackend';

runCommand(async () => {
  const { startTime } = parseSeedOptions(process.argv.slice(2));
  connectToEmulators();
  await seedBackend(startTime);
  console.log(`Seeded the replay at ${startTime}`);
});
