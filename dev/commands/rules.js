/** Writes firestore.rules. With `--check`, fails if the file is out of date instead. */
import { readFileSync, writeFileSync } from 'node:fs';
import { buildRules, RULES_PATH } from '../rules/buildRules.js';

if (!process.argv.includes('--check')) {
  writeFileSync(RULES_PATH, buildRules());
} else if (readFileSync(RULES_PATH, 'utf8') !== buildRules()) {
  console.error(`${RULES_PATH} is out of date. Run "npm run rules".`);
  process.exitCode = 1;
}
