import { buildWrites } from './buildWrites';
import { createDocumentCache } from './createDocumentCache';
import { createOutbox } from './createOutbox';

const LOCATION = { collection: 'notebooks', documentId: 'notebook' };
const DOCUMENT_KEY = 'notebooks/notebook';

let outbox;
let cache;

function appendEdit(type, changes) {
  outbox.append(buildWrites([{ type, ...LOCATION, changes }], cache.getVisibleDocument), 1000);
}

/** Starts a commit of the oldest entry, and returns the function that acknowledges it. */
function startCommit() {
  const entries = outbox.takeBatch(1);
  const documentsBefore = new Map([[DOCUMENT_KEY, cache.getServerDocument(DOCUMENT_KEY)]]);
  return function acknowledgeCommit(committedDocument) {
    cache.receiveCommit(new Map([[DOCUMENT_KEY, committedDocument]]), documentsBefore, entries);
    outbox.acknowledge(entries);
    cache.releaseDocuments([DOCUMENT_KEY]);
  };
}

const receiveTombstone = () => cache.receiveTombstones([{ ...LOCATION, syncedAt: 2000 }]);

beforeEach(() => {
  outbox = createOutbox({
    outboxStorage: { writePendingEntry: async () => true, removePendingEntries() {} },
    streamId: 'stream',
    onChange() {},
  });
  cache = createDocumentCache({ cacheStorage: { writeDocuments() {} }, outbox, onChange() {} });
  appendEdit('create', { name: 'Clients' });
});

describe('a document that is deleted elsewhere before its creation is acknowledged', () => {
  test('leaves the device', () => {
    const createdDocument = cache.getVisibleDocument(DOCUMENT_KEY);
    const acknowledgeCommit = startCommit();

    receiveTombstone();
    acknowledgeCommit(createdDocument);

    expect(cache.getVisibleDocument(DOCUMENT_KEY)).toBeNull();
  });

  test('leaves the device when the commit finds it missing', () => {
    startCommit()(null);

    expect(cache.getVisibleDocument(DOCUMENT_KEY)).toBeNull();
  });

  test('stays restorable for a later edit when the commit finds it missing', () => {
    appendEdit('update', { name: 'Suppliers' });

    startCommit()(null);

    expect(cache.getServerDocument(DOCUMENT_KEY)).toMatchObject({
      name: 'Clients',
      isDeleted: true,
    });
  });
});

test('a commit that finds a document missing does not remove a newer version', () => {
  const createdDocument = cache.getVisibleDocument(DOCUMENT_KEY);
  const acknowledgeCommit = startCommit();

  cache.receiveDocuments('notebooks', [{ ...createdDocument, name: 'Restored', syncedAt: 3000 }]);
  acknowledgeCommit(null);

  expect(cache.getVisibleDocument(DOCUMENT_KEY).name).toBe('Restored');
});
