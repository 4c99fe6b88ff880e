import { once } from 'node:events';

import { METRO_PORT } from '../emulators';
import { DEV_SMTP_PORT } from '../mail/mailPort';
import { startMailServer } from '../mail/mailServer';
import { buildDevFunctions, startEmulators, startExpo, waitForEmulators } from './devProcesses';
import { BACKEND_PORTS, connectToEmulators } from './emulatorAdmin';
import { type DevOptions, parseDevOptions } from './options';
import { assertInstalled, assertPortAvailable, PREREQUISITES } from './prerequisites';
import { ProcessSupervisor, waitForExit } from './ProcessSupervisor';
import { runCommand } from './runCommand';
import { runScheduler } from './scheduledFunctions';
import { seedBackend } from './seedBackend';

function createStopSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  // A closed terminal or pipe fails each write, which would otherwise skip the shutdown.
  process.stdout.on('error', () => controller.abort());
  return controller.signal;
}

async function checkPrerequisites({ isBackendOnly }: DevOptions): Promise<void> {
  const ports = [...Object.values(BACKEND_PORTS), DEV_SMTP_PORT];
  if (!isBackendOnly) ports.push(METRO_PORT);
  await Promise.all(PREREQUISITES.map(assertInstalled));
  await Promise.all(ports.map(assertPortAvailable));
}

/** Settles when the emulators or Expo exit. */
async function runServices(
  options: DevOptions,
  supervisor: ProcessSupervisor,
  stopSignal: AbortSignal,
): Promise<void> {
  await buildDevFunctions(supervisor);
  console.log('Starting the Firebase emulators…');
  const emulators = startEmulators(supervisor, options.isLan);
  await Promise.all([waitForEmulators(emulators), startMailServer()]);

  console.log(`Seeding the replay at ${options.startTime}…`);
  connectToEmulators();
  await seedBackend(options.startTime);
  console.log('Backend ready');

  const completions = [runScheduler(stopSignal), waitForExit(emulators, 'The Firebase CLI')];
  if (!options.isBackendOnly) {
    completions.push(waitForExit(startExpo(supervisor, options.isLan), 'Expo'));
  }
  await Promise.race(completions);
}

runCommand(async () => {
  const options = parseDevOptions(process.argv.slice(2));
  await checkPrerequisites(options);

  const supervisor = new ProcessSupervisor();
  const stopSignal = createStopSignal();
  try {
    await Promise.race([once(stopSignal, 'abort'), runServices(options, supervisor, stopSignal)]);
  } finally {
    await supervisor.stopAll();
  }
});
