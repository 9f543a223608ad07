import { parseArgs } from 'node:util';
import { runWithBackend } from '../backend/runWithBackend.js';
import { startScheduler } from '../backend/startScheduler.js';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../seed/accounts.js';
import { seedOnce } from '../seed/seedOnce.js';
import { runProgram } from './runProgram.js';

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

const backendOptions = {
  commandName: 'dev',
  host: isLan ? '0.0.0.0' : '127.0.0.1',
  dataDirectory: '.dev-data/emulators',
};

await runWithBackend(backendOptions, async ({ ports, context }) => {
  await seedOnce(context);
  startScheduler(context);

  console.log(`\nBrowser preview  http://localhost:${ports.app}`);
  console.log(`Mail inbox       http://localhost:${ports.inbox}`);
  console.log(`\nTest logins, with the password ${TEST_PASSWORD} or an emailed code:`);
  for (const { email, description } of Object.values(TEST_ACCOUNTS)) {
    console.log(`  ${email.padEnd(20)} ${description}`);
  }

  const hostFlag = isLan ? '--lan' : '--localhost';
  return runProgram('expo', [
    'start',
    'dev',
    '--dev-client',
    hostFlag,
    '--port',
    String(ports.app),
  ]);
});
