import { applyEdits, trashDocument } from '../../src/store/documents/edits';
import { selectChecklist, selectColumn } from '../../src/store/tasks/selectors';
import { moveTask, toggleTaskCompletion } from '../../src/store/tasks/taskThunks';
import { restoreDocument } from '../../src/store/trash/thunks';
import { setUpWorkspace } from '../support/sync/setUpWorkspace';

const workspace = setUpWorkspace();

const listOpenTasks = (app) => selectColumn(app.getState(), 'inbox', 'todo');
const toggleTask = (app, taskId) =>
  app.dispatch(toggleTaskCompletion(app.getDocument('tasks', taskId)));

describe('a monthly task due on 31 January', () => {
  beforeEach(async () => {
    await workspace.addTask('task', {
      dueAt: '2099-01-31',
      recurrenceStartDate: '2099-01-31',
      recurrenceRule: 'FREQ=MONTHLY',
    });
    const item = { taskId: 'task', text: 'Check the totals', done: true, position: 1 };
    await workspace.addDocument('checklistItems', 'item', item);
  });

  test('is next due on 28 February, then on 31 March', async () => {
    const app = await workspace.launchOffline();

    toggleTask(app, 'task');
    const [secondTask] = listOpenTasks(app);
    toggleTask(app, secondTask.id);

    expect([secondTask.dueAt, listOpenTasks(app)[0].dueAt]).toEqual(['2099-02-28', '2099-03-31']);
  });

  test('gives the next occurrence its checklist, unticked', async () => {
    const app = await workspace.launchOffline();

    toggleTask(app, 'task');

    expect(selectChecklist(app.getState(), listOpenTasks(app)[0].id)).toMatchObject([
      { text: 'Check the totals', done: false },
    ]);
  });

  test('makes one next occurrence when it is completed twice', async () => {
    const app = await workspace.launchOffline();

    for (let count = 0; count < 3; count += 1) toggleTask(app, 'task');

    expect(listOpenTasks(app)).toHaveLength(1);
  });

  test('makes one next occurrence when two offline devices complete it', async () => {
    const apps = [await workspace.launchOffline(), await workspace.launchOffline()];

    for (const app of apps) toggleTask(app, 'task');
    for (const app of apps) await app.synchronize();

    expect(await workspace.listDocuments('tasks')).toHaveLength(2);
    expect(await workspace.listDocuments('checklistItems')).toHaveLength(2);
  });

  test('loses its next occurrence when the completion is undone', async () => {
    const app = await workspace.launchOffline();
    toggleTask(app, 'task');

    app.dispatch(applyEdits(app.getState().toasts.latestToast.undoEdits));
    await app.synchronize();

    expect(await workspace.listDocuments('tasks')).toMatchObject([{ id: 'task', status: 'todo' }]);
  });
});

test('a column is renumbered when the gap at the drop falls below 1e-6', async () => {
  const positionsById = { first: 1, second: 1 + 1e-6, moved: 5 };
  for (const [taskId, position] of Object.entries(positionsById))
    await workspace.addTask(taskId, { position });
  const app = await workspace.launchOffline();

  app.dispatch(moveTask({ taskId: 'moved', status: 'todo', afterTaskId: 'first' }));

  const [firstTask, movedTask, secondTask] = listOpenTasks(app);
  expect([firstTask.id, movedTask.id, secondTask.id]).toEqual(['first', 'moved', 'second']);
  expect(movedTask.position - firstTask.position).toBeGreaterThanOrEqual(1);
});

describe('restoring a task from Trash', () => {
  const trashedAt = '2027-01-10T08:00:00.000Z';
  beforeEach(() => workspace.addTask('task', { projectId: 'project', trashedAt }));

  test('restores its project too', async () => {
    await workspace.addDocument('projects', 'project', { name: 'Hiring' });
    const app = await workspace.launchOffline();
    app.dispatch(trashDocument('projects', 'project'));

    app.dispatch(restoreDocument('tasks', 'task'));

    expect(app.getDocument('projects', 'project').trashedAt).toBeNull();
  });

  test('puts it in the Inbox when its project is deleted', async () => {
    const app = await workspace.launchOffline();

    app.dispatch(restoreDocument('tasks', 'task'));

    expect(listOpenTasks(app)).toMatchObject([{ id: 'task' }]);
  });
});
