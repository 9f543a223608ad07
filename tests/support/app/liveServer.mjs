/** Admin access to the project that the emulated Functions serve. App tests reach it as `server`. */
import { randomUUID } from 'node:crypto';
import { createAdminApp } from '../../../dev/backend/createAdminApp.js';
import { createDevServices } from '../../../dev/backend/createDevServices.js';
import { getPorts } from '../../../dev/settings.js';
import { createContext } from '../../../functions/src/createContext.js';
import { JOBS } from '../../../functions/src/features.js';
import { buildDocument, getDocumentReference } from '../../../functions/src/sync/syncedWrites.js';
import { createMember } from '../members.js';

const context = createContext(
  createAdminApp(),
  createDevServices(getPorts(process.env.PAUTA_STACK_PORT)),
);

/** Copies `value` into this realm: Firestore accepts only plain objects of its own realm. */
const copyValue = (value) => JSON.parse(JSON.stringify(value));

export const liveServer = {
  context,
  copyValue,
  createMember: (overrides = {}) => createMember(context, copyValue(overrides)),
  runJob: (name) => JOBS[name].run(context),

  async addDocument({ uid }, collection, fields, documentId = randomUUID()) {
    await getDocumentReference(context, { uid, collection, documentId }).set(
      buildDocument(context, collection, copyValue(fields)),
    );
    return documentId;
  },

  async listDocuments(collectionPath) {
    const { docs } = await context.db.collection(collectionPath).get();
    return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  },
};
