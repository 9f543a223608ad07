import { COLLECTION_NAMES, COLLECTION_REGISTRY } from '../../domain/collectionRegistry.js';
import { toInstant } from '../../domain/dates.js';
import { DAY_MS } from '../../domain/durations.js';
import { TRASH_RETENTION_DAYS } from '../../domain/trash.js';
import { forEachDocument } from '../jobs/forEachDocument.js';
import { deleteSyncedDocument } from '../sync/syncedWrites.js';

/** Reads the document again, because it can be restored between the query and the deletion. */
function purgeDocument(context, collection, reference, cutoff) {
  return context.db.runTransaction(async (transaction) => {
    const document = (await transaction.get(reference)).data();
    if (!document?.trashedAt || document.trashedAt > cutoff) return;
    const { ownerField } = COLLECTION_REGISTRY[collection];
    const uid = ownerField ? document[ownerField] : reference.parent.parent.id;
    deleteSyncedDocument(context, transaction, { uid, collection, documentId: reference.id });
  });
}

/** Deletes what has been in Trash for the retention period. Each tombstone then triggers `deleteDependents`. */
export async function purgeTrash(context) {
  const cutoff = toInstant(context.clock.now() - TRASH_RETENTION_DAYS * DAY_MS);
  for (const collection of COLLECTION_NAMES.filter((name) => name !== 'profile')) {
    const expiredDocuments = context.db
      .collectionGroup(collection)
      .where('trashedAt', '<=', cutoff)
      .select('trashedAt');
    await forEachDocument(expiredDocuments, (snapshot) =>
      purgeDocument(context, collection, snapshot.ref, cutoff),
    );
  }
}
