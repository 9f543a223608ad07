import { mergeSorted } from '../../utils/sortedArrays';
import { EMPTY_SHARDED_MAP, getValue, setValues } from './shardedMap';

export const EMPTY_TABLE = { byId: EMPTY_SHARDED_MAP, indexes: {} };

function updateIndex(index, { getKeys, compare, holdsTrash = false }, replacements) {
  const changesByKey = new Map();
  function recordChange(document, listName) {
    if (!document || Boolean(document.trashedAt) !== holdsTrash) return;
    for (const key of getKeys(document)) {
      if (!changesByKey.has(key))
        changesByKey.set(key, { removals: new Set(), additions: new Set() });
      changesByKey.get(key)[listName].add(document);
    }
  }
  for (const { previousDocument, document } of replacements) {
    recordChange(previousDocument, 'removals');
    recordChange(document, 'additions');
  }

  const pairs = [...changesByKey].map(([key, { removals, additions }]) => {
    const keptDocuments = (getValue(index, key) ?? []).filter(
      (document) => !removals.has(document),
    );
    const documents = mergeSorted(keptDocuments, [...additions].sort(compare), compare);
    return [key, documents.length > 0 ? documents : null];
  });
  return setValues(index, pairs);
}

/** Applies `{ documentId, document }` changes. Every list that they do not touch keeps its identity. */
export function updateTable(table, indexDefinitions, changes) {
  const replacements = changes
    .map((change) => ({
      ...change,
      previousDocument: getValue(table.byId, change.documentId) ?? null,
    }))
    .filter(({ previousDocument, document }) => previousDocument !== document);
  if (replacements.length === 0) return table;

  const indexes = Object.entries(indexDefinitions).map(([name, definition]) => [
    name,
    updateIndex(table.indexes[name] ?? EMPTY_SHARDED_MAP, definition, replacements),
  ]);
  return {
    byId: setValues(
      table.byId,
      replacements.map(({ documentId, document }) => [documentId, document]),
    ),
    indexes: Object.fromEntries(indexes),
  };
}
