import { launchSignedIn, server } from '../support/app/launchApp';
import { waitForMail } from '../support/mail';

async function openSettings(member) {
  const app = await launchSignedIn(member);
  await app.openTab('More');
  await app.pressText('Settings');
  return app;
}

test('Settings shows the progress of an export, whose emailed link serves the ZIP', async () => {
  const member = await server.createMember();
  const app = await openSettings(member);

  await app.pressText('Export my data');
  await app.pressText('Email me the link');

  await app.findByText(/^Preparing your ZIP: \d+%$/);
  await app.findByText(/^Link sent to your email/);
  const { text } = await waitForMail(member.email, /export is ready/);
  expect(await (await fetch(text.match(/^http\S+/m)[0])).text()).toContain('json/profile.json');
});

test('the last admin of an org with members is told to name another before leaving', async () => {
  const admin = await server.createMember({ role: 'admin' });
  await server.createMember({ org: admin.org });
  const app = await openSettings(admin);

  await app.pressText('Delete my account');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressText('Delete my account for good');

  expect(await app.findByText(/Make someone else an admin first/)).toBeTruthy();
});
