import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { LOOPBACK_HOST } from '../emulators';

interface Prerequisite {
  command: string;
  versionArgument: string;
  installHint: string;
}

export const PREREQUISITES: Prerequisite[] = [
  {
    command: 'java',
    versionArgument: '-version',
    installHint: 'The Firestore emulator needs Java 17 or later.',
  },
  {
    command: 'firebase',
    versionArgument: '--version',
    installHint: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  },
];

export async function assertInstalled(prerequisite: Prerequisite): Promise<void> {
  const { command, versionArgument, installHint } = prerequisite;
  try {
    await promisify(execFile)(command, [versionArgument]);
  } catch (cause) {
    throw new Error(`"${command} ${versionArgument}" failed. ${installHint}`, { cause });
  }
}

export async function assertPortAvailable(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (cause) {
    const hint = 'Stop the process that listens on it, such as another "npm run dev".';
    throw new Error(`Port ${port} is in use. ${hint}`, { cause });
  }
  await once(server.close(), 'close');
}
