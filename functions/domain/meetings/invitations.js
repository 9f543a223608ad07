import isEqual from 'fast-deep-equal';
import { deriveId } from '../deriveId.js';
import { listAttendees, listInvitees } from './participants.js';
import { isImported, isMeetingOpen } from './status.js';

export const RESPONSES = ['accepted', 'tentative', 'declined'];

/** What an invitation tells its recipients. The server keeps the last one as `sentDetails`. */
export const getInvitationDetails = ({ title, startAt, endAt, location, agendaMd }) => ({
  title,
  startAt,
  endAt,
  location,
  agendaDigest: deriveId('agenda', agendaMd),
});

export const hasUnsentChanges = (meeting) =>
  Boolean(meeting.sentDetails) &&
  !isImported(meeting) &&
  !isEqual(getInvitationDetails(meeting), meeting.sentDetails);

/** A deleted member stays in `attendees`, with no address. */
export const listReachableAttendees = (meeting) =>
  listAttendees(meeting).filter(({ email }) => email);

/** The people that Send would email. An imported meeting is shared with colleagues only. */
export function listRecipients(meeting) {
  if (!isMeetingOpen(meeting)) return [];
  if (isImported(meeting)) return listInvitees(meeting).filter(({ memberId }) => memberId);
  return [
    ...(hasUnsentChanges(meeting) ? listReachableAttendees(meeting) : []),
    ...listInvitees(meeting),
  ];
}
