import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { embedTexts } from './embedTexts.js';
import { recognizeSpeech } from './recognizeSpeech.js';

const loggedMessages = new Set();

function refuseRequest(message) {
  if (!loggedMessages.has(message)) console.warn(message);
  loggedMessages.add(message);
  return { status: 501, body: { error: { message } } };
}

const ENDPOINTS = {
  async transcription({ file, language }) {
    const text =
      language === 'en' ? await recognizeSpeech(Buffer.from(await file.arrayBuffer())) : null;
    if (text !== null) return { body: { text } };
    return refuseRequest(
      'Local transcription needs PocketSphinx and English audio. Set TRANSCRIPTION_URL to use a real server.',
    );
  },
  async embedding({ input }) {
    const vectors = await embedTexts(input);
    return { body: { data: vectors.map((embedding, index) => ({ index, embedding })) } };
  },
  chat: () =>
    refuseRequest(
      'There is no local chat model, so the built-in engine answers. Set CHAT_URL to use one.',
    ),
};

async function readFields(request) {
  const contentType = request.headers['content-type'];
  const body = new Response(await buffer(request), { headers: { 'Content-Type': contentType } });
  return contentType === 'application/json'
    ? body.json()
    : Object.fromEntries(await body.formData());
}

/**
 * Serves the model protocol at `/transcription`, `/embedding` and `/chat`. For tests, `/script`
 * replaces one member's replies at one endpoint, and `/requests` lists what that script received.
 */
export async function startModelServer({ ports }) {
  const scripts = new Map();
  const getScriptKey = (uid, endpoint) => `${uid}/${endpoint}`;

  async function buildReply(name, fields) {
    if (name === 'script') {
      scripts.set(getScriptKey(fields.uid, fields.endpoint), {
        replies: fields.replies,
        requests: [],
      });
      return { body: {} };
    }
    if (name === 'requests') {
      return { body: scripts.get(getScriptKey(fields.uid, fields.endpoint)).requests };
    }
    const script = scripts.get(getScriptKey(fields.user, name));
    if (!script) return ENDPOINTS[name](fields);
    const { replies, requests } = script;
    const reply = replies[Math.min(requests.length, replies.length - 1)];
    requests.push(fields);
    await sleep(reply.delayMs ?? 0);
    return reply;
  }

  const server = createServer(async (request, response) => {
    const { status = 200, body } = await readFields(request)
      .then((fields) => buildReply(request.url.slice(1), fields))
      .catch((error) => ({ status: 500, body: error.message }));
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(ports.models, '127.0.0.1'), 'listening');
  return async () => server.close();
}
