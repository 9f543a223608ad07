/** Runs Jest against the emulators, then checks the indexes that its queries used. */
import { findMissingIndexes } from '../backend/findMissingIndexes.js';
import { runWithBackend } from '../backend/runWithBackend.js';
import { runProgram } from './runProgram.js';

await runWithBackend({ commandName: 'test' }, async () => {
  const exitStatus = await runProgram('jest', process.argv.slice(2));
  const missingIndexes = await findMissingIndexes();
  for (const index of missingIndexes)
    console.error(`Missing from firestore.indexes.json: ${index}`);
  if (missingIndexes.length === 0) console.log('Firestore index check passed.');
  return missingIndexes.length > 0 ? 1 : exitStatus;
});
