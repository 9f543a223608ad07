import { addTask } from '../support/app/board';
import { launchApp, launchSignedIn, server } from '../support/app/launchApp';

async function submitPassword(email, password) {
  const app = launchApp();
  await app.fillField('Work email', email);
  await app.pressText('Password');
  await app.findByText('Enter your password');
  await app.fillField('Password', password);
  await app.pressText('Sign in');
  return app;
}

async function openSettings(app) {
  await app.openTab('More');
  await app.pressText('Settings');
}

test('a wrong password is refused', async () => {
  const { email } = await server.createMember();

  const app = await submitPassword(email, 'not the password');

  expect(await app.findByText('The email or the password is wrong.')).toBeTruthy();
});

test('an unreachable server asks to try again', async () => {
  const app = launchApp();
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network error'));
  await app.fillField('Work email', 'marta@example.com');

  await app.pressText('Send code');

  expect(await app.findByText(/We can’t reach Pauta/)).toBeTruthy();
  fetchSpy.mockRestore();
});

test('a password set in Settings signs in', async () => {
  const member = await server.createMember();
  const app = await launchSignedIn(member);
  await openSettings(app);
  await app.pressText('Password');
  await app.fillField('New password', 'a new long password');
  await app.pressText('Save');
  await app.findByText('Password saved');

  const otherApp = await submitPassword(member.email, 'a new long password');

  expect(await otherApp.findByText('More')).toBeTruthy();
});

test('signing out warns of changes that are not synced', async () => {
  const member = await server.createMember();
  await addTask(member, { title: 'Sign the lease', dueAt: '2020-01-01' });
  const app = await launchSignedIn(member);
  await app.findByText('Sign the lease');
  app.device.setOnline(false);
  await app.pressLabel('Complete Sign the lease');
  await openSettings(app);

  await app.pressText('Sign out');

  expect(await app.findByText(/1 change hasn’t been synced/)).toBeTruthy();
});
