import { gzipSync } from 'node:zlib';

import { MINUTE_MS } from '../../../domain/time';
import { createHttpTournamentFeed } from '../../../functions/src/tournament/httpTournamentFeed';
import { refreshTournament } from '../../../functions/src/tournament/refreshTournament';
import { startHttpServer } from '../../support/httpServer';
import { readFields } from '../../support/seed';
import {
  buildFeedDocument,
  buildFeedEvent,
  buildLiveFields,
  createStaticFeed,
  KICKOFF,
} from '../../support/tournamentFeed';

const NOW = KICKOFF + 30 * MINUTE_MS;
const MAX_SIZE_BYTES = 50_000;

const STORED_DOCUMENT = buildFeedDocument(buildLiveFields([]), { version: 2 });
const NEXT_DOCUMENT = buildFeedDocument(buildLiveFields([buildFeedEvent()]), { version: 3 });
const NEXT_BODY = JSON.stringify(NEXT_DOCUMENT);
const OVERSIZED_BODY = NEXT_BODY + ' '.repeat(MAX_SIZE_BYTES);

const FAULTS = [
  { name: 'never responds', respond: () => {}, timeoutMs: 200, expectedError: /abort/ },
  {
    name: 'stalls in the body',
    respond: (response) => response.write('{'),
    timeoutMs: 200,
    expectedError: /abort/,
  },
  {
    name: 'returns status 500',
    respond: (response) => response.writeHead(500).end(NEXT_BODY),
    expectedError: 'status 500',
  },
  {
    name: 'redirects',
    respond: (response) => response.writeHead(302, { location: '/other' }).end(),
    expectedError: 'fetch failed',
  },
  {
    name: 'returns HTML',
    respond: (response) => response.end('<html>Maintenance</html>'),
    expectedError: 'JSON',
  },
  {
    name: 'returns truncated JSON',
    respond: (response) => response.end(NEXT_BODY.slice(0, -20)),
    expectedError: 'JSON',
  },
  {
    name: 'returns an invalid document',
    respond: (response) => response.end(JSON.stringify({ ...NEXT_DOCUMENT, venues: [] })),
    expectedError: 'venues: Too small',
  },
  {
    name: 'returns an older document',
    respond: (response) => response.end(JSON.stringify({ ...NEXT_DOCUMENT, version: 1 })),
    expectedError: 'version 1 is older than version 2',
  },
  {
    name: 'exceeds the size limit',
    respond: (response) => response.end(OVERSIZED_BODY),
    expectedError: 'exceeds maxSizeBytes 50000',
  },
  {
    name: 'exceeds the size limit after decompression',
    respond: (response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(OVERSIZED_BODY)),
    expectedError: 'exceeds maxSizeBytes 50000',
  },
];

/** Refreshes from a loopback server that answers with `respond`. */
async function refreshFromServer({ respond, timeoutMs = 30_000 }, now = NOW) {
  const server = await startHttpServer((_request, response) => respond(response));
  const url = `${server.baseUrl}/feed.json`;
  try {
    await refreshTournament(
      createHttpTournamentFeed({ url, timeoutMs, maxSizeBytes: MAX_SIZE_BYTES }),
      now,
    );
  } finally {
    server.close();
  }
}

function failRefresh(now) {
  const refresh = refreshFromServer({ respond: (response) => response.writeHead(503).end() }, now);
  return expect(refresh).rejects.toThrow('status 503');
}

describe('feed faults', () => {
  beforeEach(() => refreshTournament(createStaticFeed(STORED_DOCUMENT), NOW - MINUTE_MS));

  it.each(FAULTS)('marks the last data as delayed when the feed $name', async (fault) => {
    await expect(refreshFromServer(fault)).rejects.toThrow(fault.expectedError);

    expect(await readFields('matches/M001')).toMatchObject({ status: 'LIVE', homeGoals: 0 });
    expect(await readFields('feedStatus/current')).toMatchObject({
      datasetId: 'test',
      hasRefreshFailed: true,
    });
  });

  it('writes feedStatus once for consecutive failures', async () => {
    await failRefresh(NOW);

    await failRefresh(NOW + MINUTE_MS);

    expect((await readFields('feedStatus/current')).updatedAt.toMillis()).toBe(NOW);
  });

  it('recovers with the next valid document', async () => {
    await failRefresh(NOW);

    await refreshFromServer({ respond: (response) => response.end(NEXT_BODY) });

    expect((await readFields('matches/M001')).homeGoals).toBe(1);
    expect((await readFields('feedStatus/current')).hasRefreshFailed).toBe(false);
  });

  it('recovers when the feed returns the stored version again', async () => {
    await failRefresh(NOW);

    await refreshFromServer({
      respond: (response) => response.end(JSON.stringify(STORED_DOCUMENT)),
    });

    expect((await readFields('feedStatus/current')).hasRefreshFailed).toBe(false);
  });
});
