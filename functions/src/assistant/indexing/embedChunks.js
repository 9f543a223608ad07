import { FieldValue } from 'firebase-admin/firestore';
import { getChunkText } from '../../../domain/assistant/getChunkText.js';
import { SECOND_MS } from '../../../domain/durations.js';
import { logFailure } from '../logFailure.js';
import { getChunkOwnerId } from './references.js';

const PAGE_SIZE = 256;
const BATCH_SIZE = 32;

/** Shorter than the job's interval, so that two runs rarely embed the same chunk. */
const RUN_DURATION_MS = 45 * SECOND_MS;

const NOT_FOUND_CODE = 5;
const PROBE_TEXT = 'probe';

async function writeVector({ ref }, vector, embeddingModel) {
  try {
    await ref.update({ embedding: FieldValue.vector(vector), embeddingModel });
  } catch (error) {
    if (error.code !== NOT_FOUND_CODE) throw error;
  }
}

/** Embeds `snapshots` of the member `uid`. Rejects if the model server embeds nothing at all. */
async function embedSnapshots(modelClient, uid, snapshots) {
  const texts = snapshots.map((snapshot) => getChunkText(snapshot.data()));
  const vectors = await modelClient
    .embed({ uid, texts })
    .catch((error) => logFailure('Chunk embedding', error));
  if (vectors) {
    const { embeddingModel } = modelClient;
    await Promise.all(
      vectors.map((vector, index) => writeVector(snapshots[index], vector, embeddingModel)),
    );
  } else if (snapshots.length > 1) {
    await modelClient.embed({ uid, texts: [PROBE_TEXT] });
    // The server works, so it refused one of the texts. That must not hold back the others.
    for (const snapshot of snapshots) await embedSnapshots(modelClient, uid, [snapshot]);
  }
}

/** A request to the model holds the text of one member. */
async function embedBatch(modelClient, snapshots) {
  for (const uid of new Set(snapshots.map(({ ref }) => getChunkOwnerId(ref)))) {
    const memberSnapshots = snapshots.filter(({ ref }) => getChunkOwnerId(ref) === uid);
    await embedSnapshots(modelClient, uid, memberSnapshots);
  }
}

/**
 * Embeds the chunks of `chunkQuery` that have no vector from the configured model: new chunks, and
 * all of them after a change of model. Chunks that fail are tried again by the next run.
 */
export async function embedChunks(
  context,
  chunkQuery = context.db.collectionGroup('contentChunks'),
) {
  const { clock, modelClient } = context;
  if (!modelClient.embeddingModel) return;
  const deadline = clock.now() + RUN_DURATION_MS;
  let pageQuery = chunkQuery
    .where('embeddingModel', '!=', modelClient.embeddingModel)
    .orderBy('embeddingModel')
    .select('sentences', 'embeddingModel')
    .limit(PAGE_SIZE);

  while (clock.now() < deadline) {
    const { docs } = await pageQuery.get();
    for (let start = 0; start < docs.length && clock.now() < deadline; start += BATCH_SIZE)
      await embedBatch(modelClient, docs.slice(start, start + BATCH_SIZE));
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
