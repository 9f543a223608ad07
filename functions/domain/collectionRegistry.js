import { MEMBER_COLLECTIONS } from './members/collections.js';
import { SYNC_COLLECTIONS } from './sync/collections.js';
import { TASK_COLLECTIONS } from './tasks/collections.js';

/** Every synced collection, in the order in which a device loads them. */
export const COLLECTION_REGISTRY = {
  ...MEMBER_COLLECTIONS,
  ...TASK_COLLECTIONS,
  ...SYNC_COLLECTIONS,
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_REGISTRY);

export function getCollectionPath(collection, uid) {
  return COLLECTION_REGISTRY[collection]?.getPath?.({ uid }) ?? `users/${uid}/${collection}`;
}

export const getTombstoneId = (collection, documentId) => `${collection}_${documentId}`;
