import {
  COLLECTION_NAMES,
  COLLECTION_REGISTRY,
  getCollectionPath,
} from '../../domain/collectionRegistry.js';
import { deleteSyncedDocument, getDocumentReference } from '../sync/syncedWrites.js';

/** A deleted document counts towards the 10 MiB of a transaction, and a long note has about 400 KB. */
const PAGE_SIZE = 20;

/** Returns `{ collection, field }` for each kind of document that points at one in `parentCollection`. */
function listDependentKinds(parentCollection) {
  const childKinds = Object.entries(COLLECTION_REGISTRY)
    .filter(([, { parent }]) => parent?.collection === parentCollection)
    .map(([collection, { parent }]) => ({ collection, field: parent.field }));
  const hasConflictCopies = COLLECTION_REGISTRY[parentCollection].textFields.length > 0;
  return hasConflictCopies
    ? [...childKinds, { collection: 'conflictCopies', field: 'documentId' }]
    : childKinds;
}

/** Deletes one page of dependents, unless the document exists again. Resolves to the count. */
function deletePage(context, deletedKey, { collection, field }) {
  const { uid, documentId } = deletedKey;
  return context.db.runTransaction(async (transaction) => {
    if ((await transaction.get(getDocumentReference(context, deletedKey))).exists) return 0;
    const dependents = context.db
      .collection(getCollectionPath(collection, uid))
      .where(field, '==', documentId);
    const { docs } = await transaction.get(dependents.select().limit(PAGE_SIZE));
    for (const { id } of docs)
      deleteSyncedDocument(context, transaction, { uid, collection, documentId: id });
    return docs.length;
  });
}

/** Deletes what belongs to the deleted document `{ uid, collection, documentId }`. */
export async function deleteDependents(context, deletedKey) {
  // A device writes the tombstone, and the rules do not check its collection.
  if (!COLLECTION_NAMES.includes(deletedKey.collection)) return;
  for (const dependentKind of listDependentKinds(deletedKey.collection)) {
    let deletedCount = PAGE_SIZE;
    while (deletedCount === PAGE_SIZE)
      deletedCount = await deletePage(context, deletedKey, dependentKind);
  }
}
