import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createMediaServices } from '../../dev/backend/createMediaServices.js';
import { PORTS } from '../support/emulators.js';
import { buildChatReply, listModelRequests, scriptModelReplies } from '../support/models.js';

const { modelClient } = createMediaServices(PORTS);
const schema = z.object({ answer: z.string() });
const messages = [{ role: 'user', content: 'When?' }];

const SENDERS = {
  transcription: (options) =>
    modelClient.transcribe({ wav: Buffer.alloc(44), lang: 'es', ...options }),
  embedding: (options) => modelClient.embed({ texts: ['one', 'two'], ...options }),
  chat: (options) => modelClient.chat({ messages, schema, ...options }),
};

let uid;
beforeEach(() => {
  uid = randomUUID();
});

async function sendScripted(endpoint, reply, options) {
  await scriptModelReplies(uid, endpoint, [reply]);
  return SENDERS[endpoint]({ uid, ...options });
}

describe.each(Object.keys(SENDERS))('%s', (endpoint) => {
  test.each([
    ['429', { status: 429, body: { error: 'Slow down' } }, 'unavailable', true],
    ['500', { status: 500, body: { error: { message: 'Failed' } } }, 'unavailable', true],
    ['a plain-text error', { status: 400, body: 'confidential text' }, 'rejected', false],
    ['invalid JSON', { body: '{"confidential' }, 'invalid_response', false],
    ['JSON of another shape', { body: { error: 'confidential' } }, 'invalid_response', false],
  ])('classifies %s without quoting the body', async (_, reply, code, isTransient) => {
    await expect(sendScripted(endpoint, reply)).rejects.toMatchObject({
      code,
      isTransient,
      message: expect.not.stringContaining('confidential'),
    });
  });

  test('gives up at the timeout', async () => {
    await expect(
      sendScripted(endpoint, { body: {}, delayMs: 5000 }, { timeoutMs: 50 }),
    ).rejects.toMatchObject({ code: 'timeout', isTransient: true });
  });
});

test('the local server refuses Spanish audio instead of inventing a transcript', async () => {
  await expect(SENDERS.transcription({ uid })).rejects.toMatchObject({ code: 'unsupported' });
});

test('returns vectors in the order of the texts', async () => {
  const data = [
    { index: 1, embedding: [2] },
    { index: 0, embedding: [1] },
  ];
  expect(await sendScripted('embedding', { body: { data } })).toEqual([[1], [2]]);
});

test('the local encoder puts related texts closer than unrelated ones', async () => {
  const texts = ['office rent', 'the lease of our premises', 'a recipe for soup', ''];
  const [query, ...others] = await modelClient.embed({ uid, texts });
  const [related, unrelated] = others.map((vector) =>
    vector.reduce((sum, value, index) => sum + value * query[index], 0),
  );
  expect(related).toBeGreaterThan(unrelated);
});

test('sends the JSON schema and parses the reply with it', async () => {
  expect(await sendScripted('chat', buildChatReply({ answer: 'Friday' }))).toEqual({
    answer: 'Friday',
  });
  const [request] = await listModelRequests(uid, 'chat');
  expect(request.response_format.json_schema.schema.required).toEqual(['answer']);
});

test('skips the reasoning before a reply', async () => {
  const content = '<think>\n{maybe}\n</think>\n{"answer":"Friday"}';
  expect(await sendScripted('chat', { body: { choices: [{ message: { content } }] } })).toEqual({
    answer: 'Friday',
  });
});

test('refuses a truncated reply', async () => {
  const choices = [{ message: { content: '{"answer":"Fri"}' }, finish_reason: 'length' }];
  await expect(sendScripted('chat', { body: { choices } })).rejects.toMatchObject({
    code: 'invalid_response',
  });
});
