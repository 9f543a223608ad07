import { act } from '@testing-library/react-native';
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

const INVITATION = [
  'BEGIN:VCALENDAR',
  'BEGIN:VEVENT',
  'UID:design@supplier.example',
  'SUMMARY:Reunión de diseño',
  'DTSTART:20990115T100000Z',
  'DURATION:PT1H',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

let marta, jon, app;

beforeEach(async () => {
  [marta, jon] = await createColleagues(['Marta Ruiz', 'Jon Larrea']);
  app = await launchSignedIn(marta);
});

const expectMeetings = (expectedMeetings) =>
  waitUntil(async () => expect(await listOrganizedMeetings(marta)).toMatchObject(expectedMeetings));

const openMenu = () => app.pressLabel('Options for Supplier review');

async function openSentMeeting(fields) {
  await addDraft(marta, { people: [jon], ...fields });
  await openMeeting(app);
  await sendInvitations(app);
}

async function importFile(name, text, size = text.length) {
  const readBase64 = async () => Buffer.from(text).toString('base64');
  app.device.files.pickFile.mockResolvedValue({ name, size, readBase64 });
  await app.openTab('Meetings');
  await app.pressLabel('Import .ics or .eml');
}

test('a draft made offline syncs later, and stays private', async () => {
  await app.openTab('Meetings');
  await app.findByText('No meetings yet');
  act(() => app.device.setOnline(false));
  await app.pressText('New meeting');
  await app.fillField('Title', 'Kickoff');
  await app.pressText('Add people');
  await app.fillField('Name or email', `Jon <${jon.email}>`);
  await app.pressText('Done');
  await app.pressText('Save');
  await app.pressText('Send invitations');
  await app.pressText('Send');
  await app.findByText('This needs a connection. Try again when you’re online.');

  act(() => app.device.setOnline(true));

  await expectMeetings([{ title: 'Kickoff', status: 'draft', attendeeIds: [marta.uid] }]);
});

test('editing a sent meeting offers an update and sends nothing by itself', async () => {
  await openSentMeeting();
  await openMenu();
  await app.pressText('Edit details');
  await app.fillField('Location', 'Room 2');
  await app.pressText('Save');

  expect(await app.findByText('Your latest changes haven’t been emailed.')).toBeTruthy();
  await expectMeetings([{ location: 'Room 2', sequence: 0 }]);
});

test('the organizer sees an attendee’s answer live', async () => {
  await openSentMeeting();
  await app.openTab('Attendees');
  const jonApp = await launchSignedIn(jon);
  await openMeeting(jonApp);

  await jonApp.pressText('Yes');

  expect(await app.findByText('Going')).toBeTruthy();
});

test('the device of a removed attendee drops the meeting', async () => {
  await openSentMeeting();
  await app.kill();
  const jonApp = await launchSignedIn(jon);
  await openMeeting(jonApp);
  app = await launchSignedIn(marta);
  await openMeeting(app);

  await app.openTab('Attendees');
  await app.pressText('Jon Larrea');
  await app.pressText('Remove from the meeting');
  await app.pressText('Remove');

  expect(await jonApp.findByText('This isn’t here any more')).toBeTruthy();
});

test('reopening asks first, then allows edits again', async () => {
  await openSentMeeting();
  await closeMinutes(app);
  expect(app.queryByText('Write the minutes')).toBeNull();

  await openMenu();
  await app.pressText('Reopen minutes');
  await app.pressText('Reopen');

  expect(await app.findByText('Write the minutes')).toBeTruthy();
});

test('a converted action item is a task that links back to the meeting', async () => {
  await addDraft(marta);
  await openMeeting(app);
  await app.openTab('Actions');
  await app.pressText('Add action item');
  await app.fillField('Action item', 'Send the NDA');
  await app.pressText('Marta Ruiz');
  await app.pressText('Save');

  await app.pressText('Convert to task');
  await app.pressText('In your tasks');

  expect(await app.findByText('From this meeting’s action items')).toBeTruthy();
  expect(await server.listDocuments(`users/${marta.uid}/tasks`)).toMatchObject([
    { title: 'Send the NDA', projectId: 'inbox' },
  ]);
});

test('opening a sheet hides an earlier toast', async () => {
  await openSentMeeting();
  await app.findByText('Invitations sent');

  await openMenu();

  expect(app.queryByText('Invitations sent')).toBeNull();
});

test.each([
  ['', ['Write the minutes', 'Close minutes']],
  ['Agreed.', ['Close minutes']],
])('with the minutes %j, the footer offers %j', async (minutesMd, expectedLabels) => {
  await addDraft(marta, { minutesMd });
  await openMeeting(app);

  await app.openTab('Minutes');

  const buttons = app.getAllByRole('button', { name: /^(Write the|Close) minutes$/ });
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});

test('closing includes the last keystroke', async () => {
  await addDraft(marta);
  await openMeeting(app);
  await app.openTab('Minutes');
  await app.pressText('Write the minutes');
  await app.fillField('Minutes', 'Typed just now');
  await app.pressText('Done');

  await closeMinutes(app);

  expect(await app.findByLabelText('Status: Final')).toBeTruthy();
  await expectMeetings([{ minutesMd: 'Typed just now', status: 'minutes_closed' }]);
});

test('a reader must see changed minutes before declining them', async () => {
  await openSentMeeting();
  await closeMinutes(app);
  await app.openTab('Attendees');
  const jonApp = await launchSignedIn(jon);
  await jonApp.pressText('Minutes waiting for your signature');
  await jonApp.findByText('Continue to sign');
  const [{ id, ...meeting }] = await listOrganizedMeetings(marta);
  const agreements = { payment: { text: 'Payment at 90 days', position: 1 } };
  const minutesHash = 'f'.repeat(64);
  await server.addDocument(marta, 'meetings', { ...meeting, agreements, minutesHash }, id);

  await jonApp.pressText('Show new text');
  await jonApp.findByText('1. Payment at 90 days');
  await jonApp.pressText('Decline with a reason');
  await jonApp.fillField('Reason', 'We said 45');
  await jonApp.pressText('Continue');
  await jonApp.fillField('6-digit code', await waitForCode(jon.email));
  await jonApp.pressText('Decline to sign');

  expect(await app.findByText('We said 45')).toBeTruthy();
});

test('Schedule next makes a draft with the agenda and the attendees', async () => {
  await openSentMeeting({ agendaMd: 'Prices' });
  await openMenu();
  await app.pressText('Schedule next');
  await app.pressText('Save');

  await waitUntil(async () => {
    const meetings = await listOrganizedMeetings(marta);
    expect(meetings.find(({ status }) => status === 'draft')).toMatchObject({
      agendaMd: 'Prices',
      startAt: '2099-01-21T09:00:00.000Z',
      invitees: { [jon.uid]: { email: jon.email } },
    });
  });
});

test('quick add reads the date and the time range of a meeting', async () => {
  await app.pressLabel('Quick add');
  await app.pressText('Meeting');
  await app.fillField('What do you want to add?', 'Budget 2030-01-15 10:00-10:45');
  await app.pressText('Add');

  await expectMeetings([
    { title: 'Budget', startAt: '2030-01-15T09:00:00.000Z', endAt: '2030-01-15T09:45:00.000Z' },
  ]);
});

test('an invitation is previewed, then saved as private', async () => {
  await importFile('invite.ics', INVITATION);
  await app.findByText('Reunión de diseño');
  expect(await listOrganizedMeetings(marta)).toEqual([]);

  await app.pressText('Save meeting');

  expect(await app.findByLabelText('Status: Private')).toBeTruthy();
});

test('an email with no invitation opens as a draft', async () => {
  await importFile('mail.eml', 'Subject: Kickoff\r\n\r\nScope and dates');
  await app.pressText('Save');
  await expectMeetings([{ title: 'Kickoff', agendaMd: 'Scope and dates' }]);
});

test.each([
  [20, 'Could not read invitation'],
  [21 * 1024 * 1024, 'That file is over 20 MB. Choose a smaller one.'],
])('a bad file of %i bytes shows “%s”', async (size, message) => {
  await importFile('invite.ics', 'Not a calendar', size);
  expect(await app.findByText(message)).toBeTruthy();
});
