import { buildSyncedDocument, setUpRules, testOwnedCollection } from '../support/rules.js';

const rules = setUpRules();

const fields = {
  title: 'Site visit',
  startAt: '2027-01-14T14:00:00.000Z',
  endAt: '2027-01-14T15:30:00.000Z',
  timeZone: 'Europe/Lisbon',
};

describe('events', () => {
  testOwnedCollection(rules, {
    collectionName: 'events',
    fields,
    validChanges: [
      { startAt: '2027-12-29', endAt: '2027-12-30' },
      { endAt: fields.startAt },
      { recurrenceRule: 'FREQ=WEEKLY', excludedDates: { '2027-01-21': true } },
      { seriesId: 'series', seriesDate: '2027-01-14' },
      { reminders: [30, 1440], reminderChannels: ['push', 'email'] },
    ],
    invalidChanges: [
      { title: '' },
      { location: 'x'.repeat(301) },
      { startAt: '2027-01-14' },
      { endAt: '2027-01-14T13:00:00.000Z' },
      { startAt: '2027-12-29', endAt: '2027-12-29' },
      { timeZone: null },
      { excludedDates: ['2027-01-21'] },
      { excludedDates: { ...Array(2001).fill(true) } },
      { reminders: [1, 2, 3, 4, 5, 6] },
      { reminderChannels: ['sms'] },
      { sourceId: 'source' },
      { externalUid: 'uid' },
    ],
  });
});

describe('an event from a calendar source', () => {
  const data = buildSyncedDocument({ ...fields, sourceId: 'source', externalUid: 'uid' });

  test('is read-only for its owner', async () => {
    const operations = await rules.listAllowedOperations('owner', 'users/owner/events', data);
    expect(operations).toEqual(['get', 'list']);
  });
});
