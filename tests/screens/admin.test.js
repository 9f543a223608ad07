import { createOrg, launchAdmin, runAdminAction } from '../support/app/admin';
import { launchApp, launchSignedIn, server } from '../support/app/launchApp';
import { waitForCode, waitForMail } from '../support/mail';
import { waitUntil } from '../support/waitUntil';

test('a pasted list is invited in the chosen language, and one invitation is withdrawn', async () => {
  const { admin, domain } = await createOrg();
  const app = await launchAdmin(admin);
  await app.pressText('Invite by email');
  await app.fillField('Email addresses', `ana@${domain}, jon@`);
  await app.pressText('Send invitation');
  await app.findByText('“jon@” isn’t an email address.');

  await app.fillField('Email addresses', `Ana <ana@${domain}>; jon@${domain}\n${admin.email}`);
  await app.pressText('Español');
  await app.pressText('Send 3 invitations');
  await app.findByText('2 invitations sent');
  expect(app.getByText('Already a member')).toBeTruthy();
  await waitForMail(`ana@${domain}`, /te ha invitado/);

  await app.pressText('Done');
  await runAdminAction(app, `jon@${domain}`, 'Withdraw invitation');

  expect(await app.findByText('Invitations 1')).toBeTruthy();
});

test('in a larger org a member is found by name, without accents', async () => {
  const { admin, org } = await createOrg();
  const displayNames = ['Inés Muñoz', ...Array(9).fill('Jon Larrea')];
  await Promise.all(displayNames.map((displayName) => server.createMember({ org, displayName })));
  const app = await launchAdmin(admin);

  await app.fillField('Find a member', 'munoz');

  await waitUntil(() => expect(app.queryAllByText('Jon Larrea')).toHaveLength(0));
  expect(app.getByText('Inés Muñoz')).toBeTruthy();
});

test('the last admin is told why they cannot step down', async () => {
  const app = await launchAdmin((await createOrg()).admin);

  await runAdminAction(app, 'Nuria Campos', 'Remove as admin');

  expect(await app.findByText(/Your organisation needs an admin/)).toBeTruthy();
});

test('a revocation clears the cache, and unsent work is sent once access is restored', async () => {
  const { admin, org } = await createOrg();
  const member = await server.createMember({ org, displayName: 'Jon Larrea' });
  await server.addDocument(member, 'projects', { name: 'Synced project' });
  const app = await launchSignedIn(member);
  const readStorage = () => [...app.device.storage.values.values()].join();
  await app.openTab('Tasks');
  await app.findByText('Synced project');
  app.device.setOnline(false);
  await app.pressText('New project');
  await app.fillField('Project name', 'Unsent project');
  await app.pressText('Create');
  await waitUntil(() => expect(readStorage()).toContain('Unsent project'));

  const adminApp = await launchAdmin(admin);
  await runAdminAction(adminApp, 'Jon Larrea', 'Revoke access');
  await adminApp.findByText('Revoked');
  app.device.setOnline(true);
  await app.findByText(/An admin has withdrawn your access/);
  await waitUntil(() => expect(readStorage()).not.toContain('Synced project'));

  await runAdminAction(adminApp, 'Jon Larrea', 'Restore access');
  await waitForMail(member.email, /restored/);
  await app.kill();
  await launchSignedIn(member, app.device);

  await waitUntil(async () =>
    expect(await server.listDocuments(`users/${member.uid}/projects`)).toContainEqual(
      expect.objectContaining({ name: 'Unsent project' }),
    ),
  );
});

test('a forgotten password is replaced after signing in by code', async () => {
  const { email } = await server.createMember();
  const app = launchApp();
  await app.fillField('Work email', email);
  await app.pressText('Password');
  await app.pressText('Forgot it? Sign in with a code');
  await app.fillField('6-digit code', await waitForCode(email));
  await app.openTab('More');
  await app.pressText('Settings');
  await app.pressText('Password');
  await app.fillField('New password', 'a-replacement-password');
  await app.pressText('Save');
  await app.findByText('Password saved');

  const secondApp = launchApp();
  await secondApp.fillField('Work email', email);
  await secondApp.pressText('Password');
  await secondApp.findByText('Enter your password');
  await secondApp.fillField('Password', 'a-replacement-password');
  await secondApp.pressText('Sign in');

  expect(await secondApp.findByText('More')).toBeTruthy();
});
