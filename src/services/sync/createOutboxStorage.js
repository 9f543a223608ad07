import { decodeWrite, encodeWrite } from './storedWrites';

const PENDING_PREFIX = 'outbox/';
const REFUSED_PREFIX = 'refused/';

const getWriteKey = (prefix, entry, writeIndex) => `${prefix}${entry.id}/${writeIndex}`;

/** Each write has its own key, so that an entry of many documents stays under the size limit of a value. */
function toPairs(prefix, { writes, ...entry }) {
  return writes.map((write, writeIndex) => [
    getWriteKey(prefix, entry, writeIndex),
    { entry, writeCount: writes.length, writeIndex, write: encodeWrite(write) },
  ]);
}

const toRemovals = (prefix, entry) =>
  entry.writes.map((_, writeIndex) => [getWriteKey(prefix, entry, writeIndex), null]);

/** Returns the entries under `prefix`, oldest first, and the IDs of those with an unreadable key. */
async function readEntries(memberStorage, storedKeys, prefix) {
  const keys = storedKeys.filter((key) => key.startsWith(prefix));
  const values = await memberStorage.readValues(keys);
  const unreadableIds = new Set(
    keys.filter((key) => !values.has(key)).map((key) => key.split('/')[1]),
  );
  const recordsById = new Map();
  for (const { entry, writeCount, write } of [...values.values()].sort(
    (a, b) => a.writeIndex - b.writeIndex,
  )) {
    if (!recordsById.has(entry.id))
      recordsById.set(entry.id, { entry: { ...entry, writes: [] }, writeCount });
    recordsById.get(entry.id).entry.writes.push(decodeWrite(write));
  }
  const records = [...recordsById.values()].sort((a, b) => a.entry.order - b.entry.order);
  return { records, unreadableIds };
}

export function createOutboxStorage({ memberStorage, freeSpace }) {
  return {
    /**
     * Rejects if a pending entry cannot be read, because replaying the later ones would skip it.
     * An entry that was stored only in part counts as refused: its writes fail together.
     */
    async readOutbox(storedKeys) {
      const pending = await readEntries(memberStorage, storedKeys, PENDING_PREFIX);
      if (pending.unreadableIds.size > 0) {
        throw new Error(`Unreadable outbox entries: ${[...pending.unreadableIds].join(', ')}`);
      }
      const refused = await readEntries(memberStorage, storedKeys, REFUSED_PREFIX);
      const isComplete = ({ entry, writeCount }) => entry.writes.length === writeCount;
      const getEntry = (record) => record.entry;
      return {
        pendingEntries: pending.records.filter(isComplete).map(getEntry),
        refusedEntries: [
          ...refused.records,
          ...pending.records.filter((record) => !isComplete(record)),
        ].map(getEntry),
      };
    },

    /** Resolves to whether `entry` was stored. Evicts cached documents while storage refuses it. */
    async writePendingEntry(entry, isStillCurrent) {
      const tryWrite = async () =>
        !isStillCurrent() || memberStorage.writeValues(toPairs(PENDING_PREFIX, entry));
      if (await tryWrite()) return true;
      do {
        if (await tryWrite()) return true;
      } while (await freeSpace());
      return false;
    },

    removePendingEntries: (entries) =>
      memberStorage.writeValues(entries.flatMap((entry) => toRemovals(PENDING_PREFIX, entry))),

    moveToRefused: (entry) =>
      memberStorage.writeValues([
        ...toPairs(REFUSED_PREFIX, entry),
        ...toRemovals(PENDING_PREFIX, entry),
      ]),

    removeEntry: (entryId) =>
      memberStorage.removeMatchingKeys((key) =>
        [PENDING_PREFIX, REFUSED_PREFIX].some((prefix) => key.startsWith(`${prefix}${entryId}/`)),
      ),
  };
}
