import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { HOUR_MS } from '../../functions/domain/durations';
import {
  applyEdits,
  buildDeleteEdit,
  createDocument,
  trashDocument,
  updateDocument,
} from '../../src/store/documents/edits';
import { mergeOverflowDraft } from '../../src/store/notes/overflowDrafts';
import { createTestDevice } from '../support/createTestDevice';
import { setUpWorkspace } from '../support/sync/setUpWorkspace';
import { waitUntil } from '../support/waitUntil';

const workspace = setUpWorkspace();

// Longer than the error of a measured clock offset.
const EDIT_INTERVAL_MS = 100;

/** Edits a task on two offline devices, first on `earlierApp`. `laterApp` then reconnects first. */
async function editOnTwoDevices(earlierChanges, laterChanges, { earlierSkewMs = 0 } = {}) {
  const earlierDevice = createTestDevice();
  earlierDevice.clock.skewMs = earlierSkewMs;
  const earlierApp = await workspace.launchOffline(earlierDevice);
  const laterApp = await workspace.launchOffline();
  earlierApp.dispatch(updateDocument('tasks', 'task', earlierChanges));
  await waitForTimeout(EDIT_INTERVAL_MS);
  laterApp.dispatch(updateDocument('tasks', 'task', laterChanges));
  await laterApp.synchronize();
  await earlierApp.synchronize();
  return { earlierApp, laterApp, task: await workspace.readDocument('tasks', 'task') };
}

beforeEach(() => workspace.addTask('task', { description: 'First\n\nSecond' }));

test('edits to different fields both survive, with one clock an hour wrong', async () => {
  const { task } = await editOnTwoDevices(
    { title: 'Sign the contract' },
    { priority: 'high' },
    { earlierSkewMs: -HOUR_MS },
  );

  expect(task).toMatchObject({ title: 'Sign the contract', priority: 'high' });
});

test('the edit that was made last wins, although it arrived first', async () => {
  const { earlierApp, task } = await editOnTwoDevices({ status: 'review' }, { status: 'done' });

  expect(task.status).toBe('done');
  expect(earlierApp.getDocument('tasks', 'task').status).toBe('done');
  expect(earlierApp.getToastKey()).toBe('sync.conflictLost');
});

test('a clock that is an hour fast does not make an edit the latest', async () => {
  const { task } = await editOnTwoDevices(
    { status: 'review' },
    { status: 'done' },
    { earlierSkewMs: HOUR_MS },
  );

  expect(task.status).toBe('done');
});

test('edits to different paragraphs both survive, on both devices', async () => {
  const { laterApp, task } = await editOnTwoDevices(
    { description: 'First, edited\n\nSecond' },
    { description: 'First\n\nSecond, edited' },
  );

  expect(task.description).toBe('First, edited\n\nSecond, edited');
  await waitUntil(() =>
    expect(laterApp.getDocument('tasks', 'task').description).toBe(task.description),
  );
  expect(await workspace.listDocuments('conflictCopies')).toEqual([]);
});

test('of two edits to one line, the earlier becomes a conflict copy', async () => {
  const { task } = await editOnTwoDevices(
    { description: 'Earlier\n\nSecond' },
    { description: 'Later\n\nSecond' },
  );

  expect(task.description).toBe('Later\n\nSecond');
  expect(await workspace.listDocuments('conflictCopies')).toMatchObject([
    { documentId: 'task', field: 'description', text: 'Earlier\n\nSecond' },
  ]);
});

test('an over-limit draft that conflicts with the stored text keeps it as a conflict copy', async () => {
  const app = await workspace.launchOffline();
  const location = { collection: 'tasks', documentId: 'task', field: 'description' };
  const draft = { baseText: 'Base', text: 'Draft' };

  const text = app.dispatch(mergeOverflowDraft({ ...location, draft, currentText: 'Elsewhere' }));
  await app.synchronize();

  expect(text).toBe('Draft');
  expect(await workspace.listDocuments('conflictCopies')).toMatchObject([{ text: 'Elsewhere' }]);
});

describe('a task that another device deleted permanently', () => {
  let app;
  beforeEach(async () => {
    app = await workspace.launchOffline();
    const otherApp = await workspace.launchOffline();
    otherApp.dispatch(applyEdits([buildDeleteEdit('tasks', 'task')]));
    await otherApp.synchronize();
  });

  test('leaves this device', async () => {
    await app.synchronize();

    await waitUntil(() => expect(app.getDocument('tasks', 'task')).toBeNull());
  });

  test('is in Trash with an edit that was made offline', async () => {
    app.dispatch(updateDocument('tasks', 'task', { title: 'Edited offline' }));
    await app.synchronize();

    expect(await workspace.readDocument('tasks', 'task')).toMatchObject({
      title: 'Edited offline',
      trashedAt: expect.any(String),
    });
    expect(app.getToastKey()).toBe('sync.restoredToTrash');
  });

  test('is in Trash after a comment that was added offline', async () => {
    app.dispatch(createDocument('comments', { taskId: 'task', body: 'Added offline' }));
    await app.synchronize();

    expect((await workspace.readDocument('tasks', 'task')).trashedAt).toEqual(expect.any(String));
    expect(await workspace.listDocuments('comments')).toMatchObject([{ body: 'Added offline' }]);
  });
});

test('a deletion made offline does not discard an edit that the device has not seen', async () => {
  const app = await workspace.launchOffline();
  const otherApp = await workspace.launchOffline();
  app.dispatch(trashDocument('tasks', 'task'));
  app.dispatch(applyEdits([buildDeleteEdit('tasks', 'task')]));
  otherApp.dispatch(updateDocument('tasks', 'task', { title: 'Still needed' }));
  await otherApp.synchronize();

  await app.synchronize();

  expect(app.getDocument('tasks', 'task').title).toBe('Still needed');
});
