import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

/** A model that answers at once, with the same transcript and vector for any input. */
export const createInstantModelClient = () => ({
  embeddingModel: 'instant',
  hasChat: false,
  transcribe: async () => 'The roof leaks.',
  embed: async ({ texts }) => texts.map(() => [0.6, 0.8]),
});

/** Object storage over `objects`, a Map from key to Buffer. */
export const createMemoryObjectStorage = (objects) => ({
  async putObject(key, source) {
    objects.set(key, await buffer(Readable.from(source)));
  },
  getObjectStream: async (key) => (objects.has(key) ? Readable.from(objects.get(key)) : null),
  hasObject: async (key) => objects.has(key),
  removeObject: async (key) => objects.delete(key),
  async removePrefix(prefix) {
    for (const key of objects.keys()) if (key.startsWith(prefix)) objects.delete(key);
  },
});
