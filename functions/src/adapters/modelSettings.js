import { z } from 'zod';

const urlSchema = z.url({ protocol: /^https?$/ });
const toOptional = (schema) => z.union([z.literal(''), schema]).optional();

/** Each URL is the whole endpoint, because servers differ in their paths. */
export const MODEL_SETTINGS = {
  TRANSCRIPTION_URL: urlSchema,
  TRANSCRIPTION_MODEL: toOptional(z.string()),
  EMBEDDING_URL: toOptional(urlSchema),
  EMBEDDING_MODEL: toOptional(z.string()),
  CHAT_URL: toOptional(urlSchema),
  CHAT_MODEL: toOptional(z.string()),
  MODEL_API_KEY: toOptional(z.string()),
};

/** Returns the options of `createModelClient`. A server with one model ignores the model's name. */
export function getModelOptions(settings) {
  const getEndpoint = (name) =>
    settings[`${name}_URL`]
      ? { url: settings[`${name}_URL`], model: settings[`${name}_MODEL`] || 'default' }
      : null;
  return {
    transcription: getEndpoint('TRANSCRIPTION'),
    embedding: getEndpoint('EMBEDDING'),
    chat: getEndpoint('CHAT'),
    apiKey: settings.MODEL_API_KEY,
  };
}
