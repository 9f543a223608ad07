/** Server writes that devices must see. `writer` is a transaction, a batch or a BulkWriter. */
import { FieldValue } from 'firebase-admin/firestore';
import {
  COLLECTION_REGISTRY,
  getCollectionPath,
  getTombstoneId,
} from '../../domain/collectionRegistry.js';
import { toInstant } from '../../domain/dates.js';

export function getDocumentReference({ db }, { uid, collection, documentId }) {
  return db.collection(getCollectionPath(collection, uid)).doc(documentId);
}

/** Returns `changes` with the metadata of a synced update. */
export function buildUpdate({ clock }, changes) {
  return { ...changes, updatedAt: toInstant(clock.now()), syncedAt: FieldValue.serverTimestamp() };
}

/** Returns `fields` with the defaults and the metadata of a new document in `collection`. */
export function buildDocument(context, collection, fields) {
  return buildUpdate(context, {
    ...COLLECTION_REGISTRY[collection].defaults,
    createdAt: toInstant(context.clock.now()),
    fieldEditedAt: {},
    lastEntryId: null,
    ...fields,
  });
}

/** Removes a document from the devices of member `uid`. */
export function writeTombstone(context, writer, { uid, collection, documentId }) {
  const tombstone = {
    uid,
    collection: 'tombstones',
    documentId: getTombstoneId(collection, documentId),
  };
  writer.set(getDocumentReference(context, tombstone), {
    collection,
    documentId,
    syncedAt: FieldValue.serverTimestamp(),
  });
}

export function deleteSyncedDocument(context, writer, documentKey) {
  writer.delete(getDocumentReference(context, documentKey));
  writeTombstone(context, writer, documentKey);
}
