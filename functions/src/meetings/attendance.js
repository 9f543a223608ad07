import { listActionItems } from '../../domain/meetings/entries.js';
import { listReachableAttendees } from '../../domain/meetings/invitations.js';
import { listAttendees } from '../../domain/meetings/participants.js';
import { hasMeetingEnded, isImported } from '../../domain/meetings/status.js';
import { createCallableError } from '../callables/createCallableError.js';
import { writeTombstone } from '../sync/syncedWrites.js';
import { addKind, enqueueMeetingMail, getOrganizerRecipient } from './mail/enqueueMeetingMail.js';
import {
  assertOpen,
  assertPermitted,
  mapAttendees,
  runAsOrganizer,
  runAsParticipant,
  updateMeeting,
} from './meetingTransactions.js';

const findAttendeeById = (meeting, attendeeId) =>
  listAttendees(meeting).find(({ id }) => id === attendeeId);

/** A cancellation describes the meeting as its recipients last saw it, with the next SEQUENCE. */
const buildCancelledInvitation = (meeting) => ({
  ...meeting,
  ...meeting.sentDetails,
  sequence: meeting.sequence + 1,
});

export function enqueueCancellation(context, transaction, meeting) {
  const invitation = buildCancelledInvitation(meeting);
  const attendees = listReachableAttendees(meeting);
  const recipients = isImported(meeting)
    ? addKind(attendees, 'unshare')
    : addKind([...attendees, getOrganizerRecipient(meeting)], 'cancellation');
  enqueueMeetingMail(context, transaction, { meeting: invitation, recipients });
}

export const cancelMeeting = (context, request) =>
  runAsOrganizer(context, request, (transaction, meeting) => {
    if (meeting.status === 'cancelled') return;
    assertOpen(meeting);
    if (meeting.status === 'draft') throw createCallableError('meeting_changed');
    enqueueCancellation(context, transaction, meeting);
    updateMeeting(context, transaction, meeting, {
      status: 'cancelled',
      sequence: meeting.sequence + 1,
    });
  });

function unassignActionItems(meeting, assigneeId) {
  const unassignedEntries = listActionItems(meeting)
    .filter((item) => item.assigneeId === assigneeId)
    .map(({ id, ...item }) => [id, { ...item, assigneeId: null }]);
  return { ...meeting.actionItems, ...Object.fromEntries(unassignedEntries) };
}

/** Withdraws one invitation. The attendee is emailed a cancellation unless the meeting has ended. */
export const removeAttendee = (context, request) =>
  runAsOrganizer(context, request, (transaction, meeting) => {
    assertOpen(meeting);
    const attendee = findAttendeeById(meeting, request.data.attendeeId);
    if (!attendee) return;

    const omitAttendee = (entries) =>
      Object.fromEntries(Object.entries(entries).filter(([id]) => id !== attendee.id));
    const invitation = buildCancelledInvitation(meeting);
    updateMeeting(context, transaction, meeting, {
      attendees: omitAttendee(meeting.attendees),
      invitees: omitAttendee(meeting.invitees),
      attendeeIds: meeting.attendeeIds.filter((uid) => uid !== attendee.memberId),
      actionItems: unassignActionItems(meeting, attendee.id),
      sequence: invitation.sequence,
    });
    if (!attendee.email) return;
    if (attendee.memberId) {
      const documentKey = {
        uid: attendee.memberId,
        collection: 'meetings',
        documentId: meeting.id,
      };
      writeTombstone(context, transaction, documentKey);
    }
    if (isImported(meeting) || hasMeetingEnded(meeting, context.clock.now())) return;
    enqueueMeetingMail(context, transaction, {
      meeting: invitation,
      recipients: addKind([attendee], 'cancellation'),
      icsAttendees: [attendee],
    });
  });

/** A member answers for themselves. The organizer records the answers of people outside the org. */
export const recordResponse = (context, request) =>
  runAsParticipant(context, request, (transaction, meeting) => {
    const { attendeeId, response } = request.data;
    const attendee = findAttendeeById(meeting, attendeeId);
    assertPermitted(attendee && (attendee.memberId ?? meeting.organizerId) === request.member.id);
    assertOpen(meeting);
    const attendees = mapAttendees(meeting, (_, id) => id === attendeeId && { response });
    updateMeeting(context, transaction, meeting, { attendees });
  });
