import { CALLABLES } from '../../functions/src/features.js';
import { copyDisplayName, getDirectory } from '../../functions/src/members/directory.js';
import { ACCESS_REQUEST, setUpOrg } from '../support/access.js';
import { createTestMeeting } from '../support/meetings.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
const fixture = setUpOrg(server);

const updateMember = ({ uid }, changes, caller = fixture.admin) =>
  server.callFunction('updateMember', { uid, changes }, caller);

async function listActiveMembers() {
  const { docs } = await getDirectory(server.context, 'studio')
    .where('status', '==', 'active')
    .get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

const listActiveAdmins = async () =>
  (await listActiveMembers()).filter(({ role }) => role === 'admin');

describe.each(Object.keys(CALLABLES).filter((name) => CALLABLES[name].access === 'admin'))(
  '%s',
  (name) => {
    let member;
    let input;

    async function readOrgState() {
      const collectionPaths = ['users', 'invitations', 'accessRequests'];
      const documents = await Promise.all(collectionPaths.map(fixture.listDocuments));
      return documents.flat().filter(({ orgId }) => orgId === 'studio');
    }

    beforeEach(async () => {
      member = await fixture.addMember();
      await fixture.inviteAddresses(['petr@example.org']);
      await server.callFunction('requestAccess', ACCESS_REQUEST);
      const [{ id: invitationId }] = await fixture.listDocuments('invitations');
      const [{ id: requestId }] = await fixture.listDocuments('accessRequests');
      server.advanceClock(1000);
      input = {
        decideAccessRequest: { requestId, status: 'approved' },
        inviteMembers: { emails: [ACCESS_REQUEST.email], locale: 'en', orgId: 'studio' },
        resendInvitation: { invitationId },
        withdrawInvitation: { invitationId },
        updateMember: { uid: member.uid, changes: { role: 'admin' } },
      }[name];
    });

    test('changes the org for its admin', async () => {
      const initialState = await readOrgState();
      await fixture.callAsAdmin(name, input);

      expect(await readOrgState()).not.toEqual(initialState);
    });

    test('refuses a member who is not an admin', async () => {
      await expect(server.callFunction(name, input, member)).rejects.toMatchObject(
        buildRejection('permission_denied'),
      );
    });

    test('changes nothing in the org for the admin of another', async () => {
      const otherAdmin = await createMember(server.context, { role: 'admin' });
      const initialState = await readOrgState();
      await Promise.allSettled([server.callFunction(name, input, otherAdmin)]);

      expect(await readOrgState()).toEqual(initialState);
    });
  },
);

test.each([{ role: 'member' }, { status: 'revoked' }])(
  'the last admin cannot be given %j, even with a revoked admin in the org',
  async (changes) => {
    await updateMember(await fixture.addMember({ role: 'admin' }), { status: 'revoked' });

    await expect(updateMember(fixture.admin, changes)).rejects.toMatchObject(
      buildRejection('last_admin'),
    );
  },
);

test('two admins who demote each other at once leave one admin', async () => {
  const secondAdmin = await fixture.addMember({ role: 'admin' });

  await Promise.allSettled([
    updateMember(secondAdmin, { role: 'member' }),
    updateMember(fixture.admin, { role: 'member' }, secondAdmin),
  ]);

  expect(await listActiveAdmins()).toHaveLength(1);
});

test('an admin can step down after naming another', async () => {
  const member = await fixture.addMember();
  await updateMember(member, { role: 'admin' });
  await updateMember(fixture.admin, { role: 'member' });

  expect(await listActiveAdmins()).toMatchObject([{ id: member.uid }]);
});

test.each([{ status: 'deleted' }, { orgId: 'other' }, { role: 'admin', email: 'a@example.com' }])(
  'an admin cannot write %j',
  async (changes) => {
    await expect(updateMember(await fixture.addMember(), changes)).rejects.toMatchObject(
      buildRejection('invalid_input'),
    );
  },
);

test('a revoked member is refused at once and leaves the active directory', async () => {
  const member = await fixture.addMember();
  await updateMember(member, { status: 'revoked' });

  await expect(server.callFunction('getServerTime', null, member)).rejects.toMatchObject(
    buildRejection('permission_denied'),
  );
  expect(await listActiveMembers()).toHaveLength(1);
});

test.each([
  [['revoked'], 'waived'],
  [['revoked', 'active'], 'requested'],
])('after the statuses %j, the signature of closed minutes is %s', async (statuses, signStatus) => {
  const member = await fixture.addMember();
  const meeting = await createTestMeeting(server, {
    organizer: fixture.admin,
    people: [member],
    minutesMd: 'We chose the supplier.',
  });
  await meeting.send();
  await meeting.close();

  for (const status of statuses) await updateMember(member, { status });
  await server.runJob('runDueAccountJobs');

  expect((await meeting.read()).attendees[member.uid].signStatus).toBe(signStatus);
});

test('a restored member is told once and can sign in', async () => {
  const member = await fixture.addMember({ locale: 'es' });
  for (const status of ['revoked', 'active', 'active']) await updateMember(member, { status });

  expect(await fixture.deliverMail()).toMatchObject([
    { to: member.email, subject: 'Vuelves a tener acceso a Pauta' },
  ]);
  expect(await fixture.signInByCode(member.email)).toBe(member.uid);
});

test('the directory takes the current display name', async () => {
  await server.context.db.doc(`users/${fixture.admin.uid}`).update({ displayName: 'Núria' });
  await copyDisplayName(server.context, fixture.admin.uid);

  expect(await listActiveAdmins()).toMatchObject([{ displayName: 'Núria' }]);
});
