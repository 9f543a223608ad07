import { getColumn, openBoard } from '../support/app/board';
import { launchApp, server } from '../support/app/launchApp';
import { waitForCode } from '../support/mail';

test('a task added in To do of a new project is there after an offline restart', async () => {
  const { email } = await server.createMember();
  const app = launchApp();
  await app.fillField('Work email', email);
  await app.pressText('Send code');
  await app.fillField('6-digit code', await waitForCode(email));

  await app.openTab('Tasks');
  await app.pressText('New project');
  await app.fillField('Project name', 'Lisbon office');
  await app.pressText('Create');
  await app.pressLabel('Add a task to To do');
  await app.fillField('What do you want to add?', 'Sign the lease');
  await app.pressText('Add');
  expect(await getColumn(app, 'todo').findByText('Sign the lease')).toBeTruthy();

  app.device.setOnline(false);
  const restartedApp = await app.restart();
  await openBoard(restartedApp, 'Lisbon office');

  expect(await getColumn(restartedApp, 'todo').findByText('Sign the lease')).toBeTruthy();
});
