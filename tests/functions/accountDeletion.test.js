import indexes from '../../firestore.indexes.json';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/durations.js';
import { indexItem } from '../../functions/src/assistant/indexing/indexItem.js';
import { computeMinutesHash } from '../../functions/src/meetings/computeMinutesHash.js';
import { getMember } from '../../functions/src/members/getMember.js';
import { runOperatorCommand } from '../../functions/src/operator/runOperatorCommand.js';
import { ACCESS_REQUEST, setUpOrg } from '../support/access.js';
import { addDocument, fillAccount, SAMPLE_DOCUMENTS } from '../support/dataRights.js';
import { PORTS } from '../support/emulators.js';
import { buildActionItem, createTestMeeting, requestSigningCode } from '../support/meetings.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

jest.mock('archiver', () =>
  require('../support/documents/requireNatively.js').requireNatively('archiver'),
);

const server = setUpServer();
const fixture = setUpOrg(server);

let member;
beforeEach(async () => {
  member = await fixture.addMember({ displayName: 'Łukasz Dvořák' });
});

const deleteAccount = (caller = member) =>
  server.callFunction('deleteAccount', { isConfirmed: true }, caller);

async function runJobsAfter(durationMs) {
  server.advanceClock(durationMs);
  await server.runJob('runDueAccountJobs');
  await fixture.deliverMail();
}

async function runBothPasses() {
  await runJobsAfter(0);
  await runJobsAfter(2 * HOUR_MS);
}

/** Resolves to the documents under `parent`, less those that a TTL policy would have removed. */
async function readDocuments(parent = server.context.db) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    const hasTtl = indexes.fieldOverrides.some(
      ({ collectionGroup, ttl }) => ttl && collectionGroup === collection.id,
    );
    for (const reference of await collection.listDocuments()) {
      const data = (await reference.get()).data();
      const isExpired = hasTtl && data?.expiresAt.toMillis() <= server.context.clock.now();
      if (data && !isExpired) documents.push({ path: reference.path, data });
      documents.push(...(await readDocuments(reference)));
    }
  }
  return documents;
}

/** Resolves to the paths in Firestore, Auth and storage whose path or content holds `text`. */
async function findTraces(text) {
  const { users } = await server.context.auth.listUsers();
  const listing = await (await fetch(`http://127.0.0.1:${PORTS.media}/?prefix=users/`)).text();
  const records = [
    ...(await readDocuments()),
    ...users.map((user) => ({ path: `auth/${user.uid}`, data: user })),
    ...listing.split(/<\/?Key>/).map((key) => ({ path: `storage/${key}` })),
  ];
  return records.filter((record) => JSON.stringify(record).includes(text)).map(({ path }) => path);
}

async function createSignedMeeting(organizer, signer) {
  const meeting = await createTestMeeting(server, {
    organizer,
    people: [signer],
    minutesMd: 'We chose the supplier.',
    actionItems: { first: buildActionItem({ assigneeId: member.uid }) },
  });
  await meeting.send();
  const minutesHash = await meeting.close();
  const code = await requestSigningCode(server, meeting, signer, minutesHash);
  await meeting.call('signMinutes', { minutesHash, code }, signer);
  return meeting;
}

