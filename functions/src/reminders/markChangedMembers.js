import { MINUTE_MS } from '../../domain/durations.js';
import { forEachConcurrently } from '../jobs/forEachConcurrently.js';
import { forEachDocument } from '../jobs/forEachDocument.js';

/** Writes can commit out of `syncedAt` order, so consecutive scans overlap. */
const SCAN_OVERLAP_MS = MINUTE_MS;

const OWNED_COLLECTIONS = ['events', 'tasks', 'projects', 'calendarSources'];

async function listChangedMemberIds({ db }, since) {
  const memberIds = new Set();
  const collectMemberIds = (query, getMemberIds) =>
    forEachDocument(
      query.where('syncedAt', '>', since).select('syncedAt', 'attendeeIds'),
      (snapshot) => getMemberIds(snapshot).forEach((uid) => memberIds.add(uid)),
    );
  await Promise.all([
    collectMemberIds(db.collection('users'), ({ id }) => [id]),
    collectMemberIds(db.collection('meetings'), (meeting) => meeting.get('attendeeIds')),
    ...OWNED_COLLECTIONS.map((collection) =>
      collectMemberIds(db.collectionGroup(collection), ({ ref }) => [ref.parent.parent.id]),
    ),
  ]);
  return memberIds;
}

function advanceJob({ db }, uid, runAt) {
  const reference = db.doc(`reminderJobs/${uid}`);
  return db.runTransaction(async (transaction) => {
    const job = (await transaction.get(reference)).data();
    // `changeCount` gives the job a new update time, even if `runAt` stays the same.
    transaction.set(reference, {
      runAt: Math.min(runAt, job?.runAt ?? Infinity),
      changeCount: (job?.changeCount ?? 0) + 1,
    });
  });
}

/**
 * Makes the reminder job of each member due if their items changed since the previous scan. One
 * scan a minute takes the place of a trigger on every task, event, meeting and profile write.
 * A deletion needs no scan, because a job reads the current items when it runs.
 */
export async function markChangedMembers(context) {
  const scannedAt = context.clock.now();
  const cursor = await context.db.doc('jobCursors/reminders').get();
  const previousScan = cursor.data() ?? { since: new Date(0), scannedAt };
  const memberIds = await listChangedMemberIds(context, previousScan.since);
  await forEachConcurrently(memberIds, (uid) => advanceJob(context, uid, previousScan.scannedAt));
  await cursor.ref.set({
    since: new Date(cursor.readTime.toMillis() - SCAN_OVERLAP_MS),
    scannedAt,
  });
}
