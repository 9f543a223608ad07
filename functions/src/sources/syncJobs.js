/**
 * Each source has a server-only job, `users/{uid}/calendarSyncJobs/{sourceId}`:
 * `{ runAt, attemptCount, encryptedConnection, revision, eventsHash }`. A removed source has a job
 * with no `encryptedConnection` until its events are deleted. A source key is `{ uid, sourceId }`.
 */
import { MINUTE_MS } from '../../domain/durations.js';
import { claimLease } from '../jobs/claimLease.js';
import { getDocumentReference } from '../sync/syncedWrites.js';

const LEASE_MS = 10 * MINUTE_MS;

export const getJobReference = ({ db }, { uid, sourceId }) =>
  db.doc(`users/${uid}/calendarSyncJobs/${sourceId}`);

export const toSourceDocumentKey = ({ uid, sourceId }) => ({
  uid,
  collection: 'calendarSources',
  documentId: sourceId,
});

export const getSourceReference = (context, sourceKey) =>
  getDocumentReference(context, toSourceDocumentKey(sourceKey));

/**
 * Claims the job if it is due, and resolves to its data with `commit(writeChanges)`, or to null.
 * `commit` calls `writeChanges(transaction, jobReference)` and resolves to true, unless a refresh
 * or a removal has taken the lease over since the claim.
 */
export async function claimSyncJob(context, sourceKey) {
  const reference = getJobReference(context, sourceKey);
  const job = await claimLease(context, reference, LEASE_MS);
  const commit = (writeChanges) =>
    context.db.runTransaction(async (transaction) => {
      const { runAt, attemptCount } = (await transaction.get(reference)).data() ?? {};
      const holdsLease = runAt === job.runAt && attemptCount === job.attemptCount;
      if (holdsLease) writeChanges(transaction, reference);
      return holdsLease;
    });
  return job && { ...job, commit };
}