test('a full account leaves only its ID, and only in meetings that colleagues keep', async () => {
  const { context } = server;
  const { admin } = fixture;
  await fillAccount(context, member);
  const keptMeetings = [
    await createSignedMeeting(member, admin),
    await createSignedMeeting(admin, member),
    await createTestMeeting(server, { organizer: admin, people: [member] }),
  ];
  await keptMeetings[2].send();
  await (await createTestMeeting(server, { organizer: member, people: [admin] })).send();
  await createTestMeeting(server, { organizer: member });
  await createTestMeeting(server, { organizer: admin, people: [member] });
  await createTestMeeting(server, { organizer: admin, people: [{ email: member.email }] });
  const indexedItems = [
    [member, { collection: 'tasks', id: 'tasks' }],
    ...keptMeetings.map(({ id }) => [admin, { collection: 'meetings', id }]),
  ];
  const indexAllItems = async (items) => {
    for (const [{ uid }, item] of items)
      await indexItem(context, await getMember(context, uid), item);
  };
  await indexAllItems(indexedItems);
  await server.runJob('sendEmailReminders');
  await server.callFunction('requestAccess', { ...ACCESS_REQUEST, email: member.email });
  const otherAdmin = await createMember(context, { role: 'admin' });
  await server.callFunction('inviteMembers', { emails: [member.email], locale: 'en' }, otherAdmin);
  await server.callFunction('exportAccount', null, member);
  await runJobsAfter(0);
  await server.callFunction('requestCode', { email: member.email });
  expect(await findTraces(member.uid)).toEqual(
    expect.arrayContaining([
      `auth/${member.uid}`,
      `reminderJobs/${member.uid}`,
      expect.stringMatching(/\/contentChunks\//),
      expect.stringMatching(/^storage\/.*\.zip$/),
      expect.stringMatching(/^storage\/.*\.m4a$/),
    ]),
  );

  await deleteAccount();
  await runBothPasses();
  // The `indexMeeting` trigger does this in a deployment.
  await indexAllItems(indexedItems.slice(1));
  server.advanceClock(3 * DAY_MS);

  const keptPaths = keptMeetings.map(({ id }) => `meetings/${id}`);
  expect(await findTraces(member.email)).toEqual([]);
  expect(await findTraces('Dvořák')).toEqual([]);
  expect((await findTraces(member.uid)).sort()).toEqual(
    [...keptPaths, `${keptPaths[1]}/signatures/${member.uid}`].sort(),
  );
});

test('the data of a colleague is untouched', async () => {
  await Promise.all([member, fixture.admin].map((owner) => fillAccount(server.context, owner)));
  const colleagueTraces = await findTraces(fixture.admin.uid);

  await deleteAccount();
  await runBothPasses();

  expect(await findTraces(fixture.admin.uid)).toEqual(colleagueTraces);
});

test('a signature stays under “Deleted user”, and its hash still verifies', async () => {
  const meeting = await createSignedMeeting(fixture.admin, member);

  await deleteAccount();
  await runBothPasses();

  expect(await meeting.listSignatures()).toMatchObject([
    { signerName: 'Deleted user', minutesHash: computeMinutesHash(await meeting.read()) },
  ]);
});

test('the attendees of a future meeting are sent its cancellation', async () => {
  await (await createTestMeeting(server, { organizer: member, people: [fixture.admin] })).send();
  await fixture.deliverMail();

  await deleteAccount();
  await runJobsAfter(0);

  const cancellations = server.sentMail.filter(({ icalEvent }) => icalEvent?.method === 'CANCEL');
  expect(cancellations).toMatchObject([{ to: fixture.admin.email }]);
});

test('before any job runs, callables, codes and the password are refused', async () => {
  await deleteAccount();

  await expect(server.callFunction('getServerTime', null, member)).rejects.toMatchObject(
    buildRejection('permission_denied'),
  );
  expect(await fixture.signInByCode(member.email)).toBeNull();
  expect((await server.context.auth.getUsers([{ email: member.email }])).users).toEqual([]);
});

test('an interrupted erasure resumes', async () => {
  await fillAccount(server.context, member);
  jest.spyOn(server.context.objectStorage, 'removePrefix').mockRejectedValueOnce(new Error('Down'));
  await deleteAccount();
  await runJobsAfter(0);

  await runJobsAfter(5 * MINUTE_MS);
  await runJobsAfter(2 * HOUR_MS);

  expect(await findTraces(member.uid)).toEqual([]);
});

test('a write that lands after the first pass is erased too', async () => {
  await deleteAccount();
  await runJobsAfter(0);
  await addDocument(server.context, member, 'voiceNotes', 'late', SAMPLE_DOCUMENTS.voiceNotes);

  await runJobsAfter(2 * HOUR_MS);

  expect(await findTraces(member.uid)).toEqual([]);
});

test('an export that was waiting is never mailed', async () => {
  await server.callFunction('exportAccount', null, member);
  await deleteAccount();
  await runBothPasses();

  expect(server.sentMail).toMatchObject([{ subject: 'Your Pauta account has been deleted' }]);
});

test('the address can be invited again at once, and its new account survives the erasure', async () => {
  await deleteAccount();
  await fixture.inviteAddresses([member.email]);
  const uid = await fixture.signInByCode(member.email);

  await runBothPasses();

  expect(uid).not.toBe(member.uid);
  expect(await fixture.signInByCode(member.email)).toBe(uid);
});

test('the last admin is refused while another member is active', async () => {
  await expect(deleteAccount(fixture.admin)).rejects.toMatchObject(buildRejection('last_admin'));
});

test('the last member can leave, which withdraws the invitations of the org', async () => {
  await fixture.inviteAddresses(['ines@example.com']);
  await deleteAccount();

  await deleteAccount(fixture.admin);

  expect(await fixture.listDocuments('invitations')).toEqual([]);
});

test('delete-account erases a revoked member', async () => {
  await fillAccount(server.context, member);
  await fixture.callAsAdmin('updateMember', { uid: member.uid, changes: { status: 'revoked' } });

  const commandArguments = ['delete-account', '--project', 'demo', '--email', member.email];
  await runOperatorCommand(commandArguments, () => server.context);
  await runBothPasses();

  expect(await findTraces(member.uid)).toEqual([]);
});
