import { DAY_MS } from '../../functions/domain/durations.js';
import { ACCESS_REQUEST, setUpOrg } from '../support/access.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
const fixture = setUpOrg(server);

const requestAccess = (overrides, caller) =>
  server.callFunction('requestAccess', { ...ACCESS_REQUEST, ...overrides }, caller);

const listPendingRequests = async () =>
  (await fixture.listDocuments('accessRequests')).filter(({ status }) => status === 'pending');

async function decideRequest(status) {
  const [{ id }] = await fixture.listDocuments('accessRequests');
  return fixture.callAsAdmin('decideAccessRequest', { requestId: id, status });
}

test.each([
  ['petr@legal.example', 'legal'],
  ['petr@unclaimed.example', 'studio'],
])('a request from %s goes to the org %s', async (email, orgId) => {
  const org = { id: 'legal', name: 'Legal', domains: ['legal.example'] };
  await createMember(server.context, { org, role: 'admin' });

  await requestAccess({ email });

  expect(await listPendingRequests()).toMatchObject([{ email, orgId }]);
});

test('only the active admins of that org are mailed, each in their language', async () => {
  const spanishAdmin = await fixture.addMember({ role: 'admin', locale: 'es' });
  const revokedAdmin = await fixture.addMember({ role: 'admin' });
  await fixture.callAsAdmin('updateMember', {
    uid: revokedAdmin.uid,
    changes: { status: 'revoked' },
  });
  await fixture.addMember();
  await createMember(server.context, { role: 'admin' });

  await requestAccess();

  const sentMail = await fixture.deliverMail();
  expect(Object.fromEntries(sentMail.map(({ to, subject }) => [to, subject]))).toEqual({
    [fixture.admin.email]: 'Inés Soto is asking to join Example Studio',
    [spanishAdmin.email]: 'Inés Soto solicita acceso a Example Studio',
  });
});

test('markup in a request loads nothing in the mail', async () => {
  await requestAccess({ note: '<img src="https://tracker.example/pixel">' });

  const [{ html }] = await fixture.deliverMail();
  expect(html).not.toMatch(/<(img|link|script)|url\(/);
});

test('a repeated request changes nothing and sends no second mail', async () => {
  await Promise.all([requestAccess(), requestAccess()]);
  await requestAccess({ email: ' INES@example.com', name: 'Someone Else' });

  expect(await listPendingRequests()).toMatchObject([{ name: 'Inés Soto' }]);
  expect(await fixture.deliverMail()).toHaveLength(1);
});

test('a request with the address of a member gets the usual reply and reaches no admin', async () => {
  expect(await requestAccess({ email: fixture.admin.email })).toEqual({});
  expect(await listPendingRequests()).toEqual([]);
  expect(await fixture.deliverMail()).toEqual([]);
});

test('a caller gets ten requests an hour', async () => {
  for (let index = 0; index < 10; index += 1)
    await requestAccess({ email: `person-${index}@example.com` });

  await expect(requestAccess()).rejects.toMatchObject(buildRejection('rate_limited'));
});

test('a deployment with no default org refuses an unclaimed domain', async () => {
  await server.context.db.doc('orgs/studio').update({ isDefault: false });

  await expect(requestAccess({ email: 'petr@unclaimed.example' })).rejects.toMatchObject(
    buildRejection('requests_closed'),
  );
});

test('approval sends the invitation in the language of the request', async () => {
  await requestAccess();
  await decideRequest('approved');

  expect(await fixture.deliverMail()).toMatchObject([
    { to: 'ines@example.com', subject: 'Example Studio te ha invitado a Pauta' },
  ]);
});

test('a rejected request cannot be approved afterwards', async () => {
  await requestAccess();
  await decideRequest('rejected');

  await expect(decideRequest('approved')).rejects.toMatchObject(buildRejection('already_handled'));
  expect(await fixture.listDocuments('invitations')).toEqual([]);
});

test.each([
  [89, 0],
  [90, 1],
])('%i days after a rejected request, another one leaves %i pending', async (dayCount, count) => {
  await requestAccess();
  await decideRequest('rejected');
  server.advanceClock(dayCount * DAY_MS);
  await requestAccess();

  expect(await listPendingRequests()).toHaveLength(count);
});

test('inviting the address resolves its request', async () => {
  await requestAccess();
  await fixture.inviteAddresses([ACCESS_REQUEST.email]);

  expect(await listPendingRequests()).toEqual([]);
});

test('approval does not restore a revoked member', async () => {
  const { uid, email } = await fixture.addMember();
  await fixture.callAsAdmin('updateMember', { uid, changes: { status: 'revoked' } });
  await requestAccess({ email });

  await expect(decideRequest('approved')).rejects.toMatchObject(buildRejection('address_revoked'));
});
