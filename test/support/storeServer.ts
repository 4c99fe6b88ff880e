import { startHttpServer } from './httpServer';

/** A loopback store API. `respond(request)` returns `{ status, body }`; null drops the connection. */
export async function startStoreServer() {
  const store = { requests: [], respond: () => ({ status: 404 }) };
  const server = await startHttpServer((request, response) => {
    const { method, url, headers } = request;
    store.requests.push({ method, url, authorization: headers.authorization });
    const storeResponse = store.respond(request);
    if (storeResponse === null) return request.socket.destroy();
    const { status = 200, body = {} } = storeResponse;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  return Object.assign(store, server);
}
