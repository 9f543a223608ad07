/** What happens to meetings when a member leaves. Both functions reject on failure and can be rerun. */
import { findAttendee } from '../../domain/meetings/participants.js';
import {
  areMinutesClosed,
  canSign,
  getClosedStatus,
  getDisplayStatus,
} from '../../domain/meetings/status.js';
import { forEachConcurrently } from '../jobs/forEachConcurrently.js';
import { writeTombstone } from '../sync/syncedWrites.js';
import { enqueueCancellation } from './attendance.js';
import {
  getMeetingReference,
  getSignatureReference,
  mapAttendees,
  toMeeting,
  updateMeeting,
} from './meetingTransactions.js';

/** Each client shows `isDeleted` as "Deleted user" in its own language. */
const DELETED_PERSON = { name: null, email: null, isDeleted: true };

async function changeMeetings({ db }, query, change) {
  const { docs } = await query.select().get();
  await forEachConcurrently(docs, ({ ref }) =>
    db.runTransaction(async (transaction) => {
      const meeting = toMeeting(await transaction.get(ref));
      if (meeting) change(transaction, meeting);
    }),
  );
}

const queryMeetings = ({ db }, uid) =>
  db.collection('meetings').where('attendeeIds', 'array-contains', uid);

/** Returns the changes that waive the signature of `uid`, and apply `otherChanges` to their entry. */
function buildWaiver(meeting, uid, otherChanges) {
  const attendees = mapAttendees(
    meeting,
    (attendee) =>
      attendee.memberId === uid && {
        ...(canSign(attendee) && { signStatus: 'waived' }),
        ...otherChanges,
      },
  );
  const status = areMinutesClosed(meeting) ? getClosedStatus({ attendees }) : meeting.status;
  return { attendees, status };
}

/** Stops closed minutes from waiting for `uid`. Call it after their status is no longer `active`. */
export function waiveSignatures(context, uid) {
  const closedMeetings = queryMeetings(context, uid).where('status', '==', 'minutes_closed');
  return changeMeetings(context, closedMeetings, (transaction, meeting) => {
    if (canSign(findAttendee(meeting, uid)))
      updateMeeting(context, transaction, meeting, buildWaiver(meeting, uid));
  });
}

function deleteMeeting(context, transaction, meeting, readerIds) {
  if (getDisplayStatus(meeting, context.clock.now()) === 'invited')
    enqueueCancellation(context, transaction, meeting);
  for (const { memberId } of Object.values(meeting.attendees ?? {})) {
    if (memberId) transaction.delete(getSignatureReference(context, meeting.id, memberId));
  }
  transaction.delete(getMeetingReference(context, meeting.id));
  for (const uid of readerIds)
    writeTombstone(context, transaction, { uid, collection: 'meetings', documentId: meeting.id });
}

function buildAnonymization(context, transaction, meeting, uid) {
  if (meeting.organizerId === uid) return { organizer: DELETED_PERSON };
  if (findAttendee(meeting, uid)?.signStatus === 'signed') {
    transaction.update(getSignatureReference(context, meeting.id, uid), {
      signerName: 'Deleted user',
    });
  }
  return buildWaiver(meeting, uid, { ...DELETED_PERSON, declineReason: null });
}

/**
 * For a deleted account: cancels the future meetings of `uid`, and deletes their meetings except
 * closed minutes that another member can read. The meetings that stay lose their name and address.
 */
export function removeMemberFromMeetings(context, uid) {
  return changeMeetings(context, queryMeetings(context, uid), (transaction, meeting) => {
    const attendeeIds = meeting.attendeeIds.filter((readerId) => readerId !== uid);
    const isOwnOpenMeeting = meeting.organizerId === uid && !areMinutesClosed(meeting);
    if (isOwnOpenMeeting || attendeeIds.length === 0) {
      deleteMeeting(context, transaction, meeting, attendeeIds);
      return;
    }
    const changes = buildAnonymization(context, transaction, meeting, uid);
    updateMeeting(context, transaction, meeting, { ...changes, attendeeIds });
  });
}
