import { createOrg, launchAdmin, runAdminAction } from '../support/app/admin';
import { launchApp, server } from '../support/app/launchApp';
import { waitForCode, waitForMail } from '../support/mail';

test('a prospect requests access, is approved, signs in for the first time and is revoked', async () => {
  const { admin, domain } = await createOrg();
  const email = `ines@${domain}`;

  let app = launchApp();
  await app.fillField('Work email', email);
  await app.pressText('Request access');
  await app.fillField('Your name', 'Inés Soto');
  await app.fillField('Company', 'Example Legal');
  await app.fillField('Note (optional)', 'I joined the Lisbon team.');
  await app.pressText('Send request');
  await app.findByText('Request sent');
  await app.pressText('Done');
  expect((await waitForMail(admin.email, /asking to join/)).text).toContain(email);

  const approvingApp = await launchAdmin(admin);
  await approvingApp.pressText('Requests 1');
  await approvingApp.findByText('I joined the Lisbon team.');
  await approvingApp.pressText('Approve');
  await waitForMail(email, /Example Legal has invited you/);

  await approvingApp.kill();
  app = await app.restart();
  await app.fillField('Work email', email);
  await app.pressText('Send code');
  await app.fillField('6-digit code', await waitForCode(email));
  await app.findByText('Welcome to Example Legal');
  await app.fillField('Your name', 'Inés Soto Vega');
  await app.fillField('Password (optional)', 'a-long-enough-password');
  await app.pressText('Get started');
  await app.findByText('More');
  const { passwordHash } = await server.context.auth.getUserByEmail(email);
  expect(passwordHash).toBeDefined();

  const adminApp = await launchAdmin(admin);
  await runAdminAction(adminApp, 'Inés Soto Vega', 'Revoke access');

  expect(await app.findByText(/An admin has withdrawn your access/)).toBeTruthy();
  expect(await adminApp.findByText('Revoked')).toBeTruthy();
});
