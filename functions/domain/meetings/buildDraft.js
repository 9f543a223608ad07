import { getParticipantId } from './participants.js';
import { getOwnIcsUid } from './status.js';

/** Returns the `invitees` map of `people`, each `{ email, name, memberId }`. */
export const buildInvitees = (people) =>
  Object.fromEntries(
    people.map(({ email, name = null, memberId = null }) => [
      getParticipantId({ memberId, email }),
      { email, name, memberId },
    ]),
  );

/** Returns the fields of a private draft that the member `profile` organizes. */
export const buildDraft = (meetingId, profile, { icsUid, ...fields }) => ({
  ...fields,
  orgId: profile.orgId,
  organizerId: profile.id,
  attendeeIds: [profile.id],
  status: 'draft',
  icsUid: icsUid ?? getOwnIcsUid(meetingId),
});
