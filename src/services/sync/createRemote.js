import {
  collection as getCollection,
  disableNetwork,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import {
  COLLECTION_REGISTRY,
  getCollectionPath,
} from '../../../functions/domain/collectionRegistry';
import { commitEntries } from './commitEntries';
import { decodeSnapshot, getReference } from './firestoreDocuments';

const PAGE_SIZE = 300;
const HOME_QUERY_LIMIT = 50;

/**
 * The Firestore clients whose network is disabled. On any other client, `enableNetwork` can open a
 * second listen stream beside the first, after which no listener recovers until the app restarts.
 */
const offlineClients = new WeakSet();

/** The sync engine's whole use of Firebase. */
export function createRemote({ firestore, callFunction, uid }) {
  const connection = { firestore, uid };
  const profileReference = getReference(connection, { collection: 'profile', documentId: uid });

  function buildQuery({ collection, profile, filters = [] }, ...constraints) {
    const ruleFilters = COLLECTION_REGISTRY[collection]?.getFilters?.(profile) ?? [];
    const conditions = [...ruleFilters, ...filters].map((filter) => where(...filter));
    return query(
      getCollection(firestore, getCollectionPath(collection, uid)),
      ...conditions,
      ...constraints,
    );
  }

  function buildChangesQuery({ collection, profile, since }, ...constraints) {
    const filters = [['syncedAt', '>=', Timestamp.fromMillis(Math.floor(since))]];
    return buildQuery({ collection, profile, filters }, orderBy('syncedAt'), ...constraints);
  }

  const decodeSnapshots = (collection, snapshots) =>
    snapshots.map((snapshot) => decodeSnapshot(collection, snapshot));

  return {
    setNetworkEnabled(isEnabled) {
      if (!isEnabled) {
        offlineClients.add(firestore);
        disableNetwork(firestore);
      } else if (offlineClients.delete(firestore)) enableNetwork(firestore);
    },

    fetchServerTime: async () => (await callFunction('getServerTime')).now,

    fetchProfile: async () => decodeSnapshot('profile', await getDocFromServer(profileReference)),

    commitEntries: (batch) => commitEntries(connection, batch),

    async fetchHomeDocuments({ collection, profile, homeQuery }) {
      const { docs } = await getDocsFromServer(
        buildQuery(
          { collection, profile, filters: homeQuery.filters },
          orderBy(...homeQuery.orderBy),
          limit(HOME_QUERY_LIMIT),
        ),
      );
      return decodeSnapshots(collection, docs);
    },

    /** Returns `{ documents, nextPageToken }`. The token is null after the last page. */
    async fetchPage(source, pageToken) {
      const constraints = [...(pageToken ? [startAfter(pageToken)] : []), limit(PAGE_SIZE)];
      const { docs } = await getDocsFromServer(buildChangesQuery(source, ...constraints));
      return {
        documents: decodeSnapshots(source.collection, docs),
        nextPageToken: docs.length === PAGE_SIZE ? docs.at(-1) : null,
      };
    },

    /** `isCurrent` is false while the SDK answers from its memory. Deletions arrive as tombstones. */
    listenToChanges(source, onChanges, onError) {
      function handleSnapshot(snapshot) {
        const changes = snapshot.docChanges().filter((change) => change.type !== 'removed');
        const documents = decodeSnapshots(
          source.collection,
          changes.map((change) => change.doc),
        );
        onChanges({ documents, isCurrent: !snapshot.metadata.fromCache });
      }
      return onSnapshot(
        buildChangesQuery(source),
        { includeMetadataChanges: true },
        handleSnapshot,
        onError,
      );
    },

    listenToProfile(onProfile, onError) {
      const handleSnapshot = (snapshot) =>
        onProfile({
          profile: decodeSnapshot('profile', snapshot),
          isCurrent: !snapshot.metadata.fromCache,
        });
      return onSnapshot(
        profileReference,
        { includeMetadataChanges: true },
        handleSnapshot,
        onError,
      );
    },
  };
}
