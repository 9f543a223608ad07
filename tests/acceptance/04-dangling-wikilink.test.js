import { within } from '@testing-library/react-native';
import { launchSignedIn, server } from '../support/app/launchApp';
import { pressInPreview } from '../support/app/notes';
import { waitUntil } from '../support/waitUntil';

test('tapping [[Beta]] in Alpha creates Beta, whose backlinks panel shows Alpha', async () => {
  const member = await server.createMember();
  const app = await launchSignedIn(member);
  await app.openTab('Notes');
  await app.pressText('New note');
  await app.fillField('Title', 'Alpha');
  await app.fillField('Note text', 'Next comes [[Beta]].');
  await app.pressLabel('Read note');

  await pressInPreview(app, 'wikilink missing');

  const panel = within(await app.findByTestId('backlinks'));
  expect(panel.getByText('Alpha')).toBeTruthy();
  expect(panel.getByText('Next comes Beta.')).toBeTruthy();
  expect(app.getByLabelText('Title').props.value).toBe('Beta');
  await waitUntil(async () => {
    const notes = await server.listDocuments(`users/${member.uid}/notes`);
    expect(notes.map((note) => note.title).sort()).toEqual(['Alpha', 'Beta']);
  });
});
