import { doc } from 'firebase/firestore';
import {
  COLLECTION_REGISTRY,
  getCollectionPath,
} from '../../../functions/domain/collectionRegistry';

export function getReference({ firestore, uid }, { collection, documentId }) {
  return doc(firestore, getCollectionPath(collection, uid), documentId);
}

/** Returns the document of `snapshot` as plain JSON, with `syncedAt` in epoch milliseconds, or null. */
export function decodeSnapshot(collection, snapshot) {
  if (!snapshot.exists()) return null;
  const data = snapshot.data();
  return {
    ...COLLECTION_REGISTRY[collection]?.defaults,
    ...data,
    id: snapshot.id,
    syncedAt: data.syncedAt.toMillis(),
  };
}
