import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS, SECOND_MS } from '../../functions/domain/durations';
import { buildDocument } from '../../functions/src/sync/syncedWrites';
import { selectColumn } from '../../src/store/tasks/selectors';
import { setUpWorkspace, TASK_FIELDS } from '../support/sync/setUpWorkspace';
import { waitUntil } from '../support/waitUntil';

const workspace = setUpWorkspace();

const countTasks = (app) => selectColumn(app.getState(), 'inbox', 'todo').length;

/** Writes `taskCount` tasks that share one `syncedAt`, `ageMs` in the past. */
function addTasks({ idPrefix, taskCount, ageMs }) {
  const { context } = workspace.server;
  const syncedAt = Timestamp.fromMillis(Date.now() - ageMs);
  const batch = context.db.batch();
  for (let index = 0; index < taskCount; index += 1) {
    batch.set(workspace.getCollection('tasks').doc(`${idPrefix}${index}`), {
      ...buildDocument(context, 'tasks', TASK_FIELDS),
      syncedAt,
    });
  }
  return batch.commit();
}

test('a first sync reads every page, also when all timestamps are equal', async () => {
  await addTasks({ idPrefix: 'old', taskCount: 450, ageMs: DAY_MS });

  expect(countTasks(await workspace.launchOffline())).toBe(450);
});

describe('a phone that was off for a week', () => {
  let app;
  beforeEach(async () => {
    await addTasks({ idPrefix: 'old', taskCount: 20, ageMs: 7 * DAY_MS });
    app = await (await workspace.launchOffline()).restart();
    await workspace.addTask('new');
    await app.synchronize();
    await waitUntil(() => expect(countTasks(app)).toBe(21));
  });

  test('reads only what changed', () => {
    expect(app.counters.readCount).toBe(1);
  });

  test('writes nothing', () => {
    expect(app.counters.commitCount).toBe(0);
  });
});

test('a write that commits after one with a later timestamp is not missed', async () => {
  await workspace.addTask('first');
  const app = await (await workspace.launchOffline()).restart();

  await addTasks({ idPrefix: 'late', taskCount: 1, ageMs: 20 * SECOND_MS });
  await app.synchronize();

  await waitUntil(() => expect(countTasks(app)).toBe(2));
});
