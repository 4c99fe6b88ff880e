import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { LOOPBACK_HOST } from './emulators';

const PREVIEW_PORT = 8090;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

/** Serves the output of `npm run build:preview`. Returns the function that stops the server. */
export async function startPreviewServer(): Promise<() => void> {
  const server = createServer(sirv('dev/dist', { single: true }));
  await once(server.listen(PREVIEW_PORT, LOOPBACK_HOST), 'listening');
  return () => void server.close();
}
