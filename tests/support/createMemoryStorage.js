const MAX_VALUE_LENGTH = 2_000_000;

/**
 * AsyncStorage in memory, with Android's limits: `MAX_VALUE_LENGTH` per value and `maxTotalLength`
 * in all. Keys in `unreadableKeys` fail to read.
 */
export function createMemoryStorage() {
  const storage = {
    values: new Map(),
    unreadableKeys: new Set(),
    maxTotalLength: Infinity,
    getAllKeys: async () => [...storage.values.keys()],
    async getItem(key) {
      if (storage.unreadableKeys.has(key)) throw new Error(`Cannot read ${key}`);
      return storage.values.get(key) ?? null;
    },
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    async multiSet(pairs) {
      if (pairs.some(([, value]) => value.length > MAX_VALUE_LENGTH))
        throw new Error('Value exceeds MAX_VALUE_LENGTH');
      if (storage.maxTotalLength < Infinity) {
        const totalLength = [...new Map([...storage.values, ...pairs]).values()].reduce(
          (sum, value) => sum + value.length,
          0,
        );
        if (totalLength > storage.maxTotalLength) throw new Error('Storage exceeds maxTotalLength');
      }
      for (const [key, value] of pairs) storage.values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => storage.values.delete(key)),
  };
  return storage;
}
