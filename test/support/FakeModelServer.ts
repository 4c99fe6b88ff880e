import { json } from 'node:stream/consumers';

import { startHttpServer } from './httpServer';

/** Writes one server-sent event of the OpenAI chat completions protocol. */
export function writeDelta(response, delta, finishReason = null) {
  if (!response.headersSent) response.writeHead(200, { 'content-type': 'text/event-stream' });
  const chunk = { id: 'completion-1', choices: [{ index: 0, delta, finish_reason: finishReason }] };
  response.write(`data: ${JSON.stringify(chunk)}\n\n`);
}

export function createCompletionHandler(deltas, finishReason = 'stop') {
  return (response) => {
    for (const delta of deltas) writeDelta(response, delta);
    writeDelta(response, {}, finishReason);
    response.end('data: [DONE]\n\n');
  };
}

/** A loopback server that answers each request with the next of `handlers`. */
export class FakeModelServer {
  handlers = [];
  requests = [];

  /** Returns the base URL. */
  async start() {
    this.httpServer = await startHttpServer(async (request, response) => {
      this.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
      this.handlers.shift()(response);
    });
    return `${this.httpServer.baseUrl}/v1`;
  }

  stop() {
    this.httpServer.close();
  }
}
