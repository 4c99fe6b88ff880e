import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

function findChromiumPath(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is unset');
  return chromiumPath;
}

/** Launch options for the installed Chromium, restricted to loopback. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
