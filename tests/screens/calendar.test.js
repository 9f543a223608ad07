import { act, fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSchedule, fromSchedule } from '../../functions/domain/calendar/schedule';
import { addDays, toInstant, toLocalDateTime } from '../../functions/domain/dates';
import { HOUR_MS } from '../../functions/domain/durations';
import { createDateFormat } from '../../src/i18n/createDateFormat';
import { toOffset } from '../../src/screens/calendar/views/timelineMetrics';
import { addTask } from '../support/app/board';
import { createPhone, launchSignedIn, server } from '../support/app/launchApp';
import { waitForDocuments } from '../support/app/waitForDocuments';
import { waitUntil } from '../support/waitUntil';

const MADRID = 'Europe/Madrid';

const getDate = (dayOffset = 0, timeZone = MADRID) =>
  addDays(toLocalDateTime(Date.now(), timeZone).date, dayOffset);
const formatLongDate = (date) => createDateFormat('en', MADRID, date).formatDate(date, 'long');
const createInterval = (date, time, timeZone = MADRID) =>
  fromSchedule(createSchedule({ date, time }, timeZone));
const createPhoneIn = (timeZone) =>
  createPhone({ localization: { getLanguageCodes: () => ['en'], getTimeZone: () => timeZone } });

let member;
beforeEach(async () => {
  member = await server.createMember();
});

const addEvent = (fields) =>
  server.addDocument(member, 'events', {
    title: 'Site visit',
    ...createInterval(getDate(), '15:00'),
    ...fields,
  });

async function openView(viewName, device) {
  const app = await launchSignedIn(member, device);
  await app.openTab('Calendar');
  await app.openTab(viewName);
  return app;
}

async function pickValue(app, chipLabel, instant) {
  await app.pressLabel(chipLabel);
  fireEvent(await app.findByTestId('date-time-picker'), 'valueChange', {}, new Date(instant));
  if (Platform.OS === 'ios') await app.pressText('Done');
}

const expectProfile = (expectedFields) =>
  waitUntil(async () => {
    const profile = await server.context.db.doc(`users/${member.uid}`).get();
    expect(profile.data()).toMatchObject(expectedFields);
  });

test('tapping an empty slot offline creates an event there, which syncs later', async () => {
  const app = await openView('Week');
  app.device.setOnline(false);
  const slots = await app.findByLabelText(`New event: ${formatLongDate(getDate())}`);
  fireEvent(slots, 'pressIn', { nativeEvent: { locationY: toOffset(14 * 60 + 40) } });
  await app.pressLabel(`New event: ${formatLongDate(getDate())}`);
  await app.fillField('Title', 'Site visit');
  await app.pressText('Save');
  await app.findByLabelText(/^Site visit, .*14:30 – 15:30/);

  app.device.setOnline(true);

  await waitForDocuments(member, 'events', [
    { title: 'Site visit', ...createInterval(getDate(), '14:30'), reminders: [15] },
  ]);
});

test('a swipe turns the page, and Today returns', async () => {
  await addEvent(createInterval(getDate(7), '15:00'));
  const app = await openView('Week');
  await app.findByTestId('current-time');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('calendar-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX: -400, velocityX: 0 },
    ]),
  );
  await app.findByLabelText(/^Site visit, /);
  expect(app.queryByTestId('current-time')).toBeNull();

  await app.pressLabel('Go to today');
  expect(await app.findByTestId('current-time')).toBeTruthy();
});

test.each(['Month', 'List'])('%s shows a task that is due', async (viewName) => {
  await addTask(member, { title: 'Approve the budget', dueAt: getDate() });
  const app = await openView(viewName);
  expect(await app.findByText('Task · Inbox')).toBeTruthy();
});

test('an end before the start is explained, and not saved', async () => {
  const app = await openView('Month');
  await app.pressLabel('New event');
  await app.fillField('Title', 'Site visit');
  await pickValue(app, /^End date/, `${getDate(-2)}T12:00:00Z`);

  await app.pressText('Save');

  expect(await app.findByText('The end is before the start.')).toBeTruthy();
  await app.pressLabel('Close');
  expect(await app.findByText('Discard your changes?')).toBeTruthy();
});

test('editing one occurrence leaves the rest of its series', async () => {
  await addEvent({ ...createInterval(getDate(-7), '15:00'), recurrenceRule: 'FREQ=WEEKLY' });
  const app = await openView('Day');
  await app.pressLabel(/^Site visit, /);
  await app.pressLabel('Edit event');
  await app.fillField('Title', 'Handover');
  await app.pressText('Save');

  await app.pressText('This event');

  await app.findByText('Edited apart from its series');
  await app.pressLabel('Back');
  await app.findByLabelText(/^Handover, /);
  expect(app.queryByLabelText(/^Site visit, /)).toBeNull();
  await app.openTab('Week');
  await app.pressLabel('Next week');
  expect(await app.findByLabelText(/^Site visit, /)).toBeTruthy();
});

