import { collection, onSnapshot, query, where } from 'firebase/firestore';

/** Calls `onDocuments` with each result that the server confirms, and returns the unsubscribe function. */
export function listenToQuery(firestore, { path, filters }, onDocuments, onError) {
  const conditions = filters.map((filter) => where(...filter));
  function handleSnapshot({ docs, metadata }) {
    if (metadata.fromCache) return;
    onDocuments(docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id })));
  }
  return onSnapshot(
    query(collection(firestore, path), ...conditions),
    { includeMetadataChanges: true },
    handleSnapshot,
    onError,
  );
}
