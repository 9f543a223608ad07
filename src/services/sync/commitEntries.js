import isEqual from 'fast-deep-equal';
import { runTransaction, serverTimestamp } from 'firebase/firestore';
import { COLLECTION_REGISTRY, getTombstoneId } from '../../../functions/domain/collectionRegistry';
import { DAY_MS } from '../../../functions/domain/durations';
import { parseDocumentKey } from './documentKeys';
import { decodeSnapshot, getReference } from './firestoreDocuments';
import { planCommit } from './planCommit';
import { EMPTY_RECEIPT, isApplied, recordSequences } from './receipts';

const METADATA_FIELDS = ['createdAt', 'updatedAt', 'fieldEditedAt', 'lastEntryId'];
const RECEIPT_LIFETIME_MS = 365 * DAY_MS;

function getChangedFields(collection, serverDocument, document) {
  const fields = [...Object.keys(COLLECTION_REGISTRY[collection].schema.shape), ...METADATA_FIELDS];
  const changedFields = fields.filter(
    (field) => !isEqual(document[field], serverDocument?.[field]),
  );
  return Object.fromEntries(changedFields.map((field) => [field, document[field]]));
}

function writeDocument(
  connection,
  transaction,
  { collection, documentId },
  serverDocument,
  document,
) {
  const reference = getReference(connection, { collection, documentId });
  const syncedAt = serverTimestamp();
  if (document) {
    const data = { ...getChangedFields(collection, serverDocument, document), syncedAt };
    if (serverDocument) transaction.update(reference, data);
    else transaction.set(reference, data);
    return;
  }
  const tombstone = {
    collection: 'tombstones',
    documentId: getTombstoneId(collection, documentId),
  };
  transaction.delete(reference);
  transaction.set(getReference(connection, tombstone), { collection, documentId, syncedAt });
}

async function readDocuments(connection, transaction, documentKeys) {
  const pairs = documentKeys.map(async (documentKey) => {
    const location = parseDocumentKey(documentKey);
    const snapshot = await transaction.get(getReference(connection, location));
    return [documentKey, decodeSnapshot(location.collection, snapshot)];
  });
  return new Map(await Promise.all(pairs));
}

function writePlan(connection, transaction, plan, serverDocuments) {
  for (const [documentKey, document] of plan.documents) {
    const serverDocument = serverDocuments.get(documentKey) ?? null;
    if (document === serverDocument) continue;
    writeDocument(connection, transaction, parseDocumentKey(documentKey), serverDocument, document);
  }
}

async function hasChangedSinceRead(connection, serverDocuments) {
  const currentDocuments = await runTransaction(connection.firestore, (transaction) =>
    readDocuments(connection, transaction, [...serverDocuments.keys()]),
  );
  return !isEqual([...currentDocuments], [...serverDocuments]);
}

/**
 * Commits `entries` of one stream in one transaction, and resolves to the result of `planCommit`.
 * The stream's receipt commits with them, so an entry whose acknowledgement was lost is skipped.
 * `cachedDocuments` maps each written document key to the device's copy, or null.
 */
export async function commitEntries(connection, { entries, cachedDocuments, serverNow }) {
  const receiptReference = getReference(connection, {
    collection: 'outboxReceipts',
    documentId: entries[0].streamId,
  });
  let lastReadDocuments = new Map();

  async function applyEntries(transaction) {
    const [receiptSnapshot, serverDocuments] = await Promise.all([
      transaction.get(receiptReference),
      readDocuments(connection, transaction, [...cachedDocuments.keys()]),
    ]);
    lastReadDocuments = serverDocuments;
    const receipt = { ...EMPTY_RECEIPT, ...receiptSnapshot.data() };
    const newEntries = entries
      .filter((entry) => !isApplied(receipt, entry.sequence))
      .map((entry) => ({ ...entry, editedAt: Math.min(entry.editedAt, serverNow) }));
    const plan = planCommit({ entries: newEntries, serverDocuments, cachedDocuments });

    writePlan(connection, transaction, plan, serverDocuments);
    if (newEntries.length > 0) {
      const sequences = newEntries.map((entry) => entry.sequence);
      const expiresAt = new Date(serverNow + RECEIPT_LIFETIME_MS);
      transaction.set(receiptReference, { ...recordSequences(receipt, sequences), expiresAt });
    }
    return plan;
  }

  try {
    return await runTransaction(connection.firestore, applyEntries);
  } catch (error) {
    // After a concurrent write, the rules judge these writes against a document that they were not planned for.
    if (
      error.code === 'permission-denied' &&
      (await hasChangedSinceRead(connection, lastReadDocuments))
    )
      throw Object.assign(new Error('A document changed during the commit'), { code: 'aborted' });
    throw error;
  }
}