test.each([MADRID, 'America/Los_Angeles', 'Pacific/Auckland'])(
  'an all-day event keeps its date through view and edit in %s',
  async (timeZone) => {
    const interval = createInterval(getDate(0, timeZone), null);
    await addEvent(interval);
    const app = await openView('Day', createPhoneIn(timeZone));
    await app.pressLabel(/^Site visit, .*All day/);
    await app.pressLabel('Edit event');
    await app.fillField('Title', 'Holiday');

    await app.pressText('Save');

    await waitForDocuments(member, 'events', [{ title: 'Holiday', ...interval }]);
  },
);

test('an event in another time zone shows both times', async () => {
  await addEvent(createInterval(getDate(), '15:00', 'Europe/Lisbon'));
  const app = await openView('Day');

  await app.pressLabel(/^Site visit, /);

  expect(await app.findByText(/15:00 – 16:00 \(Lisbon\)$/)).toBeTruthy();
  expect(app.getByText(/, 16:00 – 17:00$/)).toBeTruthy();
});

test('Home shows the next event', async () => {
  const [startAt, endAt] = [2, 3].map((hourCount) => toInstant(Date.now() + hourCount * HOUR_MS));
  await addEvent({ startAt, endAt });
  const app = await launchSignedIn(member);
  await app.findByText(/^Next · /);
  expect(app.getAllByText('Site visit')).toHaveLength(1);
});

test('an event offers to take minutes, and is then a meeting on Home', async () => {
  const [startAt, endAt] = [2, 3].map((hourCount) => toInstant(Date.now() + hourCount * HOUR_MS));
  await addEvent({ startAt, endAt });
  const app = await launchSignedIn(member);
  await app.pressText('Site visit');

  await app.pressText('Take minutes');

  await app.findByText('Agreements');
  await app.pressLabel('Back');
  await app.findByText('Open minutes');
  await app.pressLabel('Back');
  await app.findByText('Agenda');
  expect(app.getAllByText('Site visit')).toHaveLength(1);
});

test('a day of Home’s week strip opens in the calendar', async () => {
  await addEvent();
  const app = await launchSignedIn(member);
  await app.pressLabel(`${formatLongDate(getDate())}, 1 item`);
  expect(await app.findByLabelText(/^Site visit, .*15:00 – 16:00/)).toBeTruthy();
});

test('quick add creates an event', async () => {
  const app = await launchSignedIn(member);
  await app.pressLabel('Quick add');
  await app.pressText('Event');
  await app.fillField('What do you want to add?', 'Site visit tomorrow at 15:00');

  await app.pressText('Add');

  await waitForDocuments(member, 'events', [
    { title: 'Site visit', ...createInterval(getDate(1), '15:00') },
  ]);
});

describe('the member’s time zone', () => {
  test('follows the phone', async () => {
    await launchSignedIn(member, createPhoneIn('Asia/Tokyo'));
    await expectProfile({ timeZone: 'Asia/Tokyo' });
  });

  test('moves the calendar’s times once it is pinned in Settings', async () => {
    await addEvent();
    const app = await launchSignedIn(member);
    await app.openTab('More');
    await app.pressText('Settings');
    await app.pressText('Time zone');
    await app.fillField('Search for a city', 'portugal');
    await app.pressText('Lisbon');
    await expectProfile({ timeZone: 'Europe/Lisbon', preferences: { isTimeZonePinned: true } });

    await app.pressLabel('Back');
    await app.openTab('Calendar');
    await app.openTab('List');

    expect(await app.findByText('15:00 Madrid')).toBeTruthy();
    expect(app.getByText('14:00')).toBeTruthy();
  });
});

test('public holidays of the chosen country show after an offline restart', async () => {
  async function openNewYear(app) {
    await app.openTab('Calendar');
    const year = Number(getDate().slice(0, 4));
    fireEvent.press(await app.findByHintText('Go to a month'));
    await app.pressLabel(`January ${year}`);
    return app.findByText('Public holiday');
  }
  const app = await launchSignedIn(member);
  await app.openTab('More');
  await app.pressText('Settings');
  await app.pressText('Public holidays');
  await app.pressText('Country');
  await app.pressText('Spain');
  await app.findByText('Show in the calendar');
  await app.pressLabel('Back');
  await app.pressLabel('Back');
  await openNewYear(app);

  app.device.setOnline(false);

  expect(await openNewYear(await app.restart())).toBeTruthy();
});
