import { findEventOccurrence } from '../../functions/domain/calendar/occurrences';
import { createSchedule, fromSchedule } from '../../functions/domain/calendar/schedule';
import { buildDraft } from '../../functions/domain/meetings/buildDraft';
import { listCalendarDays, selectCalendarData } from '../../src/store/calendar/calendarSelectors';
import { deleteEvent, updateEvent } from '../../src/store/calendar/eventThunks';
import { applyEdits, buildCreateEdit } from '../../src/store/documents/edits';
import { takeMinutes } from '../../src/store/meetings/meetingThunks';
import { setUpWorkspace } from '../support/sync/setUpWorkspace';
import { waitUntil } from '../support/waitUntil';

const workspace = setUpWorkspace();

const MARCH = { startDate: '2027-03-01', endDate: '2027-04-01' };

const createInterval = (date, time) =>
  fromSchedule(createSchedule({ date, time }, 'Europe/Madrid'));

const addEvent = (eventId, date, fields) =>
  workspace.addDocument('events', eventId, {
    title: 'Sync',
    ...createInterval(date, '09:00'),
    ...fields,
  });

const listItems = (app, range = MARCH) =>
  listCalendarDays(selectCalendarData(app.getState()), range).flatMap(({ date, items }) =>
    items.map(({ startTime, title }) => `${date.slice(5)} ${startTime} ${title}`),
  );

/** Sends the device's edits, and lists the items after the server has accepted them. */
async function listSyncedItems(app, range) {
  await app.synchronize();
  return listItems(app, range);
}

const getTarget = (scope, occurrenceDate = '2027-03-22') => ({
  eventId: 'series',
  occurrenceDate,
  scope,
});

describe('a weekly series from 15 March', () => {
  let app;
  beforeEach(async () => {
    await addEvent('series', '2027-03-15', { recurrenceRule: 'FREQ=WEEKLY' });
    app = await workspace.launchOffline();
  });

  test.each([
    ['this', ['03-15 09:00 Sync', '03-23 11:00 Sync', '03-29 09:00 Sync']],
    ['following', ['03-15 09:00 Sync', '03-23 11:00 Sync', '03-30 11:00 Sync']],
    ['all', ['03-16 11:00 Sync', '03-23 11:00 Sync', '03-30 11:00 Sync']],
  ])('moved offline with the scope %s shows each occurrence once', async (scope, expected) => {
    app.dispatch(updateEvent(getTarget(scope), createInterval('2027-03-23', '11:00')));
    expect(await listSyncedItems(app)).toEqual(expected);
  });

  test.each([
    ['this', ['03-15 09:00 Sync', '03-29 09:00 Sync']],
    ['following', ['03-15 09:00 Sync']],
    ['all', []],
  ])('deleted with the scope %s has no entry for those dates', async (scope, expected) => {
    app.dispatch(deleteEvent(getTarget(scope)));
    expect(await listSyncedItems(app)).toEqual(expected);
  });

  test.each(['this', 'following', 'all'])('is whole after Undo of the scope %s', async (scope) => {
    app.dispatch(deleteEvent(getTarget(scope)));
    app.dispatch(applyEdits(app.getState().toasts.latestToast.undoEdits));
    expect(await listSyncedItems(app)).toHaveLength(3);
  });

  test('deleted from its first occurrence on goes to Trash', () => {
    app.dispatch(deleteEvent(getTarget('following', '2027-03-15')));
    expect(app.getDocument('events', 'series').trashedAt).not.toBeNull();
  });

  test('keeps a deleted occurrence deleted when all move', async () => {
    app.dispatch(deleteEvent(getTarget('this')));
    app.dispatch(
      updateEvent(getTarget('all', '2027-03-29'), createInterval('2027-03-30', '09:00')),
    );
    expect(await listSyncedItems(app)).toEqual(['03-16 09:00 Sync', '03-30 09:00 Sync']);
  });

  test('renames its moved occurrence with it', () => {
    app.dispatch(updateEvent(getTarget('this'), createInterval('2027-03-23', '11:00')));
    app.dispatch(updateEvent(getTarget('all', '2027-03-15'), { title: 'Plan' }));
    expect(listItems(app)).toEqual(['03-15 09:00 Plan', '03-23 11:00 Plan', '03-29 09:00 Plan']);
  });

  test('deletes its moved occurrence with it', () => {
    app.dispatch(updateEvent(getTarget('this'), createInterval('2027-03-23', '11:00')));
    app.dispatch(deleteEvent(getTarget('all', '2027-03-15')));
    expect(listItems(app)).toEqual([]);
  });

  test('with its rule removed keeps the edited occurrence', () => {
    app.dispatch(updateEvent(getTarget('all'), { recurrenceRule: null }));
    expect(listItems(app)).toEqual(['03-22 09:00 Sync']);
  });

  test('shows an occurrence with minutes once, as its meeting', () => {
    const event = app.getDocument('events', 'series');
    app.dispatch(takeMinutes(event, findEventOccurrence(event, '2027-03-22')));
    const items = listCalendarDays(selectCalendarData(app.getState()), MARCH).flatMap(
      (day) => day.items,
    );
    expect(items.map(({ collection }) => collection)).toEqual(['events', 'meetings', 'events']);
  });

  test('merges the edits of one occurrence on two offline devices', async () => {
    const otherApp = await workspace.launchOffline();
    app.dispatch(updateEvent(getTarget('this'), { title: 'Plan' }));
    otherApp.dispatch(updateEvent(getTarget('this'), createInterval('2027-03-23', '11:00')));

    await app.synchronize();
    await otherApp.synchronize();

    await waitUntil(() =>
      expect(listItems(app)).toEqual(['03-15 09:00 Sync', '03-23 11:00 Plan', '03-29 09:00 Sync']),
    );
  });

  test('keeps the deletions of different occurrences on two offline devices', async () => {
    const otherApp = await workspace.launchOffline();
    app.dispatch(deleteEvent(getTarget('this')));
    otherApp.dispatch(deleteEvent(getTarget('this', '2027-03-29')));

    await app.synchronize();
    await otherApp.synchronize();

    await waitUntil(() => expect(listItems(app)).toEqual(['03-15 09:00 Sync']));
  });
});

