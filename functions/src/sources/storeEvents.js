import { listTerms } from '../../domain/assistant/terms.js';
import { getCollectionPath } from '../../domain/collectionRegistry.js';
import { deriveId } from '../../domain/deriveId.js';
import {
  buildDocument,
  buildUpdate,
  deleteSyncedDocument,
  getDocumentReference,
} from '../sync/syncedWrites.js';
import { diffEvents } from './diffEvents.js';

const COMPARED_FIELDS = ['title', 'location', 'startAt', 'endAt', 'timeZone', 'externalUid'];
const CHANGES_PER_COMMIT = 200;

async function readStoredEvents({ db }, { uid, sourceId }) {
  const { docs } = await db
    .collection(getCollectionPath('events', uid))
    .where('sourceId', '==', sourceId)
    .select(...COMPARED_FIELDS)
    .get();
  return new Map(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
}

function writeChange(context, transaction, { uid, sourceId }, { type, documentId, fields }) {
  const documentKey = { uid, collection: 'events', documentId };
  const reference = getDocumentReference(context, documentKey);
  if (type === 'delete') return deleteSyncedDocument(context, transaction, documentKey);
  // The assistant finds these events by `titleTerms`, since they have no chunks.
  const storedFields = { ...fields, titleTerms: listTerms(fields.title) };
  if (type === 'update') transaction.update(reference, buildUpdate(context, storedFields));
  else transaction.set(reference, buildDocument(context, 'events', { ...storedFields, sourceId }));
}

/** Makes the stored events of a source equal `events`. Stops if `job` loses its lease. */
export async function storeEvents(context, sourceKey, job, events) {
  const eventsById = new Map(
    events.map(({ occurrenceKey, fields }) => [
      deriveId(sourceKey.sourceId, occurrenceKey),
      fields,
    ]),
  );
  const changes = diffEvents(await readStoredEvents(context, sourceKey), eventsById);

  for (let start = 0; start < changes.length; start += CHANGES_PER_COMMIT) {
    const holdsLease = await job.commit((transaction, jobReference) => {
      // If the process ends between two commits, the next sync must not skip the comparison.
      transaction.update(jobReference, { revision: null, eventsHash: null });
      for (const change of changes.slice(start, start + CHANGES_PER_COMMIT))
        writeChange(context, transaction, sourceKey, change);
    });
    if (!holdsLease) return;
  }
}
