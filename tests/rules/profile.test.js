import { setDoc, updateDoc } from 'firebase/firestore';
import {
  ACTORS,
  buildSyncedDocument,
  buildSyncedUpdate,
  isAllowed,
  setUpRules,
} from '../support/rules.js';

const rules = setUpRules();

function listProfileOperations(actor, uid, status = 'active') {
  const profile = buildSyncedDocument({ orgId: 'org', role: 'member', status, locale: 'en' });
  return rules.listAllowedOperations(actor, 'users', profile, uid);
}

const canOwnerUpdate = (changes) =>
  isAllowed(updateDoc(rules.getReference('owner', 'users/owner'), buildSyncedUpdate(changes)));

test('the owner gets and updates their profile', async () => {
  expect(await listProfileOperations('owner', 'owner')).toEqual(['get', 'update']);
});

test('a revoked member only gets their profile', async () => {
  expect(await listProfileOperations('revoked', 'revoked', 'revoked')).toEqual(['get']);
});

test.each(ACTORS.filter((actor) => actor !== 'owner'))(
  '%s has no access to another profile',
  async (actor) => {
    expect(await listProfileOperations(actor, 'owner')).toEqual([]);
  },
);

test('a self-registered account cannot create its profile', async () => {
  const reference = rules.getReference('selfRegistered', 'users/selfRegistered');

  expect(await isAllowed(setDoc(reference, buildSyncedDocument({ locale: 'en' })))).toBe(false);
});

test.each([
  { displayName: 'Marta' },
  { locale: 'es' },
  { timeZone: 'Europe/Lisbon' },
  { preferences: { pinned: true } },
])('the owner writes %j', async (changes) => {
  expect(await canOwnerUpdate(changes)).toBe(true);
});

test.each([
  { role: 'admin' },
  { status: 'invited' },
  { orgId: 'other-org' },
  { email: 'other@example.com' },
  { plan: 'paid' },
  { locale: 'fr' },
])('the owner cannot write %j', async (changes) => {
  expect(await canOwnerUpdate(changes)).toBe(false);
});
