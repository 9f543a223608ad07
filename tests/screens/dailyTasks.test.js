import { addDays, toLocalDateTime } from '../../functions/domain/dates';
import { addTask } from '../support/app/board';
import { launchSignedIn, server } from '../support/app/launchApp';
import { waitForDocuments } from '../support/app/waitForDocuments';

const getDate = (dayOffset) =>
  addDays(toLocalDateTime(Date.now(), 'Europe/Madrid').date, dayOffset);

let member;
beforeEach(async () => {
  member = await server.createMember();
});

describe('quick add', () => {
  async function typeTask(text) {
    const app = await launchSignedIn(member);
    await app.pressLabel('Quick add');
    await app.fillField('What do you want to add?', text);
    return app;
  }

  test('saves what it read from the text', async () => {
    const app = await typeTask('Call supplier tomorrow #ops !high');

    await app.pressText('Add');

    await waitForDocuments(member, 'tasks', [
      { title: 'Call supplier', dueAt: getDate(1), tags: ['ops'], priority: 'high' },
    ]);
  });

  test('turns a pressed chip back into text', async () => {
    const app = await typeTask('Order the #ops badges');

    await app.pressLabel(/^Keep as text/);
    await app.pressText('Add');

    await waitForDocuments(member, 'tasks', [{ title: 'Order the #ops badges', tags: [] }]);
  });
});

describe('with two overdue tasks', () => {
  let app;
  beforeEach(async () => {
    await addTask(member, { title: 'Sign the lease', dueAt: getDate(-2) });
    await addTask(member, { title: 'Order desks', dueAt: getDate(-2) });
    app = await launchSignedIn(member);
    await app.findByText('Order desks');
    await app.findByText('Sign the lease');
  });

  test('completing one can be undone', async () => {
    await app.pressLabel('Complete Sign the lease');
    await app.findByText('Task completed');
    expect(app.queryByText('Sign the lease')).toBeNull();

    await app.pressText('Undo');

    expect(await app.findByText('Sign the lease')).toBeTruthy();
  });

  test('one action reschedules both', async () => {
    await app.openTab('Tasks');
    await app.pressLabel('Overdue, 2');

    await app.pressText('Reschedule all');
    await app.pressText('Tomorrow');

    await waitForDocuments(member, 'tasks', [{ dueAt: getDate(1) }, { dueAt: getDate(1) }]);
  });

  test('an edit made offline is counted in the banner', async () => {
    app.device.setOnline(false);

    await app.pressLabel('Complete Sign the lease');

    expect(await app.findByText('You’re offline. 1 change will sync later.')).toBeTruthy();
  });
});

describe('a task in Trash', () => {
  let app;
  beforeEach(async () => {
    await addTask(member, { title: 'Sign the lease', trashedAt: new Date().toISOString() });
    app = await launchSignedIn(member);
    await app.openTab('More');
    await app.pressText('Trash');
    await app.pressText('Sign the lease');
  });

  test('can be restored', async () => {
    await app.pressText('Restore');

    await waitForDocuments(member, 'tasks', [{ trashedAt: null }]);
  });

  test('is deleted permanently with its comments', async () => {
    const [task] = await server.listDocuments(`users/${member.uid}/tasks`);
    await server.addDocument(member, 'comments', { taskId: task.id, body: 'Sent to Jon' });

    await app.pressText('Delete for good');
    await app.findByText('Delete this for good?');
    await app.pressText('Delete for good');

    await waitForDocuments(member, 'comments', []);
  });
});
