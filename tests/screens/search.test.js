import { waitFor } from '@testing-library/react-native';
import { addTask } from '../support/app/board';
import { launchSignedIn, server } from '../support/app/launchApp';
import { addDraft, createColleagues } from '../support/app/meetings';

async function openSearch() {
  const member = await server.createMember();
  const taskId = await addTask(member, { title: 'Draft the terms' });
  await server.addDocument(member, 'comments', { taskId, body: 'Falta la cláusula de salida' });
  await server.addDocument(member, 'notes', { notebookId: 'general', title: 'Clausulas' });
  const app = await launchSignedIn(member);
  await app.pressLabel('Search');
  await app.fillField('Search everything', 'clausula');
  await app.findByText('All 2');
  return app;
}

test('a match in a comment is highlighted, and opens its task', async () => {
  const app = await openSearch();
  const matches = app.getAllByTestId('search-match').map((match) => match.props.children);
  expect(matches).toEqual(['Clausula', 'cláusula']);

  await app.pressText('Draft the terms');

  expect(await app.findByDisplayValue('Draft the terms')).toBeTruthy();
});

test('a kind with no match offers the results of the others', async () => {
  const app = await openSearch();
  await app.pressText('Notes 1');
  await app.fillField('Search everything', 'salida');
  await app.findByText('No results');

  await app.pressText('Show all results');

  expect(await app.findByText('Draft the terms')).toBeTruthy();
});

test('a match in a transcript opens the voice note at its time', async () => {
  const member = await server.createMember();
  await server.addDocument(member, 'voiceNotes', {
    title: 'Landlord',
    durationS: 300,
    lang: 'en',
    status: 'ready',
    summary: 'A call.',
    summarySource: 'key_sentences',
    proposals: [],
    segments: [{ startS: 252, endS: 260, text: 'They accept a break clause.' }],
  });
  const app = await launchSignedIn(member);
  await app.pressLabel('Search');
  await app.fillField('Search everything', 'break');

  await app.pressText('Landlord · 04:12');

  await app.findByText('Transcript');
  // The segment's timestamp and the player's position.
  await waitFor(() => expect(app.getAllByText('04:12')).toHaveLength(2));
});

test('from the Notes search bar, a daily event shows its next date', async () => {
  const member = await server.createMember();
  await server.addDocument(member, 'events', {
    title: 'Stand-up',
    location: 'Kitchen',
    startAt: '2020-01-06',
    endAt: '2020-01-07',
    timeZone: 'Europe/Madrid',
    recurrenceRule: 'FREQ=DAILY',
  });
  const app = await launchSignedIn(member);
  await app.openTab('Notes');
  await app.pressText('Search notes and more');

  await app.fillField('Search everything', 'kitchen');

  expect(await app.findByText('Stand-up · Today')).toBeTruthy();
});

test('search works after a restart with no connection', async () => {
  const firstRun = await openSearch();
  firstRun.device.setOnline(false);
  const app = await firstRun.restart();

  await app.pressLabel('Search');
  await app.fillField('Search everything', '"de salida"');

  expect(await app.findByText('Draft the terms')).toBeTruthy();
});

test('a meeting is found by the name of a person in it', async () => {
  const [marta, jon] = await createColleagues(['Marta Ruiz', 'Jon Larrea']);
  await addDraft(marta, { people: [jon] });
  const app = await launchSignedIn(marta);
  await app.pressLabel('Search');

  await app.fillField('Search everything', 'larrea');

  expect(await app.findByText('Meetings 1')).toBeTruthy();
});

test.each([
  ['projects', 'tasks', (projectId) => ({ projectId, status: 'todo', position: 1 })],
  ['notebooks', 'notes', (notebookId) => ({ notebookId })],
])(
  'one of the %s is found by its name, and opens with its %s',
  async (collection, childCollection, buildFields) => {
    const member = await server.createMember();
    const parentId = await server.addDocument(member, collection, { name: 'Auditoría' });
    await server.addDocument(member, childCollection, {
      title: 'Invoices',
      ...buildFields(parentId),
    });
    const app = await launchSignedIn(member);
    await app.pressLabel('Search');
    await app.fillField('Search everything', 'auditoria');
    await app.findByText('All 1');

    await app.pressText('Auditoría');

    expect(await app.findByText('Invoices')).toBeTruthy();
  },
);
