import { collection, getDocs, onSnapshot, query, where } from 'firebase/firestore';
import { ACTORS, isAllowed, setUpRules } from '../support/rules.js';
import { waitUntil } from '../support/waitUntil.js';

const rules = setUpRules();

const MEMBER_GET = { owner: ['get'], otherMember: ['get'] };
const ADMIN_READ = { admin: ['get', 'list'] };

describe.each([
  ['the org', 'orgs', { name: 'Example' }, { ...MEMBER_GET, admin: ['get'] }],
  ['an active entry', 'orgs/org/members', { status: 'active' }, { ...MEMBER_GET, ...ADMIN_READ }],
  ['a revoked entry', 'orgs/org/members', { status: 'revoked' }, ADMIN_READ],
  ['an invitation', 'invitations', { orgId: 'org' }, { admin: ['get'] }],
  ['an access request', 'accessRequests', { orgId: 'org' }, { admin: ['get'] }],
])('%s', (_, collectionPath, data, operationsByActor) => {
  test.each(ACTORS.map((actor) => [actor, operationsByActor[actor] ?? []]))(
    '%s may run %j',
    async (actor, operations) => {
      expect(await rules.listAllowedOperations(actor, collectionPath, data, 'org')).toEqual(
        operations,
      );
    },
  );
});

test.each([
  ['orgs/org/members', ['status', '==', 'active'], ['owner', 'otherMember', 'admin']],
  ['invitations', ['orgId', '==', 'org'], ['admin']],
  ['accessRequests', ['orgId', '==', 'org'], ['admin']],
])('%s where %j can be listed by %j', async (collectionPath, filter, expectedActors) => {
  const allowedActors = [];
  for (const actor of ACTORS) {
    const list = query(collection(rules.getDatabase(actor), collectionPath), where(...filter));
    if (await isAllowed(getDocs(list))) allowedActors.push(actor);
  }

  expect(allowedActors).toEqual(expectedActors);
});

test('a listener that was open before a revocation receives no later write', async () => {
  const notes = collection(rules.getDatabase('owner'), 'users/owner/notes');
  const events = [];
  const unsubscribe = onSnapshot(
    notes,
    (snapshot) => events.push(snapshot.size),
    (error) => events.push(error.code),
  );
  await waitUntil(() => expect(events).toEqual([0]));

  await rules.writeAsServer('users/owner', { orgId: 'org', role: 'member', status: 'revoked' });
  await rules.writeAsServer('users/owner/notes/later', { title: 'Later' });

  await waitUntil(() => expect(events).toHaveLength(2));
  unsubscribe();
  expect(events).toEqual([0, 'permission-denied']);
});
