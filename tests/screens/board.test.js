import { addTask, dragCard, getColumnPoint, getDockPoint, openBoard } from '../support/app/board';
import { launchSignedIn, server } from '../support/app/launchApp';
import { waitForDocuments } from '../support/app/waitForDocuments';
import { waitUntil } from '../support/waitUntil';

let member;
beforeEach(async () => {
  member = await server.createMember();
});

test('a card dropped on the dock moves to that status', async () => {
  await addTask(member, { title: 'Sign the lease' });
  const app = await launchSignedIn(member);
  await openBoard(app);
  await app.findByText('Sign the lease');

  await dragCard(getColumnPoint('todo', 0.5), getDockPoint('review'));

  await waitForDocuments(member, 'tasks', [{ status: 'review' }]);
});

test('with a filter on, a card lands between its visible neighbours and hidden cards keep their order', async () => {
  const titles = ['First', 'Hidden A', 'Hidden B', 'Second', 'Moved'];
  for (const [position, title] of titles.entries()) {
    await addTask(member, { title, position, priority: /Hidden/.test(title) ? 'low' : 'high' });
  }
  const app = await launchSignedIn(member);
  await openBoard(app);
  await app.pressLabel('Filter');
  await app.pressText('High');
  await app.pressText('Show 3 tasks');

  await dragCard(getColumnPoint('todo', 2.5), getColumnPoint('todo', 1.1));

  await waitUntil(async () => {
    const tasks = await server.listDocuments(`users/${member.uid}/tasks`);
    expect(
      tasks.sort((first, second) => first.position - second.position).map(({ title }) => title),
    ).toEqual(['First', 'Moved', 'Hidden A', 'Hidden B', 'Second']);
  });
});

describe('the menu of a project', () => {
  let app;
  beforeEach(async () => {
    await server.addDocument(member, 'projects', { name: 'Hiring' });
    app = await launchSignedIn(member);
    await app.openTab('Tasks');
    await app.pressLabel('Options for Hiring');
  });

  test('renames it', async () => {
    await app.pressText('Rename');
    await app.fillField('Project name', 'Hiring 2027');
    await app.pressText('Save');

    await waitForDocuments(member, 'projects', [{ name: 'Hiring 2027' }]);
  });

  test('archives it, and restores it from the archive', async () => {
    await app.pressText('Archive');
    await waitForDocuments(member, 'projects', [{ archived: true }]);

    await app.pressLabel('Archived projects');
    await app.pressLabel('Options for Hiring');
    await app.pressText('Restore');

    await waitForDocuments(member, 'projects', [{ archived: false }]);
  });
});
