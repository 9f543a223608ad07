import { sumBy } from '../sums.js';

/** Six terms have at most 20 combinations of one size, and Firestore allows 30 disjunctions. */
const MAX_COMBINED_TERM_COUNT = 6;
const MAX_FILTER_COUNT = 60;

function listCombinations(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

/** Returns the combinations of the smallest size whose expected matches fit in `limit`. */
function combineTerms(terms, chunkCount, limit) {
  const estimateMatchCount = (combination) =>
    combination.reduce((count, term) => (count * term.chunkCount) / chunkCount, chunkCount);
  for (let size = 1; size < terms.length; size += 1) {
    const combinations = listCombinations(terms, size);
    const matchCount = sumBy(combinations, estimateMatchCount);
    if (matchCount <= limit && combinations.length * size <= MAX_FILTER_COUNT) return combinations;
  }
  return [terms];
}

const toClauses = (combinations) => combinations.map((terms) => terms.map(({ term }) => term));

/**
 * Firestore does not rank, so this chooses which chunks to read: every chunk with one of the rarest
 * terms, then chunks that hold several of the other terms. `terms` are `{ term, chunkCount }`.
 *
 * Returns queries `{ clauses, limit }`. A chunk matches if it has all the terms of any clause. The
 * limits add up to at most `readLimit`. A query that fills its limit is truncated arbitrarily.
 */
export function planTermQueries(terms, { chunkCount, readLimit }) {
  const commonTerms = terms
    .filter((term) => term.chunkCount > 0)
    .sort((first, second) => first.chunkCount - second.chunkCount);
  const rareTerms = [];
  let rareCount = 0;
  // A third of the limit stays free for combinations, unless no term would be left for them.
  const getRareLimit = () => (commonTerms.length > 1 ? (readLimit * 2) / 3 : readLimit);
  while (commonTerms.length > 0 && rareCount + commonTerms[0].chunkCount <= getRareLimit()) {
    rareCount += commonTerms[0].chunkCount;
    rareTerms.push(commonTerms.shift());
  }

  const queries = [];
  if (rareTerms.length > 0) {
    queries.push({ clauses: rareTerms.map(({ term }) => [term]), limit: rareCount });
  }
  if (commonTerms.length > 0) {
    const limit = readLimit - rareCount;
    const combinedTerms = commonTerms.slice(0, MAX_COMBINED_TERM_COUNT);
    queries.push({ clauses: toClauses(combineTerms(combinedTerms, chunkCount, limit)), limit });
  }
  return queries;
}
