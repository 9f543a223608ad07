import { listTypedTexts } from '../../functions/domain/sync/listTypedTexts';
import {
  applyEdits,
  buildUpdateEdit,
  createDocument,
  updateDocument,
} from '../../src/store/documents/edits';
import { closeSession } from '../../src/store/session/sessionThunks';
import { selectPendingCount, selectRefusedEntries } from '../../src/store/sync/syncSlice';
import { setUpWorkspace, TASK_FIELDS } from '../support/sync/setUpWorkspace';
import { waitUntil } from '../support/waitUntil';

const workspace = setUpWorkspace();

const setDescription = (description) => updateDocument('tasks', 'task', { description });

beforeEach(() => workspace.addTask('task'));

test('a task saved just before a kill reaches the server once', async () => {
  const app = await workspace.launchOffline();
  app.dispatch(createDocument('tasks', { ...TASK_FIELDS, title: 'Order desks' }));

  await (await app.restart()).synchronize();

  const titles = (await workspace.listDocuments('tasks')).map(({ title }) => title);
  expect(titles.sort()).toEqual(['Order desks', 'Sign the lease']);
});

test('consecutive edits to one field are one pending change', async () => {
  const app = await workspace.launchOffline();

  for (const text of ['A', 'Ab', 'Abc']) app.dispatch(setDescription(text));

  expect(selectPendingCount(app.getState())).toBe(1);
  await app.synchronize();
  expect((await workspace.readDocument('tasks', 'task')).description).toBe('Abc');
});

describe('after a lost acknowledgement', () => {
  let app;
  beforeEach(async () => {
    app = await workspace.launchOffline();
    app.device.lostAcknowledgementCount = 1;
    app.dispatch(setDescription('First'));
    app.device.setOnline(true);
    await waitUntil(() => expect(app.device.lostAcknowledgementCount).toBe(0));
    app.device.setOnline(false);
  });

  test('the edit is not applied again, also after a restart', async () => {
    await workspace.addTask('task', { description: 'Replaced elsewhere' });

    await (await app.restart()).synchronize();

    expect((await workspace.readDocument('tasks', 'task')).description).toBe('Replaced elsewhere');
  });

  test('the next edit to the same field is still applied', async () => {
    app.dispatch(setDescription('First and second'));

    await app.synchronize();

    expect((await workspace.readDocument('tasks', 'task')).description).toBe('First and second');
    expect(await workspace.listDocuments('conflictCopies')).toEqual([]);
  });
});

describe('a write that the rules refuse', () => {
  let app;
  beforeEach(async () => {
    await workspace.addTask('otherTask');
    app = await workspace.launchOffline();
    // The rules refuse any update of a task whose status is outside the enum.
    await workspace.getCollection('tasks').doc('task').update({ status: 'blocked' });
  });

  test('rolls back, with a toast', async () => {
    app.dispatch(setDescription('Refused text'));
    await app.synchronize();

    expect(app.getDocument('tasks', 'task').description).toBe('');
    expect(app.getToastKey()).toBe('sync.refusedToast');
  });

  test('does not block the edits behind it', async () => {
    app.dispatch(setDescription('Refused text'));
    app.dispatch(updateDocument('tasks', 'otherTask', { priority: 'low' }));
    await app.synchronize();

    expect((await workspace.readDocument('tasks', 'otherTask')).priority).toBe('low');
  });

  test('takes the edits that belong to it along', async () => {
    const edits = ['otherTask', 'task'].map((taskId) =>
      buildUpdateEdit('tasks', taskId, { priority: 'low' }),
    );
    app.dispatch(applyEdits(edits));
    await app.synchronize();

    expect((await workspace.readDocument('tasks', 'otherTask')).priority).toBe('medium');
  });

  test('keeps its text although storage was full at the refusal', async () => {
    app.dispatch(setDescription('Refused text'));
    app.dispatch(updateDocument('tasks', 'otherTask', { priority: 'low' }));
    await app.waitForStorage();
    app.device.storage.maxTotalLength = 0;
    await app.synchronize();

    const restartedApp = await app.restart();
    await restartedApp.synchronize();

    const [entry] = selectRefusedEntries(restartedApp.getState());
    expect(listTypedTexts(entry.writes)).toEqual(['Refused text']);
  });

  test('keeps its text across a restart', async () => {
    app.dispatch(setDescription('Refused text'));
    await app.synchronize();

    const [entry] = selectRefusedEntries((await app.restart()).getState());

    expect(listTypedTexts(entry.writes)).toEqual(['Refused text']);
  });
});

test('the unsent work of a revoked member is sent once their access is restored', async () => {
  const profileReference = workspace.getCollection('profile').doc(workspace.member.uid);
  const app = await workspace.launchOffline();
  app.dispatch(setDescription('Written offline'));
  await profileReference.update({ status: 'revoked' });
  app.device.setOnline(true);
  await waitUntil(() => expect(app.getState().session.signOutReason).toBe('revoked'));
  await waitUntil(() =>
    expect([...app.device.storage.values.keys()].join()).not.toContain('/cache/'),
  );

  await profileReference.update({ status: 'active' });
  await (await app.restart()).synchronize();

  expect((await workspace.readDocument('tasks', 'task')).description).toBe('Written offline');
});

test('signing out leaves nothing of the member on the device', async () => {
  const app = await workspace.launchOffline();
  app.dispatch(setDescription('Written offline'));

  await app.dispatch(closeSession());

  expect(JSON.stringify([...app.device.storage.values])).not.toContain(workspace.member.uid);
  expect(app.getDocument('tasks', 'task')).toBeNull();
});
