import { toInstant } from '../../../functions/domain/dates';
import { applyWrite } from '../../../functions/domain/sync/applyWrite';
import { getDocumentKey } from './documentKeys';

/** The server's copy of a document that was deleted elsewhere: the device's copy, in Trash. */
function restoreToTrash(cachedDocument, write, entry) {
  if (cachedDocument) {
    const { isDeleted, ...document } = cachedDocument;
    return { ...document, trashedAt: toInstant(entry.editedAt) };
  }
  if (Object.keys(write.changes).length === 0) return null;
  throw Object.assign(new Error(`Cannot update missing document ${getDocumentKey(write)}`), {
    code: 'not-found',
  });
}

function buildConflictCopy(write, conflict, documentId) {
  const { collection } = write;
  const changes = {
    collection,
    documentId: write.documentId,
    field: conflict.field,
    text: conflict.losingText,
    trashedAt: null,
  };
  return { type: 'create', collection: 'conflictCopies', documentId, changes };
}

/**
 * Applies `entries` to `serverDocuments`, a Map by document key with null for a missing document.
 * Returns the resulting Map, with any new conflict copies, and the conflicts.
 */
export function planCommit({ entries, serverDocuments, cachedDocuments }) {
  const documents = new Map(serverDocuments);
  const conflicts = [];

  for (const entry of entries) {
    for (const write of entry.writes) {
      const documentKey = getDocumentKey(write);
      let currentDocument = documents.get(documentKey);
      if (!currentDocument && write.type === 'update') {
        currentDocument = restoreToTrash(cachedDocuments.get(documentKey), write, entry);
        if (currentDocument) conflicts.push({ isRestoredToTrash: true });
      }
      const result = applyWrite(currentDocument, write, entry);
      documents.set(documentKey, result.document);

      for (const conflict of result.conflicts) {
        conflicts.push(conflict);
        if (!conflict.losingText) continue;
        const copyWrite = buildConflictCopy(write, conflict, `${entry.id}_${conflicts.length}`);
        documents.set(getDocumentKey(copyWrite), applyWrite(null, copyWrite, entry).document);
      }
    }
  }
  return { documents, conflicts };
}
