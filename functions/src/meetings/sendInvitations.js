import isEqual from 'fast-deep-equal';
import { DAY_MS } from '../../domain/durations.js';
import { MAX_ATTENDEE_COUNT } from '../../domain/meetings/collections.js';
import { getInvitationDetails, listRecipients } from '../../domain/meetings/invitations.js';
import { getSentStatus, isImported } from '../../domain/meetings/status.js';
import { createCallableError } from '../callables/createCallableError.js';
import { enforceRateLimit } from '../callables/enforceRateLimit.js';
import { findColleagues } from './findColleagues.js';
import { addKind, enqueueMeetingMail, getOrganizerRecipient } from './mail/enqueueMeetingMail.js';
import {
  assertOpen,
  describeOrganizer,
  mapAttendees,
  runAsOrganizer,
  updateMeeting,
} from './meetingTransactions.js';

const MAX_DAILY_RECIPIENT_COUNT = 500;

/** Returns `[id, attendee]` for each invitee. Only the address decides who is a member. */
async function resolveInvitees(context, meeting, organizer, invitees) {
  const emails = invitees.map(({ email }) => email);
  const colleagues = await findColleagues(context, meeting.orgId, emails);
  return invitees
    .filter(({ email }) => email !== organizer.email)
    .filter(({ email }) => colleagues.has(email) || !isImported(meeting))
    .map(({ id, email, name }) => [
      id,
      {
        email,
        name: colleagues.get(email)?.displayName ?? name,
        memberId: colleagues.get(email)?.id ?? null,
        response: 'pending',
        signStatus: 'none',
      },
    ]);
}

/** An answer is about a time, so moving the meeting asks everyone again. */
function getKeptAttendees(meeting) {
  const { sentDetails = meeting } = meeting;
  const isMoved = sentDetails.startAt !== meeting.startAt || sentDetails.endAt !== meeting.endAt;
  return mapAttendees(meeting, () => isMoved && { response: 'pending' });
}

function buildSentFields(context, meeting, { organizer, newAttendees, invitees }) {
  const attendees = { ...getKeptAttendees(meeting), ...Object.fromEntries(newAttendees) };
  if (Object.keys(attendees).length > MAX_ATTENDEE_COUNT)
    throw createCallableError('too_many_attendees', { values: { count: MAX_ATTENDEE_COUNT } });
  const memberIds = newAttendees.map(([, { memberId }]) => memberId).filter(Boolean);
  // An invitee who is no colleague stays on an imported meeting, as someone outside the org.
  const outsiders = invitees
    .filter(({ id, email }) => !attendees[id] && email !== organizer.email)
    .map(({ id, email, name }) => [id, { email, name, memberId: null }]);
  const otherInvitees = Object.entries(meeting.invitees).filter(
    ([inviteeId]) => !invitees.some(({ id }) => id === inviteeId),
  );
  return {
    organizer: describeOrganizer(organizer),
    attendees,
    attendeeIds: [...new Set([...meeting.attendeeIds, ...memberIds])],
    invitees: Object.fromEntries([...otherInvitees, ...outsiders]),
    sequence: (meeting.sequence ?? -1) + 1,
    sentDetails: getInvitationDetails(meeting),
    status: getSentStatus(meeting, context.clock.now()),
  };
}

function listMailRecipients(sentMeeting, newAttendees, updatedAttendees) {
  const newRecipients = newAttendees.map(([, attendee]) => attendee);
  if (isImported(sentMeeting)) return addKind(newRecipients, 'share');
  const copyKind = sentMeeting.sequence === 0 ? 'invitation' : 'update';
  return [
    ...addKind(newRecipients, 'invitation'),
    ...addKind(updatedAttendees, 'update'),
    ...addKind([getOrganizerRecipient(sentMeeting)], copyKind),
  ];
}

/** Emails exactly `recipientIds`, and gives the members among them access. A repeat sends nothing. */
export async function sendInvitations(context, request) {
  const { data, member: organizer } = request;
  await enforceRateLimit(context, {
    keyParts: ['invitationRecipients', organizer.id],
    maxCount: MAX_DAILY_RECIPIENT_COUNT,
    windowMs: DAY_MS,
    cost: data.recipientIds.length,
  });

  return runAsOrganizer(context, request, async (transaction, meeting) => {
    assertOpen(meeting);
    const recipients = listRecipients(meeting);
    if (recipients.length === 0) return;
    if (!isEqual(recipients.map(({ id }) => id).sort(), [...data.recipientIds].sort()))
      throw createCallableError('meeting_changed');

    const isAttendee = ({ id }) => Object.hasOwn(meeting.attendees ?? {}, id);
    const invitees = recipients.filter((recipient) => !isAttendee(recipient));
    const newAttendees = await resolveInvitees(context, meeting, organizer, invitees);
    const changes = buildSentFields(context, meeting, { organizer, newAttendees, invitees });
    const sentMeeting = { ...meeting, ...changes };
    updateMeeting(context, transaction, meeting, changes);
    enqueueMeetingMail(context, transaction, {
      meeting: sentMeeting,
      recipients: listMailRecipients(sentMeeting, newAttendees, recipients.filter(isAttendee)),
    });
  });
}
