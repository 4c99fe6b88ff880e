import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertInstalled, assertPortAvailable } from '../../../dev/cli/prerequisites';

it('gives the install hint of a missing command', async () => {
  const prerequisite = {
    command: 'missing-command',
    versionArgument: '-v',
    installHint: 'Install it.',
  };

  await expect(assertInstalled(prerequisite)).rejects.toThrow(
    '"missing-command -v" failed. Install it.',
  );
});

describe('a port that is in use', () => {
  let server;

  beforeEach(async () => {
    server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
  });

  afterEach(() => once(server.close(), 'close'));

  it('is named in the error', async () => {
    const { port } = server.address();

    await expect(assertPortAvailable(port)).rejects.toThrow(`Port ${port} is in use`);
  });
});
