import { AppState } from 'react-native';
import { createFakePushService } from '../../dev/createFakePushService';
import { toInstant } from '../../functions/domain/dates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/durations';
import { MAX_SCHEDULED_COUNT } from '../../src/store/reminders/reminderSelectors';
import { createPhone, launchSignedIn, server } from '../support/app/launchApp';
import { waitUntil } from '../support/waitUntil';

const DUE_MS = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS + DAY_MS;
const REMIND_MS = DUE_MS - 15 * MINUTE_MS;

const addTask = (member, fields) =>
  server.addDocument(member, 'tasks', {
    title: 'Pay rent',
    projectId: 'inbox',
    status: 'todo',
    position: 0,
    dueAt: toInstant(DUE_MS),
    ...fields,
  });

const listScheduled = (app) => app.device.pushService.listScheduledReminders();

const expectFireTimes = (app, expected) =>
  waitUntil(async () =>
    expect((await listScheduled(app)).map(({ fireAtMs }) => fireAtMs)).toEqual(expected),
  );

function returnToForeground() {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls)
    if (eventName === 'change') listener('active');
}

async function launchWithTask(device) {
  const member = await server.createMember();
  const taskId = await addTask(member);
  return { member, taskId, app: await launchSignedIn(member, device) };
}

async function launchWithReminder() {
  const session = await launchWithTask();
  await expectFireTimes(session.app, [REMIND_MS]);
  const [reminder] = await listScheduled(session.app);
  return { ...session, reminder };
}

async function openSettings(app) {
  await app.openTab('More');
  await app.pressText('Settings');
}

beforeEach(() => AppState.addEventListener.mockClear());

test('permission is asked when the first reminder needs it', async () => {
  const member = await server.createMember();
  const device = createPhone();
  const getPermission = jest.spyOn(device.pushService, 'getPermission');
  const app = await launchSignedIn(member, device);
  await waitUntil(() => expect(getPermission).toHaveBeenCalled());
  expect(device.pushService.registerCount).toBe(0);

  await addTask(member);
  await expectFireTimes(app, [REMIND_MS]);
  expect(device.pushService.registerCount).toBe(1);
});

test('moving a task replaces its reminder, and completing it cancels that', async () => {
  const { app, member, taskId } = await launchWithReminder();
  const replaceTask = (changes) =>
    server.addDocument(
      member,
      'tasks',
      { title: 'Pay rent', projectId: 'inbox', position: 0, ...changes },
      taskId,
    );
  const dueAt = toInstant(DUE_MS + HOUR_MS);
  await replaceTask({ status: 'todo', dueAt });
  await expectFireTimes(app, [REMIND_MS + HOUR_MS]);
  await replaceTask({ status: 'done', dueAt });
  await expectFireTimes(app, []);
});

test('pressing a notification opens its task', async () => {
  const { app, reminder } = await launchWithReminder();
  app.device.pushService.respondToReminder(reminder.id, 'open');
  expect(await app.findByDisplayValue('Pay rent')).toBeTruthy();
});

test('a notification that launches the app opens its task', async () => {
  const { app, reminder } = await launchWithReminder();
  jest.spyOn(app.device.pushService, 'subscribe').mockImplementationOnce((onResponse) => {
    onResponse({ action: 'open', reminder });
    return () => {};
  });
  const restartedApp = await app.restart();
  expect(await restartedApp.findByDisplayValue('Pay rent')).toBeTruthy();
});

test('a snoozed reminder returns in ten minutes, and survives the next refill', async () => {
  const { app, member, reminder } = await launchWithReminder();
  app.device.clock.now = () => REMIND_MS;
  app.device.pushService.respondToReminder(reminder.id, 'snooze');
  await expectFireTimes(app, [REMIND_MS + 10 * MINUTE_MS]);
  await addTask(member, { dueAt: toInstant(DUE_MS + HOUR_MS) });
  await expectFireTimes(app, [REMIND_MS + 10 * MINUTE_MS, REMIND_MS + HOUR_MS]);
});

test('of 200 reminders the soonest are scheduled, and the set refills on foreground', async () => {
  const member = await server.createMember();
  const listFireTimes = (firstDay) =>
    Array.from({ length: MAX_SCHEDULED_COUNT }, (_, day) => DUE_MS + (firstDay + day) * DAY_MS);
  await server.addDocument(member, 'events', {
    title: 'Stand-up',
    startAt: toInstant(DUE_MS),
    endAt: toInstant(DUE_MS),
    timeZone: 'UTC',
    recurrenceRule: `FREQ=DAILY;UNTIL=${toInstant(DUE_MS + 199 * DAY_MS)
      .slice(0, 10)
      .replace(/-/g, '')}`,
    reminders: [0],
  });
  const app = await launchSignedIn(member);
  await expectFireTimes(app, listFireTimes(0));

  for (const { id } of (await listScheduled(app)).slice(0, 10))
    await app.device.pushService.cancelReminder(id);
  app.device.clock.skewMs = 10 * DAY_MS + HOUR_MS;
  returnToForeground();
  await expectFireTimes(app, listFireTimes(10));
});

test('the default offset in Settings moves the reminder', async () => {
  const { app } = await launchWithReminder();
  await openSettings(app);
  await app.pressText('Default reminder');
  await app.pressText('1 hour before');
  await expectFireTimes(app, [DUE_MS - HOUR_MS]);
});

test('turning push off in Settings cancels the reminders', async () => {
  const { app } = await launchWithReminder();
  await openSettings(app);
  await app.pressText('Push reminders');
  await expectFireTimes(app, []);
});

test('a revoked member’s reminders are removed from the phone', async () => {
  const { app, member } = await launchWithReminder();
  await server.context.db.doc(`users/${member.uid}`).update('status', 'revoked');
  await expectFireTimes(app, []);
});

describe('with permission denied', () => {
  const createDenyingPhone = () =>
    createPhone({ pushService: createFakePushService({ permissionAnswer: 'denied' }) });

  test('the banner switches to email only', async () => {
    const { app, member } = await launchWithTask(createDenyingPhone());
    await app.pressText('Email only');
    await waitUntil(async () => {
      const profile = await server.context.db.doc(`users/${member.uid}`).get();
      expect(profile.get('preferences')).toMatchObject({
        hasPushReminders: false,
        hasEmailReminders: true,
      });
    });
    expect(app.queryByText('Notifications are off')).toBeNull();
  });

  test('allowing it in the system’s settings schedules the reminders', async () => {
    const { app } = await launchWithTask(createDenyingPhone());
    await app.pressText('Turn on');
    returnToForeground();
    await expectFireTimes(app, [REMIND_MS]);
  });
});
