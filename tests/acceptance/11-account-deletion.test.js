import { TEST_PASSWORD } from '../../dev/seed/accounts';
import { launchSignedIn, server } from '../support/app/launchApp';
import { waitUntil } from '../support/waitUntil';

const listMemberKeys = ({ device }, { uid }) =>
  [...device.storage.values.keys()].filter((key) => key.includes(uid));

test('a typed confirmation signs every device out, and signing in again is refused', async () => {
  const member = await server.createMember();
  await server.addDocument(member, 'projects', { name: 'Lisbon office' });
  const otherApp = await launchSignedIn(member);
  const app = await launchSignedIn(member);
  await app.openTab('More');
  await app.pressText('Settings');
  await app.pressText('Delete my account');
  await app.pressText('Delete my account for good');
  await app.findByText('Type DELETE to confirm.');

  await app.fillField('Type DELETE to confirm', 'delete ');
  await app.pressText('Delete my account for good');

  for (const signedOutApp of [app, otherApp]) {
    await signedOutApp.findByText('This account has been deleted.');
    await waitUntil(() => expect(listMemberKeys(signedOutApp, member)).toEqual([]));
  }
  await waitUntil(async () =>
    expect(await server.listDocuments(`users/${member.uid}/projects`)).toEqual([]),
  );
  await app.fillField('Work email', member.email);
  await app.pressText('Password');
  await app.findByText('Enter your password');
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressText('Sign in');
  expect(await app.findByText('The email or the password is wrong.')).toBeTruthy();
});
