import { setUpRules, testOwnedCollection } from '../support/rules.js';

const rules = setUpRules();

describe.each([
  {
    collectionName: 'projects',
    fields: { name: 'Hiring' },
    validChanges: [{ archived: true }],
    invalidChanges: [{ name: '' }, { name: 'x'.repeat(81) }, { archived: 'yes' }],
  },
  {
    collectionName: 'tasks',
    fields: { projectId: 'inbox', title: 'Call', status: 'todo', position: 1 },
    validChanges: [
      { title: 'ñ'.repeat(200) },
      { title: '🙂'.repeat(100) },
      { position: 0.5 },
      { recurrenceRule: 'FREQ=DAILY', recurrenceStartDate: '2027-01-31' },
      { sourceMeetingId: 'meeting', sourceActionItemId: 'item' },
      { dueAt: '2027-01-14' },
      { dueAt: '2027-01-14T08:00:00.000Z' },
      { tags: ['legal'] },
    ],
    invalidChanges: [
      { title: '' },
      { title: 'x'.repeat(201) },
      { description: 'x'.repeat(20_001) },
      { status: 'blocked' },
      { priority: 'critical' },
      { position: '1' },
      { recurrenceRule: 'x'.repeat(101) },
      { recurrenceRule: 1 },
      { recurrenceStartDate: 'Monday' },
      { sourceMeetingId: 1 },
      { sourceActionItemId: '' },
      { dueAt: 'tomorrow' },
      { tags: Array(21).fill('legal') },
      { tags: ['x'.repeat(801)] },
      { projectId: null },
      { projectId: 'inbox/tasks' },
      { projectId: '__inbox__' },
    ],
  },
  {
    collectionName: 'checklistItems',
    fields: { taskId: 'task', text: 'Sign', position: 1 },
    validChanges: [{ done: true }],
    invalidChanges: [{ text: '' }, { done: 1 }, { taskId: 7 }],
  },
  {
    collectionName: 'comments',
    fields: { taskId: 'task', body: 'Agreed' },
    invalidChanges: [{ body: '' }, { body: 'x'.repeat(5001) }],
  },
])('$collectionName', (collectionCase) => {
  testOwnedCollection(rules, collectionCase);
});
