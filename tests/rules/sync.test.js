import { setDoc } from 'firebase/firestore';
import {
  buildSyncedUpdate,
  isAllowed,
  setUpRules,
  testOwnedCollection,
  testOwnerAccess,
} from '../support/rules.js';

const rules = setUpRules();

const canOwnerWrite = (path, data) =>
  isAllowed(setDoc(rules.getReference('owner', `users/owner/${path}`), data));

describe('conflictCopies', () => {
  testOwnedCollection(rules, {
    collectionName: 'conflictCopies',
    fields: {
      collection: 'tasks',
      documentId: 'task',
      field: 'description',
      text: 'Other version',
    },
    invalidChanges: [{ text: 7 }],
  });
});

describe('tombstones', () => {
  const data = buildSyncedUpdate({ collection: 'tasks', documentId: 'task' });

  testOwnerAccess(rules, {
    collectionName: 'tombstones',
    data,
    documentId: 'tasks_task',
    ownerOperations: ['get', 'list', 'update'],
  });

  test('the owner creates one under the ID of the deleted document', async () => {
    expect(await canOwnerWrite('tombstones/tasks_task', data)).toBe(true);
  });

  test.each(['', '.', '..', '__task__', 7])('the document ID %j is refused', async (documentId) => {
    expect(await canOwnerWrite(`tombstones/tasks_${documentId}`, { ...data, documentId })).toBe(
      false,
    );
  });

  test('a tombstone holds no content', async () => {
    expect(await canOwnerWrite('tombstones/tasks_task', { ...data, title: 'Call' })).toBe(false);
  });
});

describe('outboxReceipts', () => {
  const data = { lastSequence: 1, expiresAt: new Date() };

  testOwnerAccess(rules, {
    collectionName: 'outboxReceipts',
    data,
    ownerOperations: ['get', 'create', 'update'],
  });

  test('a receipt holds no other field', async () => {
    expect(await canOwnerWrite('outboxReceipts/stream', { ...data, title: 'Call' })).toBe(false);
  });
});
