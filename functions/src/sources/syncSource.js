import { toInstant } from '../../domain/dates.js';
import { DAY_MS, MINUTE_MS } from '../../domain/durations.js';
import { computeKeyedHash } from '../computeKeyedHash.js';
import { getMember } from '../members/getMember.js';
import { buildUpdate } from '../sync/syncedWrites.js';
import { downloadEvents } from './downloadEvents.js';
import { decryptConnection } from './encryptConnection.js';
import { describeSourceError } from './sourceErrors.js';
import { storeEvents } from './storeEvents.js';
import { claimSyncJob, getSourceReference } from './syncJobs.js';

const SYNC_INTERVALS_MS = { ics: 60 * MINUTE_MS, caldav: 15 * MINUTE_MS };

/** Stores `download`, a result of `downloadEvents`, and resolves to the changes to the job. */
async function storeDownload(context, sourceKey, job, download) {
  if (!download) return {};
  // Many feeds have no validator and a new DTSTAMP each time, so the hash is of their events.
  const eventsHash = computeKeyedHash(context, download.events);
  if (eventsHash !== job.eventsHash) await storeEvents(context, sourceKey, job, download.events);
  return { revision: download.revision, eventsHash };
}

async function syncConnection(context, sourceKey, { job, member, download }) {
  const connection = decryptConnection(context, sourceKey, job.encryptedConnection);
  const finishSync = (sourceChanges, jobChanges) =>
    job.commit((transaction, jobReference) => {
      const runAt = context.clock.now() + SYNC_INTERVALS_MS[connection.kind];
      const sourceReference = getSourceReference(context, sourceKey);
      transaction.update(jobReference, { ...jobChanges, runAt });
      transaction.update(sourceReference, buildUpdate(context, sourceChanges));
    });

  try {
    const request = { connection, member, knownRevision: job.revision };
    const currentDownload = download ?? (await downloadEvents(context, request));
    const jobChanges = await storeDownload(context, sourceKey, job, currentDownload);
    await finishSync({ lastSyncAt: toInstant(context.clock.now()), lastError: null }, jobChanges);
  } catch (error) {
    const lastError = describeSourceError(error);
    await finishSync({ lastError: lastError ?? { reason: 'unknown', values: {} } });
    if (!lastError) throw error;
  }
}

/**
 * Runs the job of a source if it is due. A failure of the calendar keeps the stored events and sets
 * `lastError`. `download` is a result of `downloadEvents` that the caller already has.
 */
export async function syncSource(context, sourceKey, download) {
  const job = await claimSyncJob(context, sourceKey);
  if (!job) return;

  if (!job.encryptedConnection) {
    await storeEvents(context, sourceKey, job, []);
    await job.commit((transaction, jobReference) => transaction.delete(jobReference));
    return;
  }

  const member = await getMember(context, sourceKey.uid);
  if (member?.status === 'active') {
    await syncConnection(context, sourceKey, { job, member, download });
    return;
  }
  // The job stays, because an admin can restore a revoked member.
  const runAt = context.clock.now() + DAY_MS;
  await job.commit((transaction, jobReference) => transaction.update(jobReference, { runAt }));
}
