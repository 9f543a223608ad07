import { gzipSync } from 'node:zlib';
import { sendSafeRequest } from '../../functions/src/http/sendSafeRequest.js';
import { setUpHttpServers } from '../support/calendar/setUpHttpServers.js';
import { createResponder } from '../support/calendar/startHttpServer.js';

const LOOPBACK_POLICY = { allowsLoopback: true, userAgent: 'Configured/1.0' };
const PUBLIC_POLICY = { ...LOOPBACK_POLICY, allowsLoopback: false };

const startServer = setUpHttpServers();
const createRedirect = (location) => createResponder('', { status: 302, headers: { location } });

test('sends the configured User-Agent', async () => {
  const server = await startServer(createResponder('ok'));
  await sendSafeRequest(LOOPBACK_POLICY, `http://localhost:${server.port}`);
  expect(server.requests[0].headers['user-agent']).toBe('Configured/1.0');
});

test.each(['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
  'the production policy refuses the loopback host %s',
  async (host) => {
    const server = await startServer(createResponder('ok'));
    await expect(
      sendSafeRequest(PUBLIC_POLICY, `http://${host}:${server.port}`),
    ).rejects.toMatchObject({ code: 'address_blocked' });
    expect(server.requests).toEqual([]);
  },
);

test('checks the address of a redirect', async () => {
  const policy = { ...LOOPBACK_POLICY };
  const target = await startServer(createResponder('ok'));
  const server = await startServer((request, response) => {
    policy.allowsLoopback = false;
    createRedirect(target.url)(request, response);
  });
  await expect(sendSafeRequest(policy, server.url)).rejects.toMatchObject({
    code: 'address_blocked',
  });
  expect(target.requests).toEqual([]);
});

test('refuses a redirect to another protocol', async () => {
  const server = await startServer(createRedirect('data:text/plain,ok'));
  await expect(sendSafeRequest(LOOPBACK_POLICY, server.url)).rejects.toMatchObject({
    code: 'address_blocked',
  });
});

test('a redirect keeps the method and the body', async () => {
  const target = await startServer(createResponder('ok'));
  const server = await startServer(createRedirect(`${target.url}/moved`));
  const request = { method: 'PROPFIND', body: '<propfind/>' };
  const response = await sendSafeRequest(LOOPBACK_POLICY, server.url, request);
  expect(response.url).toBe(`${target.url}/moved`);
  expect(target.requests).toMatchObject([request]);
});

test('refuses a redirect loop', async () => {
  const server = await startServer(createRedirect('/'));
  await expect(sendSafeRequest(LOOPBACK_POLICY, server.url)).rejects.toMatchObject({
    code: 'too_many_redirects',
  });
});

test('the production policy sends no credentials over HTTP', async () => {
  const server = await startServer(createResponder('ok'));
  const getCredentials = () => ({ username: 'marta', password: 'secret' });
  await expect(
    sendSafeRequest(PUBLIC_POLICY, server.url, { getCredentials }),
  ).rejects.toMatchObject({ code: 'insecure_url' });
});

test('the size limit counts decompressed bytes', async () => {
  const headers = { 'content-encoding': 'gzip' };
  const server = await startServer(createResponder(gzipSync('x'.repeat(5000)), { headers }));
  const sendWithLimit = (maxByteCount) =>
    sendSafeRequest(LOOPBACK_POLICY, server.url, { maxByteCount });
  expect((await sendWithLimit(5000)).body).toHaveLength(5000);
  await expect(sendWithLimit(4999)).rejects.toMatchObject({ code: 'response_too_large' });
});

test('the timeout covers a body that never ends', async () => {
  const server = await startServer((request, response) => response.write('BEGIN:'));
  await expect(
    sendSafeRequest(LOOPBACK_POLICY, server.url, { timeoutMs: 300 }),
  ).rejects.toMatchObject({ code: 'no_response' });
});

test('names a failed TLS handshake', async () => {
  const server = await startServer(createResponder('ok'));
  await expect(
    sendSafeRequest(LOOPBACK_POLICY, `https://127.0.0.1:${server.port}`),
  ).rejects.toMatchObject({ code: 'invalid_certificate' });
});
