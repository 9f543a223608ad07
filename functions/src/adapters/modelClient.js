import { z } from 'zod';
import { MINUTE_MS } from '../../domain/durations.js';

const TRANSIENT_CODES = ['timeout', 'unavailable'];

/**
 * `code` is `timeout`, `unavailable` (no connection, 429 or 5xx), `unsupported` (501), `rejected`
 * (another 4xx) or `invalid_response`. The message never quotes a body, which can hold content.
 */
class ModelError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ModelError';
    this.code = code;
    this.isTransient = TRANSIENT_CODES.includes(code);
  }
}

const transcriptionSchema = z.object({ text: z.string() });
const embeddingsSchema = z.object({
  data: z.array(z.object({ index: z.int(), embedding: z.array(z.number()).min(1) })),
});
const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        message: z.object({ content: z.string() }),
        // A truncated completion arrives with status 200.
        finish_reason: z
          .unknown()
          .refine((reason) => reason !== 'length')
          .optional(),
      }),
    )
    .min(1),
});

function getErrorCode(status) {
  if (status === 501) return 'unsupported';
  return status === 429 || status >= 500 ? 'unavailable' : 'rejected';
}

function parseJson(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ModelError('invalid_response', 'The model response does not match its schema');
  }
}

/**
 * A client of the OpenAI-compatible HTTP protocol. `transcription`, `embedding` and `chat` are each
 * `{ url, model }`; the last two are optional. Every method takes the `uid` of the member it
 * serves, sent as the protocol's `user`, makes one attempt and rejects with a `ModelError`.
 */
export function createModelClient({ transcription, embedding, chat, apiKey }) {
  async function postRequest({ url }, body, responseSchema, timeoutMs) {
    const isForm = body instanceof FormData;
    const headers = {
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    };
    const signal = AbortSignal.timeout(timeoutMs);
    let response;
    let text;
    try {
      response = await fetch(url, {
        method: 'POST',
        headers,
        body: isForm ? body : JSON.stringify(body),
        signal,
      });
      text = await response.text();
    } catch {
      throw signal.aborted
        ? new ModelError('timeout', `The model server did not answer within ${timeoutMs} ms`)
        : new ModelError('unavailable', 'The connection to the model server failed');
    }
    if (response.ok) return parseJson(text, responseSchema);
    throw new ModelError(
      getErrorCode(response.status),
      `The model server answered with status ${response.status}`,
    );
  }

  return {
    /** The name to store with each vector, or null when `embed` is not configured. */
    embeddingModel: embedding?.model ?? null,
    hasChat: Boolean(chat),

    /** Resolves to the text of `wav`, a 16 kHz mono WAV buffer in the language `lang`. */
    async transcribe({ uid, wav, lang, timeoutMs = 2 * MINUTE_MS }) {
      const form = new FormData();
      form.set('file', new Blob([wav], { type: 'audio/wav' }), 'audio.wav');
      const fields = {
        model: transcription.model,
        language: lang,
        response_format: 'json',
        user: uid,
      };
      for (const [name, value] of Object.entries(fields)) form.set(name, value);
      return (await postRequest(transcription, form, transcriptionSchema, timeoutMs)).text;
    },

    /** Resolves to one vector per entry of `texts`, in order. */
    async embed({ uid, texts, timeoutMs = MINUTE_MS }) {
      const body = { model: embedding.model, input: texts, user: uid };
      const schema = embeddingsSchema.refine(({ data }) => data.length === texts.length);
      const { data } = await postRequest(embedding, body, schema, timeoutMs);
      return data.sort((first, second) => first.index - second.index).map((item) => item.embedding);
    },

    /** Resolves to the reply to `messages` (`[{ role, content }]`), parsed by the zod `schema`. */
    async chat({ uid, messages, schema, timeoutMs = MINUTE_MS }) {
      const jsonSchema = { name: 'reply', strict: true, schema: z.toJSONSchema(schema) };
      const body = {
        model: chat.model,
        messages,
        temperature: 0,
        response_format: { type: 'json_schema', json_schema: jsonSchema },
        user: uid,
      };
      const { choices } = await postRequest(chat, body, completionSchema, timeoutMs);
      // Some servers put the model's reasoning before the reply.
      return parseJson(choices[0].message.content.replace(/^\s*<think>.*?<\/think>/s, ''), schema);
    },
  };
}
