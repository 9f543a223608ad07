import { launchSignedIn, server } from '../support/app/launchApp';
import {
  addDraft,
  closeMinutes,
  createColleagues,
  listOrganizedMeetings,
  openMeeting,
  sendInvitations,
} from '../support/app/meetings';
import { waitForCode } from '../support/mail';
import { waitUntil } from '../support/waitUntil';

async function signFromHome(member) {
  const app = await launchSignedIn(member);
  await app.pressText('Minutes waiting for your signature');
  await app.findByText('1. Payment at 45 days');
  await app.pressText('Continue to sign');
  await app.findByText('Confirm it’s you');
  await app.fillField('6-digit code', await waitForCode(member.email));
  await app.pressText('Sign minutes');
  await app.findByText('Minutes signed');
  await app.kill();
}

test('closed minutes are signed by email code, and show as signed after the last one', async () => {
  const [marta, ...signers] = await createColleagues(['Marta Muñoz', 'Eva Dvořák', 'Łukasz Nowak']);
  const meetingId = await addDraft(marta, { people: signers, minutesMd: 'We met <today>.' });
  const app = await launchSignedIn(marta);
  await openMeeting(app);
  await sendInvitations(app);
  await app.openTab('Agreements');
  await app.pressText('Add agreement');
  await app.fillField('Agreement', 'Payment at 45 days');
  await app.pressText('Save');
  await app.findByText('Payment at 45 days');
  await closeMinutes(app);

  await signFromHome(signers[0]);
  await app.findByText('1 of 2 signed.');
  await signFromHome(signers[1]);

  expect(await app.findByLabelText('Status: Signed')).toBeTruthy();
  const [{ minutesHash }] = await listOrganizedMeetings(marta);
  expect(await server.listDocuments(`meetings/${meetingId}/signatures`)).toMatchObject(
    Array(2).fill({ minutesHash, method: 'email_otp' }),
  );

  const exportingApp = await launchSignedIn(marta);
  await openMeeting(exportingApp);
  await exportingApp.pressText('Export PDF');
  const { html } = await waitUntil(() => exportingApp.device.files.sharePdf.mock.calls[0][0]);
  for (const text of ['Muñoz', 'Dvořák', 'Łukasz', 'Email code', '&lt;today&gt;', minutesHash])
    expect(html).toContain(text);
});
