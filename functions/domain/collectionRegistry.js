import { ASSISTANT_COLLECTIONS } from './assistant/collections.js';
import { CALENDAR_COLLECTIONS } from './calendar/collections.js';
import { MEETING_COLLECTIONS } from './meetings/collections.js';
import { MEMBER_COLLECTIONS } from './members/collections.js';
import { NOTE_COLLECTIONS } from './notes/collections.js';
import { SCRIPT_COLLECTIONS } from './scripts/collections.js';
import { SOURCE_COLLECTIONS } from './sources/collections.js';
import { SYNC_COLLECTIONS } from './sync/collections.js';
import { TASK_COLLECTIONS } from './tasks/collections.js';
import { VOICE_COLLECTIONS } from './voice/collections.js';

/** Every synced collection, in the order in which a device loads them. */
export const COLLECTION_REGISTRY = {
  ...MEMBER_COLLECTIONS,
  ...TASK_COLLECTIONS,
  ...CALENDAR_COLLECTIONS,
  ...SOURCE_COLLECTIONS,
  ...MEETING_COLLECTIONS,
  ...NOTE_COLLECTIONS,
  ...VOICE_COLLECTIONS,
  ...SCRIPT_COLLECTIONS,
  ...ASSISTANT_COLLECTIONS,
  ...SYNC_COLLECTIONS,
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_REGISTRY);

export function getCollectionPath(collection, uid) {
  return COLLECTION_REGISTRY[collection]?.getPath?.({ uid }) ?? `users/${uid}/${collection}`;
}

export const getTombstoneId = (collection, documentId) => `${collection}_${documentId}`;
