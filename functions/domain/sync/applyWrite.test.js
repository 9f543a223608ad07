import { applyWrite } from './applyWrite.js';

const task = {
  id: 'task',
  title: 'Server title',
  description: 'Server line',
  priority: 'low',
  updatedAt: '1970-01-01T00:00:02.000Z',
  fieldEditedAt: { title: 2000, description: 2000 },
  lastEntryId: 'server-entry',
};
const EARLIER_ENTRY = { id: 'entry', editedAt: 1000 };
const LATER_ENTRY = { id: 'entry', editedAt: 3000 };

const buildUpdate = (changes, baseValues, collection = 'tasks') => ({
  type: 'update',
  collection,
  changes,
  baseValues,
});

test('an earlier edit to another field applies', () => {
  const write = buildUpdate({ priority: 'high' }, { priority: 'low' });

  expect(applyWrite(task, write, EARLIER_ENTRY)).toMatchObject({
    document: { title: 'Server title', priority: 'high' },
    conflicts: [],
  });
});

test.each([
  ['later', LATER_ENTRY, 'Device title', true],
  ['earlier', EARLIER_ENTRY, 'Server title', false],
])('a(n) %s edit to the same field resolves by edit time', (_, entry, title, isEditLatest) => {
  const write = buildUpdate({ title: 'Device title' }, { title: 'Base title' });

  expect(applyWrite(task, write, entry)).toMatchObject({
    document: { title },
    conflicts: [{ field: 'title', isEditLatest }],
  });
});

test('a text conflict reports the losing version', () => {
  const write = buildUpdate({ description: 'Device line' }, { description: 'Base line' });

  expect(applyWrite(task, write, LATER_ENTRY).conflicts[0].losingText).toBe('Server line');
});

test('a map merges per key, and null removes a key', () => {
  const profile = { preferences: { kept: 1, removed: 2 } };
  const write = buildUpdate(
    { preferences: { added: 3, removed: null } },
    { preferences: { added: null, removed: 2 } },
    'profile',
  );

  expect(applyWrite(profile, write, LATER_ENTRY).document.preferences).toEqual({
    kept: 1,
    added: 3,
  });
});

test('creating a document that exists changes nothing', () => {
  const write = { type: 'create', collection: 'tasks', changes: { title: 'Second copy' } };

  expect(applyWrite(task, write, LATER_ENTRY).document).toBe(task);
});

test('a delete does not remove a document that was edited elsewhere meanwhile', () => {
  const write = { type: 'delete', collection: 'tasks', baseValues: { title: 'Older title' } };

  expect(applyWrite(task, write, LATER_ENTRY).document).toBe(task);
});
