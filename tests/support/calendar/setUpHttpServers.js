import { startHttpServer } from './startHttpServer.js';

/** Returns `startHttpServer` for servers that stop after each test. */
export function setUpHttpServers() {
  const servers = [];
  afterEach(() => servers.splice(0).forEach((server) => server.stop()));
  return async function startServer(handleRequest) {
    const server = await startHttpServer(handleRequest);
    servers.push(server);
    return server;
  };
}
