import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** The AsyncStorage methods that the app uses. AsyncStorage's own web build holds only 5 MB. */
export function createIndexedDbStorage() {
  return {
    getAllKeys: () => keys(),
    getItem: async (key) => (await get(key)) ?? null,
    setItem: (key, value) => set(key, value),
    multiGet: async (storageKeys) =>
      (await getMany(storageKeys)).map((value, index) => [storageKeys[index], value ?? null]),
    multiSet: (pairs) => setMany(pairs),
    multiRemove: (storageKeys) => delMany(storageKeys),
  };
}