test('moving a series with named weekdays moves the weekdays', async () => {
  await addEvent('series', '2027-03-22', {
    recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20270324',
  });
  const app = await workspace.launchOffline();
  app.dispatch(updateEvent(getTarget('all'), createInterval('2027-03-23', '09:00')));
  expect(listItems(app)).toEqual(['03-23 09:00 Sync', '03-25 09:00 Sync']);
});

describe('a monthly series', () => {
  const QUARTER = { startDate: '2027-01-01', endDate: '2027-04-01' };

  test('on the 31st that is split in February returns to the 31st', async () => {
    await addEvent('series', '2027-01-31', { recurrenceRule: 'FREQ=MONTHLY' });
    const app = await workspace.launchOffline();
    app.dispatch(updateEvent(getTarget('following', '2027-02-28'), { title: 'Plan' }));
    expect(listItems(app, QUARTER)).toEqual([
      '01-31 09:00 Sync',
      '02-28 09:00 Plan',
      '03-31 09:00 Plan',
    ]);
  });

  test('on the 31st keeps that day when its time is changed in February', async () => {
    await addEvent('series', '2027-01-31', { recurrenceRule: 'FREQ=MONTHLY' });
    const app = await workspace.launchOffline();
    app.dispatch(
      updateEvent(getTarget('following', '2027-02-28'), createInterval('2027-02-28', '11:00')),
    );
    expect(listItems(app, QUARTER)).toEqual([
      '01-31 09:00 Sync',
      '02-28 11:00 Sync',
      '03-31 11:00 Sync',
    ]);
  });

  test('from February that is moved to the 31st is on that day in March', async () => {
    await addEvent('series', '2027-02-22', { recurrenceRule: 'FREQ=MONTHLY' });
    const app = await workspace.launchOffline();
    app.dispatch(updateEvent(getTarget('all'), createInterval('2027-03-31', '09:00')));
    expect(listItems(app, QUARTER)).toEqual(['02-28 09:00 Sync', '03-31 09:00 Sync']);
  });
});

describe('the events of a source', () => {
  const addSource = (isVisible) =>
    workspace.addDocument('calendarSources', 'source', {
      name: 'Work',
      color: '#00897B',
      isVisible,
    });
  const addFeedEvent = (date, externalUid) =>
    addEvent(`feed-${date}`, date, { sourceId: 'source', externalUid });

  function addMeeting(app, fields) {
    const profile = app.getDocument('profile', workspace.member.uid);
    const draft = buildDraft('meeting', profile, {
      title: 'Review',
      ...createInterval('2027-03-22', '09:00'),
      ...fields,
    });
    app.dispatch(applyEdits([buildCreateEdit('meetings', 'meeting', draft)]));
  }

  test('are left out while it is hidden', async () => {
    await addSource(false);
    await addFeedEvent('2027-03-22', 'uid');
    expect(listItems(await workspace.launchOffline())).toEqual([]);
  });

  test('leave out a meeting’s copy, even before the feed follows its move', async () => {
    await addSource(true);
    await addFeedEvent('2027-03-19', 'meeting@pauta');
    const app = await workspace.launchOffline();
    addMeeting(app);
    expect(listItems(app)).toEqual(['03-22 09:00 Review']);
  });

  test('leave out only the occurrence that was imported as a meeting', async () => {
    await addSource(true);
    await addFeedEvent('2027-03-22', 'uid');
    await addFeedEvent('2027-03-29', 'uid');
    const app = await workspace.launchOffline();
    addMeeting(app, { icsUid: 'uid' });
    expect(listItems(app)).toEqual(['03-22 09:00 Review', '03-29 09:00 Sync']);
  });
});
