import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { WORKER_PROJECT_ID } from './emulators.js';

const INSTANT = '2027-01-13T08:00:00.000Z';

/** Each key is also the UID. `selfRegistered` and `signedOut` have no profile. */
const PROFILES = {
  owner: { orgId: 'org', role: 'member', status: 'active' },
  otherMember: { orgId: 'org', role: 'member', status: 'active' },
  admin: { orgId: 'org', role: 'admin', status: 'active' },
  otherOrgAdmin: { orgId: 'other-org', role: 'admin', status: 'active' },
  revoked: { orgId: 'org', role: 'admin', status: 'revoked' },
};

export const ACTORS = [...Object.keys(PROFILES), 'selfRegistered', 'signedOut'];

export const buildSyncedUpdate = (changes) => ({ ...changes, syncedAt: serverTimestamp() });

export const buildSyncedDocument = (fields) =>
  buildSyncedUpdate({
    createdAt: INSTANT,
    updatedAt: INSTANT,
    fieldEditedAt: {},
    lastEntryId: null,
    ...fields,
  });

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export const isAllowed = (request) =>
  assertSucceeds(request).then(
    () => true,
    () => assertFails(request).then(() => false),
  );

export function setUpRules() {
  let environment;
  const databases = new Map();

  const rules = {
    getDatabase(actor) {
      if (!databases.has(actor)) {
        const context =
          actor === 'signedOut'
            ? environment.unauthenticatedContext()
            : environment.authenticatedContext(actor);
        databases.set(actor, context.firestore());
      }
      return databases.get(actor);
    },
    getReference: (actor, path) => doc(rules.getDatabase(actor), path),
    writeAsServer: (path, data) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path), data),
      ),

    /** Stores `data` in `collectionPath`, and returns the operations that `actor` may run there. */
    async listAllowedOperations(actor, collectionPath, data, documentId = 'existing') {
      await rules.writeAsServer(`${collectionPath}/${documentId}`, data);
      const reference = rules.getReference(actor, `${collectionPath}/${documentId}`);
      const requests = {
        get: () => getDoc(reference),
        list: () => getDocs(collection(rules.getDatabase(actor), collectionPath)),
        create: () => setDoc(rules.getReference(actor, `${collectionPath}/new`), data),
        update: () => updateDoc(reference, data),
        delete: () => deleteDoc(reference),
      };
      const allowedOperations = [];
      for (const [operation, sendRequest] of Object.entries(requests)) {
        if (await isAllowed(sendRequest())) allowedOperations.push(operation);
      }
      return allowedOperations;
    },
  };

  beforeAll(async () => {
    setLogLevel('silent');
    const firestore = { rules: readFileSync('firestore.rules', 'utf8') };
    environment = await initializeTestEnvironment({ projectId: WORKER_PROJECT_ID, firestore });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled((context) => {
      const db = context.firestore();
      const writeProfile = ([uid, profile]) =>
        setDoc(doc(db, `users/${uid}`), buildSyncedDocument({ ...profile, locale: 'en' }));
      return Promise.all(Object.entries(PROFILES).map(writeProfile));
    });
  });
  afterAll(() => environment.cleanup());
  return rules;
}

/** Tests that only an active owner reaches `users/{uid}/{collectionName}`, with `ownerOperations`. */
export function testOwnerAccess(
  rules,
  {
    collectionName,
    data,
    documentId,
    ownerOperations = ['get', 'list', 'create', 'update', 'delete'],
  },
) {
  const listOperations = (actor, uid) =>
    rules.listAllowedOperations(actor, `users/${uid}/${collectionName}`, data, documentId);

  test(`the owner may ${ownerOperations.join(', ')}`, async () => {
    expect(await listOperations('owner', 'owner')).toEqual(ownerOperations);
  });

  test.each(ACTORS.filter((actor) => actor !== 'owner'))(
    '%s has no access to the owner’s',
    async (actor) => {
      expect(await listOperations(actor, 'owner')).toEqual([]);
    },
  );

  test.each(['revoked', 'selfRegistered'])('%s has no access to their own', async (actor) => {
    expect(await listOperations(actor, actor)).toEqual([]);
  });
}

/** Tests access to a synced collection, and each of `validChanges` and `invalidChanges` on create and update. */
export function testOwnedCollection(
  rules,
  { collectionName, fields, validChanges = [], invalidChanges },
) {
  testOwnerAccess(rules, { collectionName, data: buildSyncedDocument(fields) });

  async function tryWrites(changes) {
    const path = `users/owner/${collectionName}`;
    await rules.writeAsServer(`${path}/existing`, buildSyncedDocument(fields));
    const syncedChanges = { ...buildSyncedUpdate({}), ...changes };
    return {
      create: await isAllowed(
        setDoc(rules.getReference('owner', `${path}/new`), {
          ...buildSyncedDocument(fields),
          ...syncedChanges,
        }),
      ),
      update: await isAllowed(
        updateDoc(rules.getReference('owner', `${path}/existing`), syncedChanges),
      ),
    };
  }

  const describeCases = (cases) =>
    cases.map((changes) => [JSON.stringify(changes).slice(0, 60), changes]);

  test.each(describeCases([{ trashedAt: INSTANT }, ...validChanges]))(
    'accepts %s',
    async (_, changes) => {
      expect(await tryWrites(changes)).toEqual({ create: true, update: true });
    },
  );

  const invalidMetadata = [
    { unknownField: 1 },
    { syncedAt: new Date(0) },
    { trashedAt: 'yesterday' },
  ];
  test.each(describeCases([...invalidMetadata, ...invalidChanges]))(
    'refuses %s',
    async (_, changes) => {
      expect(await tryWrites(changes)).toEqual({ create: false, update: false });
    },
  );
}
