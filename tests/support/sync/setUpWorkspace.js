import { getCollectionPath } from '../../../functions/domain/collectionRegistry';
import { buildDocument } from '../../../functions/src/sync/syncedWrites';
import { createMember } from '../members';
import { setUpServer } from '../server';
import { killStores, launchStore } from './launchStore';

export const TASK_FIELDS = {
  projectId: 'inbox',
  title: 'Sign the lease',
  status: 'todo',
  position: 1,
};

/** Gives each test one member, with Admin access to their documents and stores to launch. */
export function setUpWorkspace() {
  const server = setUpServer();
  const getCollection = (collection) =>
    server.context.db.collection(getCollectionPath(collection, workspace.member.uid));
  const workspace = {
    server,
    member: null,
    getCollection,
    addDocument: (collection, documentId, fields) =>
      getCollection(collection)
        .doc(documentId)
        .set(buildDocument(server.context, collection, fields)),
    addTask: (taskId, fields) =>
      workspace.addDocument('tasks', taskId, { ...TASK_FIELDS, ...fields }),
    readDocument: async (collection, documentId) =>
      (await getCollection(collection).doc(documentId).get()).data(),
    async listDocuments(collection) {
      const { docs } = await getCollection(collection).get();
      return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    },
    /** Launches a store that has completed its first sync and then lost its connection. */
    async launchOffline(device) {
      const app = await launchStore(workspace.member, device);
      await app.synchronize();
      app.device.setOnline(false);
      return app;
    },
  };
  beforeEach(async () => {
    server.context.clock.now = Date.now;
    workspace.member = await createMember(server.context);
  });
  afterEach(killStores);
  return workspace;
}
