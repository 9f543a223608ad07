import { Readable } from 'node:stream';
import { COLLECTION_NAMES } from '../../../domain/collectionRegistry.js';
import { areMinutesClosed } from '../../../domain/meetings/status.js';
import { createVaultIndex } from './createVaultIndex.js';
import { LABELS_BY_LOCALE } from './labels.js';
import { readCollection } from './readCollection.js';
import { VAULT_FILE_GENERATORS } from './vaultFiles.js';

async function* generateJsonArray(pages) {
  let separator = '';
  yield '[';
  for await (const page of pages) {
    for (const document of page) {
      yield `${separator}\n${JSON.stringify(document, null, 2)}`;
      separator = ',';
    }
  }
  yield '\n]\n';
}

const toJsonFile = (name, pages) => ({
  path: `json/${name}.json`,
  content: Readable.from(generateJsonArray(pages), { objectMode: false }),
});

async function* readSignatures(context, member) {
  const selectedFields = ['status', 'organizerId', 'trashedAt'];
  for await (const meetings of readCollection(context, member, 'meetings', selectedFields)) {
    const results = await Promise.all(
      meetings
        .filter(areMinutesClosed)
        .map(({ id }) => context.db.collection(`meetings/${id}/signatures`).get()),
    );
    yield results.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()));
  }
}

/**
 * Yields the files of the export of `member`, for `generateZip`. It holds one page of documents
 * at a time, and awaits `reportProgress(fraction)` before each collection of the vault.
 */
export async function* generateExportFiles(context, member, reportProgress) {
  const labels = LABELS_BY_LOCALE[member.locale];
  const vault = await createVaultIndex(context, member, labels);
  yield { path: 'README.txt', content: labels.readme };
  for (const collection of COLLECTION_NAMES)
    yield toJsonFile(collection, readCollection(context, member, collection));
  yield toJsonFile('signatures', readSignatures(context, member));

  const generators = Object.entries(VAULT_FILE_GENERATORS);
  for (const [index, [collection, generateFiles]] of generators.entries()) {
    await reportProgress((index + 1) / (generators.length + 1));
    for await (const page of readCollection(context, member, collection))
      yield* generateFiles({ context, member, vault, labels }, page);
  }
}
