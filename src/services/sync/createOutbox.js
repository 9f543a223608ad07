import isEqual from 'fast-deep-equal';
import { getDocumentKey, listDocumentKeys } from './documentKeys';

const MAX_BATCH_WRITE_COUNT = 200;
const MAX_BATCH_JSON_LENGTH = 2_000_000;

/** Whether `write` edits the same fields as `previousWrite`, starting from the values that it left. */
function isContinuation(previousWrite, write) {
  return (
    previousWrite.type === 'update' &&
    write.type === 'update' &&
    getDocumentKey(previousWrite) === getDocumentKey(write) &&
    isEqual(previousWrite.changes, write.baseValues)
  );
}

/**
 * The FIFO queue of entries `{ id, streamId, sequence, order, editedAt, writes }`.
 * `streamId` is new at each launch and `sequence` counts within it, so the server can tell which
 * entries it has applied. `order` sorts the entries of all launches.
 */
export function createOutbox({ outboxStorage, streamId, onChange, onStorageFailure }) {
  let pendingEntries = [];
  let refusedEntries = [];
  let lastSequence = 0;
  let lastSentSequence = 0;
  const entriesByDocumentKey = new Map();

  const getEntries = (documentKey) => entriesByDocumentKey.get(documentKey) ?? [];
  const notifyChange = () => onChange({ pendingCount: pendingEntries.length, refusedEntries });

  function addEntry(entry) {
    pendingEntries.push(entry);
    for (const key of listDocumentKeys([entry]))
      entriesByDocumentKey.set(key, [...getEntries(key), entry]);
  }

  function dropEntries(entries) {
    const isKept = (entry) => !entries.includes(entry);
    pendingEntries = pendingEntries.filter(isKept);
    for (const key of listDocumentKeys(entries))
      entriesByDocumentKey.set(key, getEntries(key).filter(isKept));
  }

  function canCoalesce(lastEntry, writes) {
    const isUnsent = lastEntry?.streamId === streamId && lastEntry.sequence > lastSentSequence;
    return (
      isUnsent &&
      lastEntry.writes.length === writes.length &&
      writes.every((write, index) => isContinuation(lastEntry.writes[index], write))
    );
  }

  function buildEntry(lastEntry, writes, editedAt) {
    lastSequence += 1;
    const order = (lastEntry?.order ?? 0) + 1;
    return {
      id: `${streamId}_${lastSequence}`,
      streamId,
      sequence: lastSequence,
      order,
      editedAt,
      writes,
    };
  }

  function coalesceEntry(lastEntry, writes, editedAt) {
    dropEntries([lastEntry]);
    const coalescedWrites = writes.map((write, index) => ({
      ...write,
      baseValues: lastEntry.writes[index].baseValues,
    }));
    return { ...lastEntry, editedAt, writes: coalescedWrites };
  }

  return {
    getEntries,
    hasPendingEntries: () => pendingEntries.length > 0,
    listPendingDocumentKeys: () => listDocumentKeys(pendingEntries),

    async load(storedKeys) {
      const stored = await outboxStorage.readOutbox(storedKeys);
      stored.pendingEntries.forEach(addEntry);
      refusedEntries = stored.refusedEntries;
      notifyChange();
    },

    append(writes, editedAt) {
      const lastEntry = pendingEntries.at(-1);
      const createEntry = canCoalesce(lastEntry, writes) ? coalesceEntry : buildEntry;
      const entry = createEntry(lastEntry, writes, editedAt);
      addEntry(entry);
      notifyChange();
      outboxStorage
        .writePendingEntry(entry, () => pendingEntries.includes(entry))
        .then((isStored) => isStored || onStorageFailure());
    },

    /** Returns the oldest entries of one stream that fit a transaction. They no longer coalesce. */
    takeBatch(maxEntryCount) {
      const batch = [];
      let writeCount = 0;
      let jsonLength = 0;
      for (const entry of pendingEntries.slice(0, maxEntryCount)) {
        writeCount += entry.writes.length;
        jsonLength += JSON.stringify(entry.writes).length;
        const isOverLimit =
          writeCount > MAX_BATCH_WRITE_COUNT || jsonLength > MAX_BATCH_JSON_LENGTH;
        if (batch.length > 0 && (isOverLimit || entry.streamId !== batch[0].streamId)) break;
        batch.push(entry);
        if (entry.streamId === streamId)
          lastSentSequence = Math.max(lastSentSequence, entry.sequence);
      }
      return batch;
    },

    acknowledge(entries) {
      dropEntries(entries);
      outboxStorage.removePendingEntries(entries);
      notifyChange();
    },

    refuse(entry) {
      dropEntries([entry]);
      refusedEntries = [...refusedEntries, entry];
      outboxStorage.moveToRefused(entry);
      notifyChange();
    },

    dismissRefusal(entryId) {
      refusedEntries = refusedEntries.filter((entry) => entry.id !== entryId);
      outboxStorage.removeEntry(entryId);
      notifyChange();
    },
  };
}
