import { COLLECTION_NAMES } from '../../../functions/domain/collectionRegistry';
import { parseDocumentKey } from './documentKeys';

const CACHE_PREFIX = 'cache/';
const DOCUMENT_PREFIX = `${CACHE_PREFIX}documents/`;
const CURSOR_PREFIX = `${CACHE_PREFIX}cursors/`;
const STARTUP_PREFIX = `${CACHE_PREFIX}startup/`;

/** The app responds to touches between chunks. */
const LOAD_CHUNK_SIZE = 500;

/** Everything under these keys can be read from the server again. */
export const isCacheKey = (key) => key.startsWith(CACHE_PREFIX);

const getCollection = ([documentKey]) => parseDocumentKey(documentKey).collection;

/**
 * Stores server documents, one key each, and the cursor of each collection.
 * Invariant: a stored cursor is never ahead of the stored documents.
 */
export function createCacheStorage(memberStorage) {
  const evictedCollections = new Set();
  const incompleteCollections = new Set();

  const filterKeys = (storedKeys, prefix) => storedKeys.filter((key) => key.startsWith(prefix));

  const writePairs = (pairs) =>
    memberStorage.writeValues(
      pairs.map(([documentKey, document]) => [DOCUMENT_PREFIX + documentKey, document]),
    );

  async function readDocuments(keys) {
    const values = await memberStorage.readValues(keys);
    return [...values].map(([key, document]) => [key.slice(DOCUMENT_PREFIX.length), document]);
  }

  return {
    async readCursors(storedKeys) {
      const values = await memberStorage.readValues(filterKeys(storedKeys, CURSOR_PREFIX));
      return new Map([...values].map(([key, cursor]) => [key.slice(CURSOR_PREFIX.length), cursor]));
    },

    /** Returns `[documentKey, document]` pairs of the profile and of what Home showed last. */
    async readStartupDocuments(storedKeys) {
      const keyLists = await memberStorage.readValues(filterKeys(storedKeys, STARTUP_PREFIX));
      const homeKeys = [...keyLists.values()]
        .flat()
        .map((documentKey) => DOCUMENT_PREFIX + documentKey);
      return readDocuments([...filterKeys(storedKeys, `${DOCUMENT_PREFIX}profile/`), ...homeKeys]);
    },

    /** Passes the pairs of `collection` to `onPairs` in chunks. Resolves to whether all were readable. */
    async readCollection(storedKeys, collection, onPairs) {
      const keys = filterKeys(storedKeys, `${DOCUMENT_PREFIX}${collection}/`);
      let readCount = 0;
      for (let start = 0; start < keys.length; start += LOAD_CHUNK_SIZE) {
        const pairs = await readDocuments(keys.slice(start, start + LOAD_CHUNK_SIZE));
        readCount += pairs.length;
        onPairs(pairs);
      }
      return readCount === keys.length;
    },

    writeStartupKeys: (name, documentKeys) =>
      memberStorage.writeValues([[STARTUP_PREFIX + name, documentKeys]]),

    /** Stores `[documentKey, document]` pairs. A null document is removed. */
    async writeDocuments(pairs) {
      const storablePairs = pairs.filter(
        (pair) => pair[1] === null || !evictedCollections.has(getCollection(pair)),
      );
      const isStored = await writePairs(storablePairs);
      if (isStored) return;
      for (const pair of pairs)
        incompleteCollections.add(pair[1] === null ? 'tombstones' : getCollection(pair));
    },

    restoreEvictedDocuments: (pairs) =>
      writePairs(pairs.filter((pair) => evictedCollections.has(getCollection(pair)))),

    async writeCursor(collection, cursor) {
      await memberStorage.waitForWrites();
      if (incompleteCollections.has(collection) || evictedCollections.has(collection)) return;
      await memberStorage.writeValues([[CURSOR_PREFIX + collection, cursor]]);
    },

    /** Frees the space of one more collection, except for `isPinned` documents. Returns false if none is left. */
    async evictNextCollection(isPinned) {
      const collection = COLLECTION_NAMES.findLast((name) => !evictedCollections.has(name));
      if (collection === 'profile') return false;
      evictedCollections.add(collection);
      const isCursorRemoved = await memberStorage.writeValues([[CURSOR_PREFIX + collection, null]]);
      if (!isCursorRemoved) return false;
      return memberStorage.removeMatchingKeys(
        (key) =>
          key.startsWith(`${DOCUMENT_PREFIX}${collection}/`) &&
          !isPinned(key.slice(DOCUMENT_PREFIX.length)),
      );
    },
  };
}
