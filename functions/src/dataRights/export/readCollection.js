import { FieldPath } from 'firebase-admin/firestore';
import { COLLECTION_REGISTRY } from '../../../domain/collectionRegistry.js';
import { iteratePages } from '../../jobs/iteratePages.js';
import { queryReadable } from '../../sync/queryReadable.js';

/** The organizer's own planning, which the app shows to no attendee. */
const ORGANIZER_FIELDS = ['invitees', 'sourceEventKey', 'taskIdByActionItemId'];

/** Returns the query that a device of `member` may run on `collection`. */
export function queryCollection(context, member, collection) {
  const query = queryReadable(context, member, collection);
  return collection === 'profile' ? query.where(FieldPath.documentId(), '==', member.id) : query;
}

export function toDocument(collection, snapshot) {
  const { fieldEditedAt, lastEntryId, syncedAt, ...fields } = snapshot.data();
  return { id: snapshot.id, ...COLLECTION_REGISTRY[collection].defaults, ...fields };
}

/** Returns `document` as `member` may see it, or null. Another member's Trash is private. */
function toVisibleDocument(member, collection, document) {
  const { ownerField } = COLLECTION_REGISTRY[collection];
  if (!ownerField || document[ownerField] === member.id) return document;
  if (document.trashedAt) return null;
  return Object.fromEntries(
    Object.entries(document).filter(([field]) => !ORGANIZER_FIELDS.includes(field)),
  );
}

/** Yields the documents of `collection` that `member` can see, Trash included, in pages. */
export async function* readCollection(context, member, collection, selectedFields) {
  const query = queryCollection(context, member, collection);
  for await (const snapshots of iteratePages(
    selectedFields ? query.select(...selectedFields) : query,
  )) {
    yield snapshots
      .map((snapshot) => toVisibleDocument(member, collection, toDocument(collection, snapshot)))
      .filter(Boolean);
  }
}
