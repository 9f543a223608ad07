import { addTask, openBoard } from '../support/app/board';
import { launchSignedIn, server } from '../support/app/launchApp';
import { waitForDocuments } from '../support/app/waitForDocuments';
import { waitUntil } from '../support/waitUntil';

const TASK_FIELDS = {
  projectId: 'inbox',
  title: 'Sign the lease',
  status: 'todo',
  position: 1,
  description: 'First\n\nSecond',
};

let member;
let taskId;
let app;

beforeEach(async () => {
  member = await server.createMember();
  taskId = await addTask(member, TASK_FIELDS);
  app = await launchSignedIn(member);
  await openBoard(app);
  await app.pressText('Sign the lease');
});

test('a remote edit merges into the description while it is being typed', async () => {
  await app.fillField('Description', 'First, typed here\n\nSecond');
  const remoteFields = { ...TASK_FIELDS, description: 'First\n\nSecond, typed elsewhere' };
  app.device.setOnline(false);

  await server.addDocument(member, 'tasks', remoteFields, taskId);
  app.device.setOnline(true);

  await waitUntil(() =>
    expect(app.getByLabelText('Description').props.value).toBe(
      'First, typed here\n\nSecond, typed elsewhere',
    ),
  );
});

test('the echo of a saved title leaves the typed text as it is', async () => {
  await app.fillField('Title', 'Sign the ');

  await waitForDocuments(member, 'tasks', [{ title: 'Sign the' }]);

  expect(app.getByLabelText('Title').props.value).toBe('Sign the ');
});

test('a title over 200 characters stays in the field, with the limit', async () => {
  await app.fillField('Title', 'x'.repeat(201));

  expect(await app.findByText('Use 200 characters at most.')).toBeTruthy();
  expect(app.getByLabelText('Title').props.value).toHaveLength(201);
});

test('checklist items can be added, ticked and reordered', async () => {
  for (const text of ['Print', 'Sign']) {
    await app.fillField('Add an item', text);
    await app.submitField('Add an item');
  }

  await app.pressLabel('Print');
  await app.pressLabel('Options for Sign');
  await app.pressText('Move up');

  await waitUntil(async () => {
    const items = await server.listDocuments(`users/${member.uid}/checklistItems`);
    expect(items.sort((first, second) => first.position - second.position)).toMatchObject([
      { text: 'Sign', done: false },
      { text: 'Print', done: true },
    ]);
  });
});

test('a comment is saved', async () => {
  await app.fillField('Add a comment', 'Sent to Jon');
  await app.pressLabel('Send comment');

  await waitForDocuments(member, 'comments', [{ taskId, body: 'Sent to Jon' }]);
});

test('the task moves to another project', async () => {
  const projectId = await server.addDocument(member, 'projects', { name: 'Lisbon office' });

  await app.pressText('Project');
  await app.pressText('Lisbon office');

  await waitForDocuments(member, 'tasks', [{ projectId }]);
});

test('deleting the task can be undone', async () => {
  await app.pressLabel('Delete task');
  await waitForDocuments(member, 'tasks', [{ trashedAt: expect.any(String) }]);

  await app.pressText('Undo');

  await waitForDocuments(member, 'tasks', [{ trashedAt: null }]);
});
