import { once } from 'node:events';
import { createServer } from 'node:http';

/** A loopback store API. `respond(request)` returns `{ status, body }`; null drops the connection. */
export async function startStoreServer() {
  const store = { requests: [], respond: () => ({ status: 404 }) };
  const server = createServer((request, response) => {
    const { method, url, headers } = request;
    store.requests.push({ method, url, authorization: headers.authorization });
    const answer = store.respond(request);
    if (answer === null) return request.socket.destroy();
    const { status = 200, body = {} } = answer;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  store.baseUrl = `http://127.0.0.1:${server.address().port}`;
  store.close = () => {
    server.closeAllConnections();
    return once(server.close(), 'close');
  };
  return store;
}
