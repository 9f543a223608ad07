import { MAX_SCRIPT_LENGTH } from '../../functions/domain/scripts/limits.js';
import { setUpRules, testOwnedCollection } from '../support/rules.js';

testOwnedCollection(setUpRules(), {
  collectionName: 'scripts',
  fields: { title: 'Pitch' },
  validChanges: [{ bodyMd: 'ñ'.repeat(MAX_SCRIPT_LENGTH) }, { prompterSpeed: 10 }],
  invalidChanges: [
    { title: '' },
    { bodyMd: 'x'.repeat(MAX_SCRIPT_LENGTH + 1) },
    { prompterSpeed: 0 },
    { prompterSpeed: 11 },
    { prompterSpeed: 2.5 },
  ],
});
