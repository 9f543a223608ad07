import { getActionItemTaskId } from '../../functions/domain/meetings/actionItemTasks.js';
import { storeEvents } from '../../functions/src/sources/storeEvents.js';
import { buildDocument } from '../../functions/src/sync/syncedWrites.js';
import { createAsker, listCitedTitles } from '../support/assistant.js';
import { setUpServer } from '../support/server.js';

/** The server's clock stands at Wednesday 2027-01-13, 09:00 in Madrid. */
const server = setUpServer();
let marta;
beforeEach(async () => {
  marta = await createAsker(server);
});

const buildInterval = (date) => ({
  startAt: `${date}T10:00:00.000Z`,
  endAt: `${date}T11:00:00.000Z`,
});
const buildEntries = (entriesById) =>
  Object.fromEntries(
    Object.entries(entriesById).map(([id, entry], position) => [id, { ...entry, position }]),
  );
const buildActionItem = (text, assigneeId, isDone = false) => ({
  text,
  assigneeId,
  dueAt: null,
  isDone,
});

describe('a named meeting', () => {
  beforeEach(async () => {
    await marta.addItem('notes', { title: 'Lease', bodyMd: 'The lease runs until June 2031.' });
    await marta.addItem('meetings', {
      title: 'Lease review',
      location: 'Room 2',
      minutesMd: 'See the lease review notes.',
      organizer: { name: 'Marta Ruiz' },
      attendees: {
        eva: { memberId: 'eva', name: 'Eva Vidal', response: 'declined', signStatus: 'requested' },
        jon: { memberId: 'jon', name: 'Jon Larrea', response: 'accepted', signStatus: 'signed' },
      },
      agreements: buildEntries({ first: { text: 'Five years' }, second: { text: 'Fixed rent' } }),
      actionItems: buildEntries({ first: buildActionItem('Send the plan', 'jon') }),
    });
  });

  test.each([
    ['Where is the lease review?', 'Room 2'],
    ['¿Dónde fue la reunión Lease review?', 'Room 2'],
    ['Who attended the lease meeting?', 'Marta Ruiz, Jon Larrea'],
    ['Who has signed the lease review minutes?', 'Jon Larrea'],
    ['What did we agree in the lease review?', 'Five years\nFixed rent'],
    ['¿Qué acordamos en Lease review?', 'Five years\nFixed rent'],
    ['What are the action items from the lease review?', 'Send the plan (Jon Larrea)'],
  ])('"%s" is answered from that field', async (text, content) => {
    expect(await marta.ask(text)).toMatchObject({
      content,
      citations: [{ title: 'Lease review' }],
    });
  });

  test('is not the subject of a question that names a word of its title', async () => {
    expect(listCitedTitles(await marta.ask('Where is the lease?'))).toContain('Lease');
  });

  test('is the next one with that title for its location', async () => {
    const title = 'Lease review';
    await marta.addItem('meetings', { title, location: 'Later', ...buildInterval('2027-02-20') });
    await marta.addItem('meetings', { title, location: 'Next', ...buildInterval('2027-01-20') });
    expect((await marta.ask('Where is the lease review?')).content).toBe('Next');
  });

  test('is the latest past one with that title for its agreements', async () => {
    await marta.addItem('meetings', { title: 'Lease review', ...buildInterval('2027-01-20') });
    expect((await marta.ask('What did we agree in the lease review?')).content).toContain(
      'Five years',
    );
  });

  test('with an empty field is linked and not quoted', async () => {
    await marta.addItem('meetings', { title: 'Budget', minutesMd: 'The budget grows.' });
    expect(await marta.ask('Who signed the budget minutes?')).toMatchObject({
      notice: 'no_support',
      citations: [{ title: 'Budget' }],
    });
  });
});

describe('an event of a calendar source', () => {
  const QUESTION = 'When is the lunch with the auditor?';

  async function addSource(isVisible) {
    const source = await marta.addItem('calendarSources', { name: 'Work', isVisible });
    const job = {
      commit: (write) =>
        server.context.db.runTransaction(async (transaction) => {
          write(transaction, jobReference);
          return true;
        }),
    };
    const jobReference = server.context.db.doc(`users/${marta.uid}/calendarSyncJobs/${source.id}`);
    await jobReference.set({});
    const events = ['2027-01-05', '2027-06-10', '2027-09-10'].map((date) => ({
      occurrenceKey: date,
      fields: { title: 'Lunch with the auditors', timeZone: 'UTC', ...buildInterval(date) },
    }));
    await storeEvents(server.context, { uid: marta.uid, sourceId: source.id }, job, events);
  }

  test('is found by its title, at its next date', async () => {
    await addSource(true);
    expect((await marta.ask(QUESTION)).citations).toMatchObject([
      { collection: 'events', date: '2027-06-10T10:00:00.000Z' },
    ]);
  });

  test('is left out while the source is hidden', async () => {
    await addSource(false);
    expect(await marta.ask(QUESTION)).toMatchObject({ notice: 'no_support', citations: [] });
  });
});

test('"my action items" are the open ones that are assigned to the member', async () => {
  const actionItems = buildEntries({
    open: buildActionItem('Call the bank', marta.uid),
    ticked: buildActionItem('Book the room', marta.uid, true),
    converted: buildActionItem('Pay the deposit', marta.uid),
    other: buildActionItem('Send the plan', 'jon'),
  });
  await marta.addItem('meetings', {
    title: 'Earlier',
    actionItems,
    ...buildInterval('2027-01-05'),
  });
  await marta.addItem('meetings', { title: 'Latest', actionItems });
  const taskId = getActionItemTaskId(
    { organizerId: marta.uid },
    { id: 'converted', assigneeId: marta.uid },
  );
  const task = { title: 'Pay the deposit', projectId: 'inbox', status: 'done', position: 1 };
  await server.context.db
    .doc(`users/${marta.uid}/tasks/${taskId}`)
    .set(buildDocument(server.context, 'tasks', task));

  expect(await marta.ask('What are my action items?')).toMatchObject({
    content: 'Call the bank',
    citations: [{ title: 'Latest' }],
  });
});

describe('the tasks of a project or tag', () => {
  beforeEach(async () => {
    const { id: projectId } = await marta.addItem('projects', { name: 'Office move' });
    await marta.addItem('tasks', { title: 'Call movers', projectId, dueAt: '2027-01-14' });
    await marta.addItem('tasks', { title: 'Sign lease', projectId, tags: ['Legal'] });
    await marta.addItem('tasks', { title: 'Order boxes', projectId, status: 'done' });
    await marta.addItem('tasks', { title: 'Move the office printer', dueAt: '2027-01-14' });
  });

  test.each([
    ['What is left in Office move?', ['Call movers', 'Sign lease']],
    ['¿Qué tareas tengo en el proyecto office move?', ['Call movers', 'Sign lease']],
    ['What is due this week in Office move?', ['Call movers']],
    ['Which tasks are tagged legal?', ['Sign lease']],
  ])('%s', async (text, expectedTitles) => {
    expect(listCitedTitles(await marta.ask(text))).toEqual(expectedTitles);
  });
});
