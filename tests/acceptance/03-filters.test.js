import { addTask, openBoard } from '../support/app/board';
import { launchSignedIn, server } from '../support/app/launchApp';

async function openFilters() {
  const member = await server.createMember();
  await addTask(member, { title: 'Review contract', tags: ['legal'], priority: 'high' });
  await addTask(member, { title: 'File trademark', tags: ['legal'], priority: 'low' });
  await addTask(member, { title: 'Order desks', tags: ['ops'], priority: 'high' });
  const app = await launchSignedIn(member);
  await openBoard(app);
  await app.findByText('Order desks');
  await app.pressLabel('Filter');
  return app;
}

test('the tag legal with high priority shows only the matching task', async () => {
  const app = await openFilters();

  await app.pressText('legal');
  await app.pressText('High');
  await app.pressText('Show 1 task');

  expect(app.getByText('Review contract')).toBeTruthy();
  expect(app.queryByText('File trademark')).toBeNull();
  expect(app.queryByText('Order desks')).toBeNull();
});

test('a filter with no match offers to clear the filters', async () => {
  const app = await openFilters();
  await app.pressText('Urgent');
  await app.pressLabel('Close');
  await app.findByText('No tasks match');

  await app.pressText('Clear filters');

  expect(await app.findByText('Order desks')).toBeTruthy();
});
