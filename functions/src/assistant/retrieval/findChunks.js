/** The queries on a member's chunks. Their limits bound the reads of a question. */
import { FieldPath, Filter } from 'firebase-admin/firestore';
import { planTermQueries } from '../../../domain/assistant/planTermQueries.js';
import { weighTerms } from '../../../domain/assistant/rankChunks.js';
import { SECOND_MS } from '../../../domain/durations.js';
import { getChunkCollection } from '../indexing/references.js';
import { logFailure } from '../logFailure.js';

/** A count is billed one read per 1,000 matches. Beyond these limits a larger count changes little. */
const MAX_CHUNK_COUNT = 20_000;
const MAX_TERM_CHUNK_COUNT = 4000;

const LEXICAL_READ_LIMIT = 120;
const NEIGHBOR_COUNT = 15;
const ITEM_READ_LIMIT = 15;
const EMBEDDING_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Cosine similarity has a different scale in each model and language. The similarity of a question
 * to these texts, which are about nothing that a member would ask, is the zero of that scale.
 */
const BASELINE_TEXTS = [
  'There were a few of those things somewhere, and then there were some others.',
  'The heron waits in the shallow water until the tide turns.',
  'Había algunas de esas cosas en algún sitio, y luego hubo otras.',
  'La garza espera en el agua poco profunda hasta que cambia la marea.',
];

const CHUNK_FIELDS = ['itemKey', 'collection', 'itemId', 'title', 'section', 'sentences'];

const baselineVectorsByClient = new WeakMap();

const toChunk = (snapshot) => ({ ...snapshot.data(), id: snapshot.id });
const fetchChunks = async (query) => (await query.select(...CHUNK_FIELDS).get()).docs.map(toChunk);
const countMatches = async (query) => (await query.count().get()).data().count;
const buildTermFilter = (term) => Filter.where(new FieldPath('terms', term), '==', true);

/** Resolves to `{ terms, chunks }`, where `terms` are `queryTerms` with their weights. */
export async function findLexicalChunks(context, uid, queryTerms) {
  const collection = getChunkCollection(context, uid);
  const [chunkCount, ...termCounts] = await Promise.all([
    countMatches(collection.limit(MAX_CHUNK_COUNT)),
    ...queryTerms.map(({ term }) =>
      countMatches(collection.where(buildTermFilter(term)).limit(MAX_TERM_CHUNK_COUNT)),
    ),
  ]);
  const terms = queryTerms.map((term, index) => ({ ...term, chunkCount: termCounts[index] }));
  const chunkLists = await Promise.all(
    planTermQueries(terms, { chunkCount, readLimit: LEXICAL_READ_LIMIT }).map(
      ({ clauses, limit }) => {
        const filter = Filter.or(
          ...clauses.map((clause) => Filter.and(...clause.map(buildTermFilter))),
        );
        return fetchChunks(collection.where(filter).limit(limit));
      },
    ),
  );
  return { terms: weighTerms(terms, chunkCount), chunks: chunkLists.flat() };
}

export async function findItemChunks(context, uid, itemKeys) {
  if (itemKeys.length === 0) return [];
  const query = getChunkCollection(context, uid).where('itemKey', 'in', itemKeys);
  return fetchChunks(query.limit(ITEM_READ_LIMIT));
}

const computeDotProduct = (first, second) =>
  first.reduce((sum, value, index) => sum + value * second[index], 0);

const computeSimilarity = (first, second) =>
  computeDotProduct(first, second) /
  Math.sqrt(computeDotProduct(first, first) * computeDotProduct(second, second));

async function embedQuestion({ modelClient }, uid, text) {
  const cachedVectors = baselineVectorsByClient.get(modelClient);
  const texts = [text, ...(cachedVectors ? [] : BASELINE_TEXTS)];
  const [vector, ...newVectors] = await modelClient.embed({
    uid,
    texts,
    timeoutMs: EMBEDDING_TIMEOUT_MS,
  });
  const baselineVectors = cachedVectors ?? newVectors;
  baselineVectorsByClient.set(modelClient, baselineVectors);
  const similarities = baselineVectors.map((other) => computeSimilarity(vector, other));
  return { vector, baselineDistance: 1 - Math.max(...similarities) };
}

async function findNeighbors(context, uid, text) {
  const embeddedChunks = getChunkCollection(context, uid).where(
    'embeddingModel',
    '==',
    context.modelClient.embeddingModel,
  );
  if ((await countMatches(embeddedChunks.limit(1))) === 0) return [];
  const { vector, baselineDistance } = await embedQuestion(context, uid, text);
  const { docs } = await embeddedChunks
    .select(...CHUNK_FIELDS, 'distance')
    .findNearest({
      vectorField: 'embedding',
      queryVector: vector,
      limit: NEIGHBOR_COUNT,
      distanceMeasure: 'COSINE',
      distanceResultField: 'distance',
    })
    .get();
  return docs
    .map(toChunk)
    .filter(({ distance }) => distance < baselineDistance)
    .map((chunk) => ({ ...chunk, relatedness: 1 - chunk.distance / baselineDistance }));
}

/** Resolves to the chunks nearest to `text`, with their `relatedness`. Empty without a working model. */
export async function findSemanticChunks(context, uid, text) {
  if (!context.modelClient.embeddingModel) return [];
  return findNeighbors(context, uid, text).catch((error) => {
    logFailure('Vector search', error);
    return [];
  });
}
