import { updateDoc } from 'firebase/firestore';
import { SOURCE_COLORS } from '../../functions/domain/sources/collections.js';
import {
  buildSyncedDocument,
  buildSyncedUpdate,
  isAllowed,
  setUpRules,
  testOwnerAccess,
} from '../support/rules.js';

const rules = setUpRules();
const SOURCE = buildSyncedDocument({ name: 'Travel', color: SOURCE_COLORS.teal });

describe('calendarSources', () => {
  testOwnerAccess(rules, {
    collectionName: 'calendarSources',
    data: SOURCE,
    ownerOperations: ['get', 'list', 'update'],
  });

  test.each([
    [{ name: 'Work' }, true],
    [{ color: SOURCE_COLORS.purple, isVisible: false, hasReminders: true }, true],
    [{ name: '' }, false],
    [{ color: 'red' }, false],
    [{ kind: 'caldav' }, false],
    [{ lastError: null }, false],
    [{ lastSyncAt: '2027-01-13T08:00:00.000Z' }, false],
    [{ trashedAt: '2027-01-13T08:00:00.000Z' }, false],
  ])('the owner’s update %j is allowed: %s', async (changes, expected) => {
    const path = 'users/owner/calendarSources/source';
    await rules.writeAsServer(path, SOURCE);
    const request = updateDoc(rules.getReference('owner', path), buildSyncedUpdate(changes));
    expect(await isAllowed(request)).toBe(expected);
  });
});

describe.each(['users/owner/calendarSyncJobs', 'reminderJobs', 'jobCursors'])('%s', (path) => {
  test.each(['owner', 'admin'])('%s has no access', async (actor) => {
    expect(await rules.listAllowedOperations(actor, path, { value: 1 })).toEqual([]);
  });
});
