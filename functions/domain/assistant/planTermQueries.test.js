import fc from 'fast-check';
import { planTermQueries } from './planTermQueries.js';

const OPTIONS = { chunkCount: 20_000, readLimit: 120 };

const planQueries = (countsByTerm) =>
  planTermQueries(
    Object.entries(countsByTerm).map(([term, chunkCount]) => ({ term, chunkCount })),
    OPTIONS,
  );

test('every chunk of the rarest terms is read, and an unknown term is not queried', () => {
  expect(planQueries({ lease: 30, lisbon: 5, unknown: 0 })).toEqual([
    { clauses: [['lisbon'], ['lease']], limit: 35 },
  ]);
});

test('common terms are read in combinations', () => {
  expect(planQueries({ rare: 10, a: 300, b: 400, c: 500 })[1]).toEqual({
    clauses: [
      ['a', 'b'],
      ['a', 'c'],
      ['b', 'c'],
    ],
    limit: 110,
  });
});

test('very common terms are all required', () => {
  expect(planQueries({ a: 4000, b: 4000, c: 4000 })[0].clauses).toEqual([['a', 'b', 'c']]);
});

test('a plan stays within the read limit and the 30 disjunctions of Firestore', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.nat(20), fc.nat(4000)), { maxLength: 16 }), (counts) => {
      const queries = planQueries({ ...counts });
      expect(queries.reduce((sum, { limit }) => sum + limit, 0)).toBeLessThanOrEqual(
        OPTIONS.readLimit,
      );
      expect(queries.filter(({ clauses, limit }) => clauses.length > 30 || limit < 1)).toEqual([]);
    }),
    { seed: 1 },
  );
});
