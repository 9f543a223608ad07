import {
  COLLECTION_NAMES,
  COLLECTION_REGISTRY,
} from '../../../functions/domain/collectionRegistry';
import { toLocalDateTime } from '../../../functions/domain/dates';
import { MINUTE_MS } from '../../../functions/domain/durations';

/** A cursor trails the newest `syncedAt` by this much, because writes can commit out of timestamp order. */
const CURSOR_OVERLAP_MS = MINUTE_MS;

/** A cursor means: every write with a `syncedAt` before `since` has been received. */
const INITIAL_CURSOR = { since: 0, isFirstSyncComplete: false };

const PULLED_COLLECTIONS = [...COLLECTION_NAMES.filter((name) => name !== 'profile'), 'tombstones'];

/**
 * Reads the server's changes into `cache` for the length of one connection, and returns the
 * function that stops it. `cursors` is a Map by collection that outlives the connection.
 * `onCurrent` is called once, when every collection has caught up with the server.
 */
export function startPull({
  cache,
  cacheStorage,
  cursors,
  remote,
  serverClock,
  listener,
  onCurrent,
  onFailure,
}) {
  const unsubscribeFunctions = [];
  const connectionTime = serverClock.measure();
  const outdatedCollections = new Set(PULLED_COLLECTIONS);
  let isStopped = false;
  let hasStartedCollections = false;

  const getCursor = (collection) => cursors.get(collection) ?? INITIAL_CURSOR;
  const handleFailure = () => isStopped || onFailure();

  function advanceCursor(collection, receivedUntil, isFirstSyncComplete) {
    const cursor = getCursor(collection);
    const since = Math.max(cursor.since, receivedUntil - CURSOR_OVERLAP_MS);
    if (isStopped || (since === cursor.since && isFirstSyncComplete === cursor.isFirstSyncComplete))
      return;
    cursors.set(collection, { since, isFirstSyncComplete });
    cacheStorage.writeCursor(collection, cursors.get(collection));
  }

  function receiveDocuments(collection, documents) {
    if (isStopped) return;
    if (collection === 'tombstones') cache.receiveTombstones(documents);
    else cache.receiveDocuments(collection, documents);
  }

  async function pullHomeDocuments(collection, profile) {
    const today = toLocalDateTime(serverClock.now(), profile.timeZone).date;
    const homeQuery = COLLECTION_REGISTRY[collection]?.getHomeQuery?.({ today });
    if (!homeQuery || getCursor(collection).isFirstSyncComplete) return;
    receiveDocuments(
      collection,
      await remote.fetchHomeDocuments({ collection, profile, homeQuery }),
    );
  }

  async function pullPages(collection, profile) {
    const source = { collection, profile, since: getCursor(collection).since };
    let pageToken = null;
    do {
      const { documents, nextPageToken } = await remote.fetchPage(source, pageToken);
      receiveDocuments(collection, documents);
      advanceCursor(collection, documents.at(-1)?.syncedAt ?? 0, nextPageToken === null);
      pageToken = nextPageToken;
    } while (pageToken && !isStopped);
    if (!isStopped) listener.onCollectionStatus(collection, 'ready');
    advanceCursor(collection, (await connectionTime) ?? 0, true);
  }

  function listenToChanges(collection, profile) {
    let newestSyncedAt = 0;
    async function handleChanges({ documents, isCurrent }) {
      receiveDocuments(collection, documents);
      newestSyncedAt = documents.reduce(
        (newest, { syncedAt }) => Math.max(newest, syncedAt),
        newestSyncedAt,
      );
      if (!isCurrent) return;
      if (outdatedCollections.delete(collection) && outdatedCollections.size === 0) onCurrent();
      advanceCursor(collection, Math.max(newestSyncedAt, (await connectionTime) ?? 0), true);
    }
    const source = { collection, profile, since: getCursor(collection).since };
    unsubscribeFunctions.push(remote.listenToChanges(source, handleChanges, handleFailure));
  }

  async function pullCollection(collection, profile) {
    if (!getCursor(collection).isFirstSyncComplete) await pullPages(collection, profile);
    if (!isStopped) listenToChanges(collection, profile);
  }

  async function pullCollections(profile) {
    await Promise.all(
      PULLED_COLLECTIONS.map((collection) => pullHomeDocuments(collection, profile)),
    );
    await Promise.all(PULLED_COLLECTIONS.map((collection) => pullCollection(collection, profile)));
  }

  function handleProfile({ profile, isCurrent }) {
    listener.onReachability(isCurrent);
    if (!isCurrent) return;
    if (profile?.status !== 'active') {
      listener.onAccessLost(profile?.status ?? 'missing');
      return;
    }
    receiveDocuments('profile', [profile]);
    if (hasStartedCollections) return;
    hasStartedCollections = true;
    pullCollections(profile).catch(handleFailure);
  }

  unsubscribeFunctions.push(remote.listenToProfile(handleProfile, handleFailure));
  return function stopPull() {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
