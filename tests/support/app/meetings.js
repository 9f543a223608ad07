import { randomUUID } from 'node:crypto';
import { buildDraft, buildInvitees } from '../../../functions/domain/meetings/buildDraft';
import { server } from './launchApp';

/** Creates one member of a new org for each of `displayNames`. */
export function createColleagues(displayNames) {
  const org = { id: randomUUID(), name: 'Example Studio' };
  return Promise.all(displayNames.map((displayName) => server.createMember({ org, displayName })));
}

/** Stores a draft that is always upcoming, with the members `people` still to invite. */
export function addDraft(organizer, { people = [], ...fields } = {}) {
  const meetingId = randomUUID();
  const toPerson = ({ uid, email, displayName }) => ({ memberId: uid, email, name: displayName });
  const draft = buildDraft(
    meetingId,
    { id: organizer.uid, orgId: organizer.org.id },
    {
      title: 'Supplier review',
      startAt: '2099-01-14T09:00:00.000Z',
      endAt: '2099-01-14T09:45:00.000Z',
      timeZone: 'Europe/Madrid',
      invitees: buildInvitees(people.map(toPerson)),
      ...fields,
    },
  );
  return server.addDocument(organizer, 'meetings', draft, meetingId);
}

export const listOrganizedMeetings = async ({ uid }) =>
  (await server.listDocuments('meetings')).filter(({ organizerId }) => organizerId === uid);

export async function openMeeting(app, title = 'Supplier review') {
  await app.openTab('Meetings');
  await app.pressText(title);
}

export async function sendInvitations(app) {
  await app.pressText('Send invitations');
  await app.pressText('Send');
  await app.findByLabelText('Status: Invited');
}

export async function closeMinutes(app) {
  await app.openTab('Minutes');
  await app.pressText('Close minutes');
  await app.pressText('Close and lock');
  await app.findByText('Export PDF');
}
