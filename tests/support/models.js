import { PORTS } from './emulators.js';

async function postToModelServer(path, fields) {
  const response = await fetch(`http://127.0.0.1:${PORTS.models}/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(fields),
  });
  return response.json();
}

/**
 * Sets what `endpoint` (`transcription`, `embedding` or `chat`) answers to member `uid` alone.
 * Each reply is `{ status, body, delayMs }`. They are used in order, and the last one repeats.
 */
export const scriptModelReplies = (uid, endpoint, replies) =>
  postToModelServer('script', { uid, endpoint, replies });

/** Resolves to the fields of each request that a script has answered. */
export const listModelRequests = (uid, endpoint) =>
  postToModelServer('requests', { uid, endpoint });

export const buildTranscriptionReply = (text) => ({ body: { text } });

export const buildChatReply = (value) => ({
  body: { choices: [{ message: { content: JSON.stringify(value) }, finish_reason: 'stop' }] },
});
