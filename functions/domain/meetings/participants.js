import { deriveId } from '../deriveId.js';
import { foldText } from '../search/foldText.js';
import { inviteeSchema } from './collections.js';
import { listValidEntries } from './entries.js';

/** Not `localeCompare`, which is slow on Hermes: each row of a list sorts its meeting's people. */
const getSortKey = ({ name, email, id }) => `${foldText(name ?? email ?? '')}\n${id}`;

const compareParticipants = (first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1);

/** The key of a person in `invitees` and `attendees`. It is the same in every meeting. */
export const getParticipantId = ({ memberId, email }) => memberId ?? deriveId('attendee', email);

/** The people who have been invited. `memberId` is null for those outside the org. */
export const listAttendees = (meeting) =>
  Object.entries(meeting.attendees ?? {})
    .map(([id, attendee]) => ({ ...attendee, id }))
    .sort(compareParticipants);

/** The people who have not been invited yet, once per address. */
export function listInvitees(meeting) {
  const attendees = listAttendees(meeting);
  const knownKeys = new Set([
    meeting.organizerId,
    ...attendees.flatMap(({ id, email }) => [id, email]),
  ]);
  return listValidEntries(meeting.invitees, inviteeSchema)
    .sort(compareParticipants)
    .filter(({ id, email }) => !knownKeys.has(id) && !knownKeys.has(email) && knownKeys.add(email));
}

/**
 * Returns `{ id, memberId, name, email }` for the organizer, the attendees and the invitees.
 * `organizer` is `{ name, email }`, which the meeting itself holds once it is sent or closed.
 */
export function listParticipants(meeting, organizer = meeting.organizer) {
  return [
    { ...organizer, id: meeting.organizerId, memberId: meeting.organizerId },
    ...listAttendees(meeting),
    ...listInvitees(meeting),
  ];
}

export const findAttendee = (meeting, memberId) =>
  listAttendees(meeting).find((attendee) => attendee.memberId === memberId) ?? null;
