// The operator's command line. It only reads and writes Firestore: the deployed functions hold the
// secrets, and do the work that it queues.
import { initializeApp } from 'firebase-admin/app';
import { createContext } from './src/createContext.js';
import { runOperatorCommand } from './src/operator/runOperatorCommand.js';

const connect = (projectId) =>
  createContext(initializeApp({ projectId }), { clock: { now: Date.now } });

try {
  console.log(await runOperatorCommand(process.argv.slice(2), connect));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
