import { clearWorkerProject, PORTS, WORKER_PROJECT_ID } from './emulators.js';

const ROOT_NAME = `projects/${WORKER_PROJECT_ID}/databases/(default)/documents`;

/** Resolves to the data of every document in this worker's project, by path. */
export async function readAllDocuments(db) {
  // The Admin SDK has no query across all collections.
  const response = await fetch(`http://127.0.0.1:${PORTS.firestore}/v1/${ROOT_NAME}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const references = (await response.json())
    .filter(({ document }) => document)
    .map(({ document }) => db.doc(document.name.slice(ROOT_NAME.length + 1)));
  const snapshots = await db.getAll(...references);
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

/** Empties this worker's project, and writes `documentsByPath`. */
export async function replaceAllDocuments(db, documentsByPath) {
  await clearWorkerProject();
  const batch = db.batch();
  for (const [path, data] of Object.entries(documentsByPath)) batch.set(db.doc(path), data);
  await batch.commit();
}
