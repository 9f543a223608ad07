import { setUpRules, testOwnedCollection } from '../support/rules.js';

const rules = setUpRules();

const buildStrokes = (strokeCount) =>
  Object.fromEntries(Array.from({ length: strokeCount }, (_, index) => [`s${index}`, 'pen']));

describe.each([
  {
    collectionName: 'notebooks',
    fields: { name: 'Legal' },
    invalidChanges: [{ name: '' }, { name: 'x'.repeat(81) }],
  },
  {
    collectionName: 'notes',
    fields: { notebookId: 'general', title: 'Plan' },
    validChanges: [{ bodyMd: '€'.repeat(200_000) }, { isPinned: true, formerTitles: ['Draft'] }],
    invalidChanges: [
      { title: '' },
      { bodyMd: 'x'.repeat(200_001) },
      { isPinned: 'yes' },
      { formerTitles: Array(21).fill('Draft') },
      { notebookId: null },
    ],
  },
  {
    collectionName: 'canvases',
    fields: { noteId: 'note' },
    validChanges: [{ strokes: buildStrokes(2) }],
    invalidChanges: [{ strokes: [] }, { strokes: buildStrokes(4001) }, { noteId: 7 }],
  },
])('$collectionName', (collectionCase) => {
  testOwnedCollection(rules, collectionCase);
});
