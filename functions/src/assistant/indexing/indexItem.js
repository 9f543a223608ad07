import { buildChunks } from '../../../domain/assistant/buildChunks.js';
import { getChunkText } from '../../../domain/assistant/getChunkText.js';
import { listChunkTerms } from '../../../domain/assistant/rankChunks.js';
import { deriveId } from '../../../domain/deriveId.js';
import { createItemReader, getItemKey } from '../items.js';
import { getChunkCollection, getManifestReference } from './references.js';

/** A chunk has an index entry per term, and those count towards the size limit of a transaction. */
const MAX_WRITE_COUNT = 100;

/** The `embeddingModel` of a chunk that has no vector yet. */
const NO_MODEL = '';

/** Returns the chunks of a document by ID. The ID derives from the text, which is all that is embedded. */
export function buildChunkMap(collection, document, children) {
  const itemKey = getItemKey({ collection, id: document.id });
  return new Map(
    buildChunks(collection, document, children).map((chunk) => [
      deriveId(itemKey, chunk.section, getChunkText(chunk)),
      { ...chunk, itemKey, collection, itemId: document.id, title: document.title },
    ]),
  );
}

/** Terms are map keys, because Firestore can intersect equality filters and not array filters. */
const addTerms = (chunk) => ({
  ...chunk,
  terms: Object.fromEntries(listChunkTerms(chunk).map((term) => [term, true])),
});

export const buildNewChunk = (chunk) => ({ ...addTerms(chunk), embeddingModel: NO_MODEL });

/** Writes up to `MAX_WRITE_COUNT` differences between an item and its chunks. Resolves to the count of all. */
async function writeDifferences(context, transaction, member, item) {
  const reader = createItemReader(context, member, transaction);
  const manifestReference = getManifestReference(context, member.id, getItemKey(item));
  const [document, manifest] = await Promise.all([
    reader.getItem(item),
    transaction.get(manifestReference),
  ]);
  const chunks = document
    ? buildChunkMap(item.collection, document, await reader.getChildren(item))
    : new Map();

  const fingerprints = new Map(Object.entries(manifest.get('fingerprints') ?? {}));
  const getFingerprint = (id) => (chunks.has(id) ? deriveId(chunks.get(id)) : undefined);
  const changedIds = [...new Set([...fingerprints.keys(), ...chunks.keys()])].filter(
    (id) => fingerprints.get(id) !== getFingerprint(id),
  );
  if (changedIds.length === 0) return 0;

  for (const id of changedIds.slice(0, MAX_WRITE_COUNT)) {
    const reference = getChunkCollection(context, member.id).doc(id);
    if (!chunks.has(id)) {
      transaction.delete(reference);
      fingerprints.delete(id);
      continue;
    }
    // An update keeps the vector: only the title or the timestamps differ.
    if (fingerprints.has(id)) transaction.update(reference, addTerms(chunks.get(id)));
    else transaction.set(reference, buildNewChunk(chunks.get(id)));
    fingerprints.set(id, getFingerprint(id));
  }
  if (fingerprints.size === 0) transaction.delete(manifestReference);
  else transaction.set(manifestReference, { fingerprints: Object.fromEntries(fingerprints) });
  return changedIds.length;
}

/**
 * Makes the index of `member` match the current state of `item`, `{ collection, id }`. It reads the
 * item in the transaction, so repeated and reordered calls converge.
 */
export async function indexItem(context, member, item) {
  let differenceCount = Infinity;
  while (differenceCount > MAX_WRITE_COUNT) {
    differenceCount = await context.db.runTransaction((transaction) =>
      writeDifferences(context, transaction, member, item),
    );
  }
}
