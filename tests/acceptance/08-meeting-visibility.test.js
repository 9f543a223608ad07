import { launchSignedIn } from '../support/app/launchApp';
import { createColleagues, openMeeting, sendInvitations } from '../support/app/meetings';
import { waitForMail } from '../support/mail';

test('an invited colleague sees the meeting, and another colleague does not', async () => {
  const [marta, jon, eva] = await createColleagues(['Marta Ruiz', 'Jon Larrea', 'Eva Vidal']);
  const martaApp = await launchSignedIn(marta);
  await martaApp.openTab('Meetings');
  await martaApp.pressText('New meeting');
  await martaApp.fillField('Title', 'Supplier review');
  await martaApp.pressText('Add people');
  await martaApp.pressText('Jon Larrea');
  await martaApp.pressText('Done');
  await martaApp.pressText('Save');

  await sendInvitations(martaApp);

  await waitForMail(jon.email, /Invitation: Supplier review/);
  const jonApp = await launchSignedIn(jon);
  await openMeeting(jonApp);
  expect(await jonApp.findByText('Will you attend?')).toBeTruthy();
  const evaApp = await launchSignedIn(eva);
  await evaApp.openTab('Meetings');
  expect(await evaApp.findByText('No meetings yet')).toBeTruthy();
});
