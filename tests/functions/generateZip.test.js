import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { generateZip } from '../../functions/src/dataRights/export/generateZip.js';

jest.mock('archiver', () =>
  require('../support/documents/requireNatively.js').requireNatively('archiver'),
);

const CHUNK = randomBytes(64 * 1024);

test('an endless file is read only as far as the consumer has advanced, and then closed', async () => {
  let readByteCount = 0;
  const content = new Readable({
    read() {
      readByteCount += CHUNK.length;
      this.push(CHUNK);
    },
  });
  const closing = once(content, 'close');

  let consumedByteCount = 0;
  for await (const chunk of generateZip([{ path: 'audio.m4a', content, isCompressed: true }])) {
    consumedByteCount += chunk.length;
    if (consumedByteCount > 32 * 1024 * 1024) break;
    await new Promise(setImmediate);
  }
  await closing;

  expect(readByteCount - consumedByteCount).toBeLessThan(8 * 1024 * 1024);
});

test('a failure to list the files fails the ZIP', async () => {
  async function* generateFiles() {
    yield { path: 'first.md', content: 'text' };
    throw new Error('Query failed');
  }

  await expect(Readable.from(generateZip(generateFiles())).toArray()).rejects.toThrow(
    'Query failed',
  );
});
