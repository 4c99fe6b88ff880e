import type { TournamentFeed } from './TournamentFeed';

interface HttpFeedSettings {
  url: string;
  /** Covers the whole request, the response body included. */
  timeoutMs: number;
  /** Applies to the decompressed body. */
  maxSizeBytes: number;
}

async function readResponseText(response: Response, maxSizeBytes: number): Promise<string> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of response.body ?? []) {
    sizeBytes += chunk.byteLength;
    if (sizeBytes > maxSizeBytes) {
      throw new Error(`Feed response exceeds maxSizeBytes ${maxSizeBytes}`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

export function createHttpTournamentFeed(settings: HttpFeedSettings): TournamentFeed {
  const { url, timeoutMs, maxSizeBytes } = settings;
  return {
    async fetchDocument() {
      const response = await fetch(url, {
        headers: { accept: 'application/json' },
        // A redirect could lead from HTTPS to an unencrypted URL.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`Feed request returned status ${response.status}`);
      }
      return JSON.parse(await readResponseText(response, maxSizeBytes));
    },
  };
}
