import { ACTORS, buildSyncedDocument, setUpRules, testOwnerAccess } from '../support/rules.js';

const rules = setUpRules();

describe('chatMessages', () => {
  testOwnerAccess(rules, {
    collectionName: 'chatMessages',
    data: buildSyncedDocument({ role: 'assistant', content: 'Two months.', trashedAt: null }),
    ownerOperations: ['get', 'list'],
  });
});

describe.each(['contentChunks', 'chunkManifests'])('%s', (collectionName) => {
  test.each(ACTORS)('%s has no access', async (actor) => {
    const collectionPath = `users/owner/assistant/index/${collectionName}`;
    expect(await rules.listAllowedOperations(actor, collectionPath, { title: 'Lease' })).toEqual(
      [],
    );
  });
});
