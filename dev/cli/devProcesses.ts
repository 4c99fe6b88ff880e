import type { ChildProcess } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import devConfig from '../../firebase.dev.json';
import { DEV_PROJECT_ID, EMULATOR_PORTS, METRO_PORT } from '../emulators';
import { type ProcessSupervisor, waitForExit } from './ProcessSupervisor';

const DEV_CONFIG_PATH = 'firebase.dev.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';

const EMULATOR_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // Each concurrent invocation is a process, and advancing the replay rewrites every match.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
};
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function buildDevFunctions(supervisor: ProcessSupervisor): Promise<void> {
  const args = ['run', '--silent', 'build:dev-functions'];
  return waitForExit(supervisor.startProcess('npm', args, { stdio: 'inherit' }), 'esbuild');
}

// The Firebase CLI takes the listening address only from a configuration file.
function writeLanConfig(): string {
  const emulators: Record<string, unknown> = { ...devConfig.emulators };
  for (const [emulatorName, port] of Object.entries(EMULATOR_PORTS)) {
    emulators[emulatorName] = { host: '0.0.0.0', port };
  }
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify({ ...devConfig, emulators }));
  return LAN_CONFIG_PATH;
}

export function startEmulators(supervisor: ProcessSupervisor, isLan: boolean): ChildProcess {
  const args = [
    'emulators:start',
    `--config=${isLan ? writeLanConfig() : DEV_CONFIG_PATH}`,
    `--project=${DEV_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    '--log-verbosity=QUIET',
  ];
  return supervisor.startProcess('firebase', args, {
    // Outside the terminal's process group it receives one signal, ours. A second one would
    // interrupt its shutdown and leave the Firestore emulator running.
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...EMULATOR_ENVIRONMENT, ...process.env },
  });
}

/** Prints the Firebase CLI's output, and resolves once it reports that the emulators are ready. */
export function waitForEmulators(emulators: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    if (!emulators.stdout) throw new Error('emulators.stdout must be a pipe');
    emulators.on('error', reject);
    emulators.on('close', () => reject(new Error('The emulators stopped before they were ready.')));
    createInterface({ input: emulators.stdout }).on('line', (line) => {
      console.log(line);
      if (line.includes('Failed to load function definition')) {
        reject(new Error('The Functions emulator could not load dev/functions.'));
      }
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

export function startExpo(supervisor: ProcessSupervisor, isLan: boolean): ChildProcess {
  const args = ['start', 'dev', `--port=${METRO_PORT}`, isLan ? '--lan' : '--localhost'];
  return supervisor.startProcess('node_modules/.bin/expo', args, {
    stdio: 'inherit',
    env: { ...EXPO_ENVIRONMENT, ...process.env },
  });
}
