import { MEETING_COLLECTIONS } from '../../domain/meetings/collections.js';
import { areMinutesClosed, isMeetingOpen } from '../../domain/meetings/status.js';
import { createCallableError } from '../callables/createCallableError.js';
import { buildUpdate } from '../sync/syncedWrites.js';

export const getMeetingReference = ({ db }, meetingId) => db.doc(`meetings/${meetingId}`);

export const getSignatureReference = (context, meetingId, uid) =>
  getMeetingReference(context, meetingId).collection('signatures').doc(uid);

export const toMeeting = (snapshot) =>
  snapshot.exists
    ? { ...MEETING_COLLECTIONS.meetings.defaults, ...snapshot.data(), id: snapshot.id }
    : null;

export function updateMeeting(context, transaction, meeting, changes) {
  transaction.update(getMeetingReference(context, meeting.id), buildUpdate(context, changes));
}

/** Returns the `attendees` of `meeting` after `getChanges(attendee, id)` is applied to each. */
export const mapAttendees = (meeting, getChanges) =>
  Object.fromEntries(
    Object.entries(meeting.attendees ?? {}).map(([id, attendee]) => [
      id,
      { ...attendee, ...getChanges(attendee, id) },
    ]),
  );

/** The `organizer` field. Mail to people outside the org uses its `locale`. */
export const describeOrganizer = ({ displayName = null, email, locale }) => ({
  name: displayName,
  email,
  locale,
});

/** A meeting that `member` cannot see is reported as one that does not exist. */
export function assertVisible(meeting, member) {
  const isVisible = meeting?.orgId === member.orgId && meeting.attendeeIds.includes(member.id);
  if (!isVisible || meeting.trashedAt)
    throw createCallableError('meeting_not_found', { status: 'not-found' });
}

export function assertPermitted(isPermitted) {
  if (!isPermitted) throw createCallableError('permission_denied', { status: 'permission-denied' });
}

export function assertOpen(meeting) {
  if (isMeetingOpen(meeting)) return;
  throw createCallableError(areMinutesClosed(meeting) ? 'minutes_closed' : 'meeting_cancelled');
}

/** Runs `change(transaction, meeting)` on the meeting of a callable's `request`. */
export async function runAsParticipant(context, { data, member }, change) {
  await context.db.runTransaction(async (transaction) => {
    const meeting = toMeeting(await transaction.get(getMeetingReference(context, data.meetingId)));
    assertVisible(meeting, member);
    await change(transaction, meeting);
  });
  return {};
}

export const runAsOrganizer = (context, request, change) =>
  runAsParticipant(context, request, (transaction, meeting) => {
    assertPermitted(meeting.organizerId === request.member.id);
    return change(transaction, meeting);
  });
