import { collection, getDocsFromServer } from 'firebase/firestore';
import { createDocument, updateDocument } from '../../src/store/documents/edits';
import { selectColumn } from '../../src/store/tasks/selectors';
import { createMember } from '../support/members';
import { launchStore } from '../support/sync/launchStore';
import { setUpWorkspace, TASK_FIELDS } from '../support/sync/setUpWorkspace';

const MEMBER_COUNT = 50;
const TASK_COUNT = 5;

const workspace = setUpWorkspace();

/** Creates and then edits tasks that carry the member's UID. Resolves to what each side ends with. */
async function runMember(member, otherMember) {
  const app = await launchStore(member);
  const taskIds = Array.from({ length: TASK_COUNT }, () =>
    app.dispatch(createDocument('tasks', TASK_FIELDS)),
  );
  await app.synchronize(120_000);
  for (const taskId of taskIds)
    app.dispatch(updateDocument('tasks', taskId, { title: member.uid }));
  await app.synchronize(120_000);

  const { docs } = await workspace.server.context.db.collection(`users/${member.uid}/tasks`).get();
  const otherTasks = collection(app.firestore, `users/${otherMember.uid}/tasks`);
  return {
    serverTitles: docs.map((snapshot) => snapshot.get('title')),
    deviceTitles: selectColumn(app.getState(), 'inbox', 'todo').map(({ title }) => title),
    crossRead: await getDocsFromServer(otherTasks).catch((error) => error.code),
  };
}

test('fifty members of one org work at once, with no lost write and no read across owners', async () => {
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, () =>
      createMember(workspace.server.context, { org: workspace.member.org }),
    ),
  );

  const results = await Promise.all(
    members.map((member, index) => runMember(member, members.at(index - 1))),
  );

  expect(results).toEqual(
    members.map(({ uid }) => ({
      serverTitles: Array(TASK_COUNT).fill(uid),
      deviceTitles: Array(TASK_COUNT).fill(uid),
      crossRead: 'permission-denied',
    })),
  );
}, 300_000);
