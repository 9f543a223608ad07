import { getActionItemTaskId } from '../../functions/domain/meetings/actionItemTasks.js';
import { createAsker, listCitedTitles } from '../support/assistant.js';
import { buildActionItem } from '../support/meetings.js';
import { setUpServer } from '../support/server.js';

/** The server's clock stands at Wednesday 2027-01-13, 09:00 in Madrid. */
const server = setUpServer();
let marta;
beforeEach(async () => {
  marta = await createAsker(server);
});

/** Adds a meeting of 30 minutes. `start` is a date and an hour in UTC. */
const addMeeting = (title, start, fields) =>
  marta.addItem('meetings', {
    title,
    startAt: `${start}:00:00.000Z`,
    endAt: `${start}:30:00.000Z`,
    ...fields,
  });

const askForTitles = async (question) => listCitedTitles(await marta.ask(question));

describe('the next or last meeting', () => {
  beforeEach(() =>
    Promise.all([
      addMeeting('Board review', '2027-01-07T10'),
      addMeeting('Pricing', '2027-01-12T10'),
      addMeeting('Budget review', '2027-01-13T14'),
      addMeeting('Hiring', '2027-01-14T09'),
      addMeeting('Retrospective', '2027-01-14T15'),
    ]),
  );

  test.each([
    ['Where is my next meeting tomorrow?', 'Hiring'],
    ['¿Dónde es mi próxima reunión de hoy?', 'Budget review'],
    ['What time is my last meeting today?', 'Budget review'],
    ['¿A qué hora es mi última reunión mañana?', 'Retrospective'],
    ['When was my last meeting this week?', 'Pricing'],
    ['When was my last meeting with the board?', 'Board review'],
    ['When was the board review?', 'Board review'],
  ])('"%s" is about %s', async (question, title) => {
    expect(await askForTitles(question)).toEqual([title]);
  });

  test('is not one that the member declined', async () => {
    const attendee = { memberId: marta.uid, email: 'marta@example.com', response: 'declined' };
    await addMeeting('Sales pitch', '2027-01-12T15', { attendees: { [marta.uid]: attendee } });
    expect(await askForTitles('When was my last meeting?')).toEqual(['Pricing']);
  });

  test('is not chosen for a pronoun', async () => {
    expect((await marta.ask('When was my last meeting with him?')).intent.detail).toBeNull();
  });
});

test('a follow-up that names a person leaves every meeting out of the free time', async () => {
  await addMeeting('Hiring', '2027-01-15T08');
  await marta.ask('When am I free tomorrow?');
  expect((await marta.ask('And Friday with Jon?')).schedule.freeDays).toEqual([
    { date: '2027-01-15', intervals: [{ startTime: '09:30', endTime: '18:00' }] },
  ]);
});

test('an open action item is listed after 20 whose tasks are done', async () => {
  const items = Array.from({ length: 21 }, (_, position) =>
    buildActionItem({ text: `Item ${position}`, assigneeId: marta.uid, position }),
  );
  await addMeeting('Pricing', '2027-01-12T10', { actionItems: { ...items } });
  await Promise.all(
    items.slice(0, 20).map((item, index) => {
      const id = getActionItemTaskId({ organizerId: marta.uid }, { ...item, id: String(index) });
      return server.context.db
        .doc(`users/${marta.uid}/tasks/${id}`)
        .set({ title: item.text, projectId: 'inbox', status: 'done' });
    }),
  );
  expect((await marta.ask('What are my action items?')).content).toBe('Item 20');
});
