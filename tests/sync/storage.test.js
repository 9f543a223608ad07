import { createDocument, updateDocument } from '../../src/store/documents/edits';
import { createTestDevice } from '../support/createTestDevice';
import { launchStore } from '../support/sync/launchStore';
import { setUpWorkspace, TASK_FIELDS } from '../support/sync/setUpWorkspace';
import { waitUntil } from '../support/waitUntil';

const workspace = setUpWorkspace();

const findKey = ({ storage }, keyPart) =>
  [...storage.values.keys()].find((key) => key.includes(keyPart));

const getStoredLength = ({ storage }) => [...storage.values.values()].join('').length;

describe('after one document fails to read', () => {
  let app;
  beforeEach(async () => {
    await Promise.all(['first', 'second', 'third'].map((taskId) => workspace.addTask(taskId)));
    const previousApp = await workspace.launchOffline();
    previousApp.device.storage.unreadableKeys.add(findKey(previousApp.device, 'tasks/first'));
    app = await previousApp.restart();
  });

  test('the next save erases no other item', async () => {
    app.dispatch(updateDocument('tasks', 'second', { priority: 'high' }));
    app.device.storage.unreadableKeys.clear();

    const restartedApp = await app.restart();

    expect(
      ['first', 'second', 'third'].map((id) => restartedApp.getDocument('tasks', id).priority),
    ).toEqual(['medium', 'high', 'medium']);
  });

  test('the document is read from the server again', async () => {
    await app.synchronize();

    await waitUntil(() => expect(app.getDocument('tasks', 'first')).not.toBeNull());
  });
});

test('a document edited after its eviction is there after an offline restart', async () => {
  await workspace.addTask('task');
  const app = await workspace.launchOffline();
  app.device.storage.maxTotalLength = 0;
  app.dispatch(createDocument('tasks', TASK_FIELDS));
  await waitUntil(() => expect(app.getToastKey()).toBe('sync.storageFull'));
  app.device.storage.maxTotalLength = Infinity;

  app.dispatch(updateDocument('tasks', 'task', { priority: 'high' }));

  expect((await app.restart()).getDocument('tasks', 'task').priority).toBe('high');
});

test('an unreadable outbox stops the start, and is sent once it reads again', async () => {
  const previousApp = await workspace.launchOffline();
  const taskId = previousApp.dispatch(createDocument('tasks', TASK_FIELDS));
  await previousApp.waitForStorage();
  const { unreadableKeys } = previousApp.device.storage;
  unreadableKeys.add(findKey(previousApp.device, '/outbox/'));

  const app = await previousApp.restart();
  expect(app.getState().session.status).toBe('storageError');

  unreadableKeys.clear();
  await (await app.restart()).synchronize();
  expect(await workspace.readDocument('tasks', taskId)).toBeDefined();
});

test('20 MB of unsent text survives a restart on storage that refuses values over 2 MB', async () => {
  const device = createTestDevice();
  device.setOnline(false);
  const app = await launchStore(workspace.member, device);
  const description = 'x'.repeat(20_000);
  const taskIds = Array.from({ length: 1000 }, () =>
    app.dispatch(createDocument('tasks', { ...TASK_FIELDS, description })),
  );

  const restartedApp = await app.restart();

  const isIntact = (taskId) =>
    restartedApp.getDocument('tasks', taskId).description === description;
  expect(taskIds.filter(isIntact)).toHaveLength(1000);
});

describe('when storage is full', () => {
  let app;
  let taskId;
  beforeEach(async () => {
    await workspace.addTask('synced', { description: 'x'.repeat(10_000) });
    const previousApp = await workspace.launchOffline();
    await previousApp.waitForStorage();
    previousApp.device.storage.maxTotalLength = getStoredLength(previousApp.device);
    taskId = previousApp.dispatch(
      createDocument('tasks', { ...TASK_FIELDS, description: 'y'.repeat(5000) }),
    );
    await waitUntil(() => expect(findKey(previousApp.device, '/outbox/')).toBeDefined());
    app = await previousApp.restart();
  });

  test('an unsent edit takes the space of synced documents', () => {
    expect(app.getDocument('tasks', taskId)).not.toBeNull();
    expect(app.getDocument('tasks', 'synced')).toBeNull();
  });

  test('the evicted documents return with the connection', async () => {
    await app.synchronize();

    expect(app.getDocument('tasks', 'synced')).not.toBeNull();
  });
});
