import { COLLECTION_NAMES } from '../../../functions/domain/collectionRegistry';
import { MINUTE_MS, SECOND_MS } from '../../../functions/domain/durations';
import { getRetryDelay } from '../../utils/getRetryDelay';
import { addResponseTimeout } from './addResponseTimeout';
import { buildWrites } from './buildWrites';
import { createCacheStorage } from './createCacheStorage';
import { createDocumentCache } from './createDocumentCache';
import { createOutbox } from './createOutbox';
import { createOutboxStorage } from './createOutboxStorage';
import { createReplayer } from './createReplayer';
import { createServerClock } from './createServerClock';
import { getDocumentKey, listDocumentKeys } from './documentKeys';
import { startPull } from './startPull';

/** The timeout doubles after each failure, so that a large read completes on a slow link. */
const getResponseTimeout = (failureCount) =>
  Math.min(20 * SECOND_MS * 2 ** failureCount, 30 * MINUTE_MS);

/**
 * Keeps one member's documents on the device and in sync with Firestore. `listener` receives:
 *
 * - `onDocuments(changes)`: visible documents that changed
 * - `onCollectionStatus(collection, status)`: `partial` until the first sync ends, then `ready`
 * - `onOutbox({ pendingCount, refusedEntries })`
 * - `onConflicts(conflicts)`, `onRefusal()`, `onStorageFailure()`
 * - `onReachability(isReachable)`, `onAccessLost(status)`
 */
export function createSyncEngine({ memberStorage, remote, deviceClock, streamId, listener }) {
  const cacheStorage = createCacheStorage(memberStorage);
  const freeSpace = () => cacheStorage.evictNextCollection(cache.hasPendingWrites);
  const outbox = createOutbox({
    outboxStorage: createOutboxStorage({ memberStorage, freeSpace }),
    streamId,
    onChange: listener.onOutbox,
    onStorageFailure: listener.onStorageFailure,
  });
  const cache = createDocumentCache({ cacheStorage, outbox, onChange: listener.onDocuments });
  const serverClock = createServerClock({ deviceClock, remote, memberStorage });
  const replayer = createReplayer({ outbox, cache, remote, serverClock, listener });

  let cursors;
  let isLoaded = false;
  let isOnline = false;
  let isReachable = true;
  let isStopped = false;
  let stopPull = null;
  let reconnectTimer = null;
  let pullFailureCount = 0;

  function setReachable(isNowReachable) {
    isReachable = isNowReachable;
    listener.onReachability(isReachable);
  }

  function handlePullFailure() {
    stopPull();
    pullFailureCount += 1;
    setReachable(false);
    reconnectTimer = setTimeout(restartConnection, getRetryDelay(pullFailureCount));
  }

  function resetPullFailureCount() {
    pullFailureCount = 0;
  }

  /** Disabling the network closes the SDK's stream and ends its backoff. */
  function restartConnection() {
    remote.setNetworkEnabled(false);
    updateConnection();
  }

  function updateConnection() {
    clearTimeout(reconnectTimer);
    stopPull?.();
    replayer.stop();
    if (!isLoaded || isStopped) return;
    remote.setNetworkEnabled(isOnline);
    if (!isOnline) return;
    stopPull = startPull({
      cache,
      cacheStorage,
      cursors,
      remote: addResponseTimeout(remote, getResponseTimeout(pullFailureCount)),
      serverClock,
      listener: { ...listener, onReachability: setReachable },
      onCurrent: resetPullFailureCount,
      onFailure: handlePullFailure,
    });
    replayer.start();
  }

  async function loadCollection(storedKeys, collection) {
    const isComplete = await cacheStorage.readCollection(storedKeys, collection, (pairs) => {
      if (!isStopped) cache.receiveStoredDocuments(pairs);
    });
    if (isStopped) return;
    if (!isComplete) cursors.delete(collection);
    listener.onCollectionStatus(
      collection,
      cursors.get(collection)?.isFirstSyncComplete ? 'ready' : 'partial',
    );
  }

  return {
    /** Loads the outbox and Home's documents, then the rest. Rejects if the outbox is unreadable. */
    async start() {
      const storedKeys = await memberStorage.listKeys();
      await Promise.all([outbox.load(storedKeys), serverClock.load()]);
      cursors = await cacheStorage.readCursors(storedKeys);
      cache.receiveStoredDocuments(await cacheStorage.readStartupDocuments(storedKeys));
      cache.publishDocuments(outbox.listPendingDocumentKeys());
      for (const collection of COLLECTION_NAMES) await loadCollection(storedKeys, collection);
      isLoaded = true;
      updateConnection();
    },

    /** Resolves when the storage writes that have started are finished. */
    stop() {
      isStopped = true;
      updateConnection();
      return memberStorage.waitForWrites();
    },

    setOnline(isNowOnline) {
      if (isNowOnline === isOnline) return;
      isOnline = isNowOnline;
      resetPullFailureCount();
      updateConnection();
    },

    /** Connects again now if the server is unreachable. The SDK's own backoff lasts up to 90 s. */
    retryConnection() {
      if (isReachable) return;
      resetPullFailureCount();
      restartConnection();
    },

    /** Applies `edits` at once and queues them as one entry. Returns its writes. */
    applyEdits(edits) {
      const writes = buildWrites(edits, cache.getVisibleDocument);
      if (writes.length === 0) return writes;
      outbox.append(writes, serverClock.now());
      const documentKeys = listDocumentKeys([{ writes }]);
      cache.pinDocuments(documentKeys);
      cache.publishDocuments(documentKeys);
      replayer.scheduleReplay();
      return writes;
    },

    dismissRefusal: outbox.dismissRefusal,

    /** Records the `{ collection, documentId }` list that the next start loads first. */
    setStartupDocuments: (name, locations) =>
      cacheStorage.writeStartupKeys(name, locations.map(getDocumentKey)),
  };
}
