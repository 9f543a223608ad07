import { buildCitation } from '../../../domain/assistant/citations.js';
import { listQuotes } from '../../../domain/assistant/quoteSentences.js';
import { listQueryTerms, MIN_RELATEDNESS } from '../../../domain/assistant/rankChunks.js';
import { toLocalDateTime } from '../../../domain/dates.js';
import { createItemReader, keepFirstOfEachItem } from '../items.js';
import { findSemanticChunks } from './findChunks.js';
import { attachDocuments } from './retrieveChunks.js';

/** Resolves to `{ items }`: the citation and a `snippet` of each item close in meaning, nearest first. */
export async function findRelatedItems(context, { data: { query }, member }) {
  const nearestChunks = (await findSemanticChunks(context, member.id, query)).filter(
    ({ relatedness }) => relatedness >= MIN_RELATEDNESS,
  );
  const { timeZone } = member;
  const localTime = { today: toLocalDateTime(context.clock.now(), timeZone).date, timeZone };
  const terms = listQueryTerms(query).map((term) => ({ ...term, weight: 1 }));
  const chunks = await attachDocuments(createItemReader(context, member), nearestChunks);
  const items = chunks.map((chunk) => {
    const [{ text, startS }] = listQuotes(chunk, terms);
    return { ...buildCitation({ ...chunk, startS }, localTime), snippet: text };
  });
  return { items: keepFirstOfEachItem(items) };
}
