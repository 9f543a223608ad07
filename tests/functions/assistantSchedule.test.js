import { createAsker, listCitedTitles } from '../support/assistant.js';
import { setUpServer } from '../support/server.js';

/** The server's clock stands at Wednesday 2027-01-13, 09:00 in Madrid. */
const server = setUpServer();
let marta;
beforeEach(async () => {
  marta = await createAsker(server);
});

const addItem = (collection, title, fields) =>
  marta.addItem(collection, { title, ...fields }, { isIndexed: false });
const buildInterval = (start) => ({ startAt: `${start}:00:00.000Z`, endAt: `${start}:30:00.000Z` });

describe('tasks', () => {
  beforeEach(async () => {
    await addItem('tasks', 'Friday', { dueAt: '2027-01-15', priority: 'urgent' });
    await addItem('tasks', 'Overdue', { dueAt: '2027-01-04' });
    await addItem('tasks', 'Sunday night', { dueAt: '2027-01-17T22:30:00.000Z' });
    await addItem('tasks', 'Monday in Madrid', { dueAt: '2027-01-17T23:30:00.000Z' });
    await addItem('tasks', 'Done', { dueAt: '2027-01-14', status: 'done' });
    await addItem('tasks', 'Undated');
  });

  test.each([
    ['What is due this week?', ['Friday', 'Sunday night', 'Overdue']],
    ['¿Qué vence la semana que viene?', ['Monday in Madrid']],
    ['¿Qué tareas urgentes tengo?', ['Friday']],
    ['What is overdue?', ['Overdue']],
    [
      'What are my open tasks?',
      ['Friday', 'Sunday night', 'Monday in Madrid', 'Overdue', 'Undated'],
    ],
  ])('%s', async (text, expectedTitles) => {
    expect(listCitedTitles(await marta.ask(text))).toEqual(expectedTitles);
  });

  test('the week is that of the member’s time zone', async () => {
    const reply = await marta.ask('What is due this week?', { timeZone: 'Europe/Lisbon' });
    expect(listCitedTitles(reply)).toContain('Monday in Madrid');
  });

  test('a follow-up changes the period and keeps the subject', async () => {
    await addItem('events', 'Lunch', buildInterval('2027-01-19T12'));
    await marta.ask('What is due this week?');
    expect(listCitedTitles(await marta.ask('And next week?'))).toEqual(['Monday in Madrid']);
  });
});

describe('the calendar', () => {
  const QUESTION = '¿Qué reuniones tengo mañana?';
  const addSourceEvent = async (title, sourceFields, fields) => {
    const source = await marta.addItem('calendarSources', { name: 'Work', ...sourceFields });
    await addItem('events', title, {
      sourceId: source.id,
      ...buildInterval('2027-01-14T15'),
      ...fields,
    });
  };

  test('lists meetings, repeating events and connected calendars in order', async () => {
    await addItem('meetings', 'Review', buildInterval('2027-01-14T10'));
    await addItem('events', 'Stand-up', {
      ...buildInterval('2026-12-03T08'),
      recurrenceRule: 'FREQ=WEEKLY;BYDAY=TH',
    });
    await addItem('events', 'After midnight', buildInterval('2027-01-13T23'));
    await addItem('events', 'Friday in Madrid', buildInterval('2027-01-14T23'));
    await addItem('events', 'Trade fair', { startAt: '2027-01-11', endAt: '2027-01-16' });
    await addSourceEvent('Client call');

    const reply = await marta.ask(QUESTION);

    expect(listCitedTitles(reply)).toEqual([
      'Trade fair',
      'After midnight',
      'Stand-up',
      'Review',
      'Client call',
    ]);
    expect(reply.citations[2].date).toBe('2027-01-14T08:00:00.000Z');
  });

  test('leaves out hidden calendars, and cancelled and declined meetings', async () => {
    const interval = buildInterval('2027-01-14T10');
    const attendees = { [marta.uid]: { memberId: marta.uid, response: 'declined' } };
    await addItem('meetings', 'Cancelled', { ...interval, status: 'cancelled' });
    await addItem('meetings', 'Declined', { ...interval, status: 'invited', attendees });
    await addSourceEvent('Hidden', { isVisible: false });
    expect(listCitedTitles(await marta.ask(QUESTION))).toEqual([]);
  });

  test('lists once a meeting that also arrives in a feed', async () => {
    await addItem('meetings', 'Review', {
      ...buildInterval('2027-01-14T15'),
      icsUid: 'review@example.com',
    });
    await addSourceEvent('Review', {}, { externalUid: 'review@example.com' });
    expect((await marta.ask(QUESTION)).citations).toMatchObject([{ collection: 'meetings' }]);
  });

  test('finds the next meeting with a person', async () => {
    const attendees = { jon: { memberId: 'jon', name: 'Jon Larrea', email: 'jon@example.com' } };
    await addItem('meetings', 'Ended', { ...buildInterval('2027-01-13T06'), attendees });
    await addItem('meetings', 'Alone', buildInterval('2027-01-14T10'));
    await addItem('meetings', 'Budget', { ...buildInterval('2027-01-25T10'), attendees });
    await addItem('meetings', 'Later', { ...buildInterval('2027-02-25T10'), attendees });
    expect(listCitedTitles(await marta.ask('When is my next meeting with Jon?'))).toEqual([
      'Budget',
    ]);
  });
});
