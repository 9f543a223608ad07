import { DAY_MS } from '../../functions/domain/durations.js';
import { setUpOrg } from '../support/access.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
const fixture = setUpOrg(server);
const EMAIL = 'ines@example.com';

async function inviteOneAddress() {
  await fixture.inviteAddresses([EMAIL], 'es');
  const [{ id }] = await fixture.listDocuments('invitations');
  return { invitationId: id };
}

const getAuthUid = async (email) => (await server.context.auth.getUserByEmail(email)).uid;

describe('inviting', () => {
  test('a list invites the new addresses once and reports the others', async () => {
    await inviteOneAddress();
    const emails = ['petr@example.org', 'PETR@example.org', EMAIL, fixture.admin.email];

    expect(await fixture.inviteAddresses(emails)).toEqual({
      invitedCount: 1,
      skippedAddresses: [
        { email: EMAIL, status: 'invited' },
        { email: fixture.admin.email, status: 'active' },
      ],
    });
    expect(await fixture.deliverMail()).toHaveLength(2);
  });

  test('the mail holds the install address of the deployment', async () => {
    server.context.appInstallUrl = 'https://example.com/get-pauta';
    await inviteOneAddress();

    expect((await fixture.deliverMail())[0].text).toContain('https://example.com/get-pauta');
  });

  test('only its recipient learns that an address belongs to another org', async () => {
    const { uid, email } = await createMember(server.context);

    expect(await fixture.inviteAddresses([email])).toMatchObject({ invitedCount: 1 });
    expect((await fixture.deliverMail())[0].text).toContain('another organisation');
    expect(await fixture.signInByCode(email)).toBe(uid);
  });

  test('an invitation expires after 30 days', async () => {
    await inviteOneAddress();
    server.advanceClock(30 * DAY_MS);

    expect(await fixture.signInByCode(EMAIL)).toBeNull();
  });

  test('resending renews an expired invitation', async () => {
    const invitationKey = await inviteOneAddress();
    server.advanceClock(30 * DAY_MS);
    await fixture.callAsAdmin('resendInvitation', invitationKey);

    expect(await fixture.deliverMail()).toMatchObject([{ to: EMAIL }]);
    expect(await fixture.signInByCode(EMAIL)).not.toBeNull();
  });

  test('a withdrawn invitation is not mailed', async () => {
    await fixture.callAsAdmin('withdrawInvitation', await inviteOneAddress());

    expect(await fixture.deliverMail()).toEqual([]);
  });

  test('withdrawing voids a code that was already sent', async () => {
    const invitationKey = await inviteOneAddress();
    await fixture.deliverMail();
    await server.callFunction('requestCode', { email: EMAIL });
    const [code] = (await fixture.deliverMail()).at(-1).text.match(/\d{6}/);
    await fixture.callAsAdmin('withdrawInvitation', invitationKey);

    await expect(server.callFunction('verifyCode', { email: EMAIL, code })).rejects.toMatchObject(
      buildRejection('invalid_code'),
    );
  });
});

describe('the first sign-in', () => {
  test('replaces the invitation with a profile, a directory entry and an Auth user', async () => {
    await inviteOneAddress();

    const uid = await fixture.signInByCode(EMAIL);

    const entry = { email: EMAIL, displayName: null, role: 'member', status: 'active' };
    expect(await fixture.readDocument(`users/${uid}`)).toMatchObject({
      ...entry,
      orgId: 'studio',
      orgName: 'Example Studio',
      locale: 'es',
    });
    expect(await fixture.readDocument(`orgs/studio/members/${uid}`)).toEqual(entry);
    expect(await getAuthUid(EMAIL)).toBe(uid);
    expect(await fixture.listDocuments('invitations')).toEqual([]);
  });

  test('joins the org that invited last', async () => {
    const otherAdmin = await createMember(server.context, { role: 'admin' });
    await inviteOneAddress();
    server.advanceClock(DAY_MS);
    await server.callFunction('inviteMembers', { emails: [EMAIL], locale: 'en' }, otherAdmin);

    const uid = await fixture.signInByCode(EMAIL);

    expect((await fixture.readDocument(`users/${uid}`)).orgId).toBe(otherAdmin.org.id);
  });

  test('removes an Auth user who registered the address earlier, with their password', async () => {
    const { auth } = server.context;
    const earlierUser = await auth.createUser({ email: EMAIL, password: 'earlier-password' });
    await inviteOneAddress();

    const uid = await fixture.signInByCode(EMAIL);

    expect(uid).not.toBe(earlierUser.uid);
    expect((await auth.getUser(uid)).passwordHash).toBeUndefined();
    expect((await auth.getUsers([{ uid: earlierUser.uid }])).users).toEqual([]);
  });
});

describe('after a member changes their Auth email', () => {
  let member;
  beforeEach(async () => {
    member = await fixture.addMember();
    await server.context.auth.updateUser(member.uid, { email: EMAIL });
  });

  test('the new address gets no code', async () => {
    expect(await fixture.signInByCode(EMAIL)).toBeNull();
  });

  test('their own address signs them in and is restored', async () => {
    expect(await fixture.signInByCode(member.email)).toBe(member.uid);
    expect(await getAuthUid(member.email)).toBe(member.uid);
  });

  test('an invitation to the new address makes a separate account', async () => {
    await inviteOneAddress();

    const uid = await fixture.signInByCode(EMAIL);

    expect(uid).not.toBe(member.uid);
    expect(await getAuthUid(EMAIL)).toBe(uid);
    expect(await fixture.signInByCode(member.email)).toBe(member.uid);
  });
});
