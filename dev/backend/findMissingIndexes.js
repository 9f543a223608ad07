import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { getWorkerProjectId, PROJECT_ID } from '../settings.js';

function formatIndex(collectionGroup, { queryScope, fields }) {
  const formattedFields = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath}:${order ?? arrayConfig}`);
  return `${collectionGroup} ${queryScope} ${formattedFields.join(',')}`;
}

function listDeclaredIndexes() {
  const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const singleFieldIndexes = fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes: modes }) =>
      modes.map((mode) => ({ collectionGroup, ...mode, fields: [{ fieldPath, ...mode }] })),
  );
  return [...indexes, ...singleFieldIndexes].map((index) =>
    formatIndex(index.collectionGroup, index),
  );
}

async function fetchUsedIndexes(projectId) {
  const url = new URL(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage`,
  );
  url.searchParams.set('database', `projects/${projectId}/databases/(default)`);
  const { reports = [] } = await (await fetch(url)).json();
  return reports.map(({ index }) => formatIndex(index.name.split('/')[5], index));
}

/** The emulator runs any query, but records the indexes that production would have required. */
export async function findMissingIndexes() {
  const workerProjectIds = Array.from({ length: availableParallelism() }, (_, index) =>
    getWorkerProjectId(index + 1),
  );
  const usedIndexes = await Promise.all([PROJECT_ID, ...workerProjectIds].map(fetchUsedIndexes));
  const declaredIndexes = listDeclaredIndexes();
  return [...new Set(usedIndexes.flat())].filter((index) => !declaredIndexes.includes(index));
}
