import { COLLECTION_REGISTRY } from '../../../functions/domain/collectionRegistry';
import { applyWrite } from '../../../functions/domain/sync/applyWrite';
import { getDocumentKey, parseDocumentKey } from './documentKeys';

const addDefaults = (documentKey, document) => ({
  ...COLLECTION_REGISTRY[parseDocumentKey(documentKey).collection]?.defaults,
  ...document,
});

const markAsDeleted = (document) => document && { ...document, isDeleted: true };

/**
 * Holds the server's version of each document. The visible version is that one with the pending
 * writes applied, so a refused write rolls back by leaving the outbox.
 * `onChange` receives `{ collection, documentId, document }` for each visible version that changed.
 */
export function createDocumentCache({ cacheStorage, outbox, onChange }) {
  const serverDocuments = new Map();
  const deletionTimes = new Map();

  const getServerDocument = (documentKey) => serverDocuments.get(documentKey) ?? null;
  const hasPendingWrites = (documentKey) => outbox.getEntries(documentKey).length > 0;

  /** Returns the server's version with the writes of `entries` applied. */
  function applyEntries(documentKey, entries) {
    let document = getServerDocument(documentKey);
    // The listener can deliver a write before its transaction is acknowledged.
    const appliedCount = entries.findIndex((entry) => entry.id === document?.lastEntryId) + 1;
    for (const entry of entries.slice(appliedCount)) {
      for (const write of entry.writes) {
        if (getDocumentKey(write) === documentKey)
          document = applyWrite(document, write, entry).document;
      }
    }
    return document;
  }

  const getVisibleDocument = (documentKey) =>
    applyEntries(documentKey, outbox.getEntries(documentKey));

  function publishDocuments(documentKeys) {
    if (documentKeys.length === 0) return;
    onChange(
      documentKeys.map((key) => ({ ...parseDocumentKey(key), document: getVisibleDocument(key) })),
    );
  }

  function storeDocuments(pairs) {
    for (const [documentKey, document] of pairs) {
      if (document) serverDocuments.set(documentKey, document);
      else serverDocuments.delete(documentKey);
    }
    if (pairs.length > 0) cacheStorage.writeDocuments(pairs);
  }

  function isNewer(documentKey, syncedAt) {
    const knownSyncedAt = Math.max(
      getServerDocument(documentKey)?.syncedAt ?? 0,
      deletionTimes.get(documentKey) ?? 0,
    );
    return syncedAt > knownSyncedAt;
  }

  /** Returns the version that pending writes build on: the server's, or that of a pending creation. */
  function getRestorableDocument(documentKey) {
    const [firstEntry] = outbox.getEntries(documentKey);
    if (!firstEntry) return null;
    return getServerDocument(documentKey) ?? applyEntries(documentKey, [firstEntry]);
  }

  function storeAndPublish(pairs) {
    storeDocuments(pairs);
    publishDocuments(pairs.map(([documentKey]) => documentKey));
  }

  /** Publishes `documentKeys`, and drops the deleted ones that no pending write needs any more. */
  function releaseDocuments(documentKeys) {
    const deletedKeys = documentKeys.filter(
      (key) => getServerDocument(key)?.isDeleted && !hasPendingWrites(key),
    );
    storeDocuments(deletedKeys.map((documentKey) => [documentKey, null]));
    publishDocuments(documentKeys);
  }

  return {
    getServerDocument,
    getVisibleDocument,
    hasPendingWrites,
    publishDocuments,
    releaseDocuments,

    receiveStoredDocuments(pairs) {
      const newPairs = pairs.filter(([documentKey]) => !serverDocuments.has(documentKey));
      for (const [key, document] of newPairs) serverDocuments.set(key, addDefaults(key, document));
      releaseDocuments(newPairs.map(([documentKey]) => documentKey));
    },

    receiveDocuments(collection, documents) {
      const pairs = documents.map((document) => [
        getDocumentKey({ collection, documentId: document.id }),
        document,
      ]);
      storeAndPublish(
        pairs.filter(([documentKey, document]) => isNewer(documentKey, document.syncedAt)),
      );
    },

    /** A document with pending writes stays, marked `isDeleted`, so that replay can restore it to Trash. */
    receiveTombstones(tombstones) {
      const pairs = [];
      for (const { syncedAt, ...tombstone } of tombstones) {
        const documentKey = getDocumentKey(tombstone);
        if (!isNewer(documentKey, syncedAt)) continue;
        deletionTimes.set(documentKey, syncedAt);
        const document = getRestorableDocument(documentKey);
        pairs.push([documentKey, markAsDeleted(document && { ...document, syncedAt })]);
      }
      storeAndPublish(pairs);
    },

    /**
     * Stores what a transaction committed, unless the listener has delivered something newer than
     * what the transaction read. `documentsBefore` holds the cached versions from when it started.
     * A document that was deleted elsewhere is marked as for a tombstone, with `entries` applied.
     */
    receiveCommit(committedDocuments, documentsBefore, entries) {
      const pairs = [...committedDocuments].filter(([documentKey, document]) => {
        const cachedDocument = getServerDocument(documentKey);
        if (
          cachedDocument?.syncedAt === document?.syncedAt &&
          cachedDocument?.lastEntryId === document?.lastEntryId
        ) {
          return !cachedDocument || cachedDocument.isDeleted === true;
        }
        return (
          cachedDocument === documentsBefore.get(documentKey) ||
          cachedDocument?.syncedAt <= document?.syncedAt
        );
      });
      storeDocuments(
        pairs.map(([documentKey, document]) => [
          documentKey,
          document ?? markAsDeleted(applyEntries(documentKey, entries)),
        ]),
      );
    },

    /** Stores the server's version of edited documents, which an eviction can have removed. */
    pinDocuments(documentKeys) {
      const pairs = documentKeys.map((documentKey) => [
        documentKey,
        getServerDocument(documentKey),
      ]);
      cacheStorage.restoreEvictedDocuments(pairs.filter(([, document]) => document !== null));
    },
  };
}
