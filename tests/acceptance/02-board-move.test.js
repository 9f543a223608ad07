import { addTask, dragCard, getColumn, getColumnPoint, openBoard } from '../support/app/board';
import { launchSignedIn, server } from '../support/app/launchApp';
import { waitUntil } from '../support/waitUntil';

test('a task dragged from To do to Done is done, also on another device', async () => {
  const member = await server.createMember();
  await addTask(member, { title: 'Sign the lease' });
  const otherApp = await launchSignedIn(member);
  await openBoard(otherApp);
  const app = await launchSignedIn(member);
  await openBoard(app);
  await getColumn(app, 'todo').findByText('Sign the lease');

  await dragCard(getColumnPoint('todo', 0.5), getColumnPoint('done', 0.5));

  await waitUntil(async () => {
    expect(await server.listDocuments(`users/${member.uid}/tasks`)).toMatchObject([
      { status: 'done' },
    ]);
  });
  expect(await getColumn(otherApp, 'done').findByText('Sign the lease')).toBeTruthy();
});
