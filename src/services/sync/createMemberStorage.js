const FORMAT_VERSION = 1;
const READ_CHUNK_SIZE = 500;

/**
 * JSON values of one member in AsyncStorage, under `pauta/v1/{uid}/{key}`.
 * Writes run in call order. Each resolves to whether it succeeded, and never rejects.
 */
export function createMemberStorage({ storage, uid }) {
  const keyPrefix = `pauta/v${FORMAT_VERSION}/${uid}/`;
  let lastOperation = Promise.resolve();

  function enqueueOperation(runOperation) {
    const result = lastOperation.then(runOperation).then(
      () => true,
      () => false,
    );
    lastOperation = result;
    return result;
  }

  async function listKeys() {
    const storageKeys = await storage.getAllKeys();
    return storageKeys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  async function readChunk(keys) {
    const pairs = await storage.multiGet(keys.map((key) => keyPrefix + key));
    return pairs.map(([storageKey, json]) => [
      storageKey.slice(keyPrefix.length),
      JSON.parse(json),
    ]);
  }

  /** One unreadable value fails a whole `multiGet`, so a failed chunk is read again key by key. */
  async function readChunkOrEachKey(keys) {
    try {
      return await readChunk(keys);
    } catch {
      return (await Promise.all(keys.map((key) => readChunk([key]).catch(() => [])))).flat();
    }
  }

  return {
    listKeys,

    /** Returns a Map of the values that could be read. */
    async readValues(keys) {
      const values = new Map();
      for (let start = 0; start < keys.length; start += READ_CHUNK_SIZE) {
        const pairs = await readChunkOrEachKey(keys.slice(start, start + READ_CHUNK_SIZE));
        for (const [key, value] of pairs) if (value !== null) values.set(key, value);
      }
      return values;
    },

    /** Stores `[key, value]` pairs. A null value removes its key. */
    writeValues(pairs) {
      const removedKeys = pairs
        .filter(([, value]) => value === null)
        .map(([key]) => keyPrefix + key);
      const storedPairs = pairs
        .filter(([, value]) => value !== null)
        .map(([key, value]) => [keyPrefix + key, JSON.stringify(value)]);
      return enqueueOperation(async () => {
        if (storedPairs.length > 0) await storage.multiSet(storedPairs);
        if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
      });
    },

    removeMatchingKeys(isMatch) {
      return enqueueOperation(async () => {
        const keys = (await listKeys()).filter(isMatch);
        if (keys.length > 0) await storage.multiRemove(keys.map((key) => keyPrefix + key));
      });
    },

    waitForWrites: () => lastOperation,
  };
}
