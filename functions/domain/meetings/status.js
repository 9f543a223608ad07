import { getStartOfDay, isDateOnly, toInstant } from '../dates.js';
import { listAttendees } from './participants.js';

/** Whether the organizer can still edit the meeting. */
export const isMeetingOpen = ({ status }) => ['draft', 'invited', 'held'].includes(status);

export const areMinutesClosed = ({ status }) => ['minutes_closed', 'signed'].includes(status);

export const getOwnIcsUid = (meetingId) => `${meetingId}@pauta`;

/** Whether the invitation belongs to another calendar system, under whose UID Pauta sends nothing. */
export const isImported = (meeting) => meeting.icsUid !== getOwnIcsUid(meeting.id);

export function hasMeetingEnded({ endAt, timeZone }, now) {
  return (isDateOnly(endAt) ? getStartOfDay(endAt, timeZone) : endAt) <= toInstant(now);
}

/** The status of an open meeting whose invitations have been sent. */
export const getSentStatus = (meeting, now) => (hasMeetingEnded(meeting, now) ? 'held' : 'invited');

/** The attendees who were asked to sign, less those who have since left the org without signing. */
export const listSigners = (meeting) =>
  listAttendees(meeting).filter(({ signStatus }) => !['none', 'waived'].includes(signStatus));

/** The status of closed minutes. With no signer they stay `minutes_closed`. */
export function getClosedStatus(meeting) {
  const signers = listSigners(meeting);
  const isSigned = signers.length > 0 && signers.every(({ signStatus }) => signStatus === 'signed');
  return isSigned ? 'signed' : 'minutes_closed';
}

/** `status` as a screen shows it: `held` as soon as the end passes, and `final` with no signer. */
export function getDisplayStatus(meeting, now) {
  if (['invited', 'held'].includes(meeting.status)) return getSentStatus(meeting, now);
  const isFinal = meeting.status === 'minutes_closed' && listSigners(meeting).length === 0;
  return isFinal ? 'final' : meeting.status;
}

/** An attendee who declined can still change their mind. */
export const canSign = (attendee) => ['requested', 'declined'].includes(attendee?.signStatus);
