import { toInstant } from '../../functions/domain/dates';
import { DAY_MS } from '../../functions/domain/durations';
import { deleteDependents } from '../../functions/src/trash/deleteDependents';
import { setUpWorkspace } from '../support/sync/setUpWorkspace';

const workspace = setUpWorkspace();

const getPastInstant = (dayCount) => toInstant(Date.now() - dayCount * DAY_MS);
const listIds = async (collection) =>
  (await workspace.listDocuments(collection)).map(({ id }) => id);

describe('the purge', () => {
  beforeEach(async () => {
    await workspace.addTask('active');
    await workspace.addTask('recent', { trashedAt: getPastInstant(29) });
    await workspace.addTask('expired', { trashedAt: getPastInstant(31) });
    await workspace.server.runJob('purgeTrash');
  });

  test('deletes only what has been in Trash for 30 days', async () => {
    expect(await listIds('tasks')).toEqual(['active', 'recent']);
  });

  test('leaves one tombstone for the devices, also when it runs twice', async () => {
    await workspace.server.runJob('purgeTrash');

    expect(await listIds('tombstones')).toEqual(['tasks_expired']);
  });
});

describe('deleteDependents', () => {
  const runTrigger = (collection = 'tasks') =>
    deleteDependents(workspace.server.context, {
      uid: workspace.member.uid,
      collection,
      documentId: 'task',
    });

  beforeEach(async () => {
    await workspace.addDocument('comments', 'own', { taskId: 'task', body: 'Sent' });
    await workspace.addDocument('comments', 'unrelated', { taskId: 'otherTask', body: 'Sent' });
    await workspace.addDocument('conflictCopies', 'copy', { documentId: 'task', text: 'Older' });
  });

  test('deletes what belongs to a deleted task', async () => {
    await runTrigger();

    expect(await listIds('comments')).toEqual(['unrelated']);
    expect(await listIds('conflictCopies')).toEqual([]);
  });

  test('deletes more dependents than one transaction holds', async () => {
    await Promise.all(
      Array.from({ length: 45 }, (_, index) =>
        workspace.addDocument('comments', `comment-${index}`, { taskId: 'task', body: 'Sent' }),
      ),
    );

    await runTrigger();

    expect(await listIds('comments')).toEqual(['unrelated']);
  });

  test.each(['unknown', 'constructor', '__proto__', ''])(
    'ignores a tombstone of the collection %j',
    async (collection) => {
      await runTrigger(collection);

      expect(await listIds('conflictCopies')).toEqual(['copy']);
    },
  );

  test('deletes nothing when the task exists again', async () => {
    await workspace.addTask('task');

    await runTrigger();

    expect(await listIds('comments')).toEqual(['own', 'unrelated']);
  });
});
