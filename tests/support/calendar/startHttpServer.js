import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * Starts a loopback server that answers with `server.handleRequest(request, response)`, which a test
 * can replace. `server.requests` records each request with its `body`.
 */
export async function startHttpServer(handleRequest) {
  const httpServer = createServer(async (request, response) => {
    request.body = Buffer.concat(await request.toArray()).toString();
    server.requests.push(request);
    server.handleRequest(request, response);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = httpServer.address();
  const server = {
    port,
    url: `http://127.0.0.1:${port}`,
    requests: [],
    handleRequest,
    stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
  return server;
}

export const createResponder =
  (body, { status = 200, headers = {} } = {}) =>
  (request, response) =>
    response.writeHead(status, headers).end(body);
