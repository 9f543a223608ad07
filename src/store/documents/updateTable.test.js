import fc from 'fast-check';
import { compareByField } from '../../utils/sortedArrays';
import { getValue } from './shardedMap';
import { EMPTY_TABLE, updateTable } from './updateTable';

const compare = compareByField('position');
const INDEXES = { byTag: { getKeys: (document) => document.tags, compare } };
const TAGS = ['legal', 'ops', '__proto__'];

const toChange = (document) => ({ documentId: document.id, document });

test('a list that a change does not touch keeps its identity', () => {
  const table = updateTable(EMPTY_TABLE, INDEXES, [
    toChange({ id: 'a', position: 1, tags: ['legal'] }),
  ]);

  const nextTable = updateTable(table, INDEXES, [
    toChange({ id: 'b', position: 1, tags: ['ops'] }),
  ]);

  expect(getValue(nextTable.indexes.byTag, 'legal')).toBe(getValue(table.indexes.byTag, 'legal'));
});

test('after any changes, an index equals a filter and sort of the documents', () => {
  const fields = fc.record({
    position: fc.nat(5),
    tags: fc.subarray(TAGS),
    trashedAt: fc.constantFrom(null, 'now'),
  });
  const batches = fc.array(
    fc.dictionary(fc.constantFrom('a', 'b', 'c', 'd', 'e'), fc.option(fields)),
    { minLength: 1 },
  );

  const property = fc.property(batches, (fieldBatches) => {
    const documents = new Map();
    let table = EMPTY_TABLE;
    for (const batch of fieldBatches) {
      const changes = Object.entries(batch).map(([id, value]) => ({
        documentId: id,
        document: value && { id, ...value },
      }));
      changes.forEach(({ documentId, document }) => documents.set(documentId, document));
      table = updateTable(table, INDEXES, changes);
    }
    for (const tag of TAGS) {
      const expected = [...documents.values()].filter(
        (document) => document?.tags.includes(tag) && !document.trashedAt,
      );
      expect(getValue(table.indexes.byTag ?? new Map(), tag) ?? []).toEqual(expected.sort(compare));
    }
  });
  fc.assert(property, { seed: 1 });
});
