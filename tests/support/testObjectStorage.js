import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

const TEXT_OPTIONS = { contentType: 'text/plain' };

/** The behaviour that the local media server and a real store must share. */
export function testObjectStorage(getStorage) {
  let prefix;
  beforeEach(() => {
    prefix = `users/${randomUUID()}/`;
  });

  test('stores a stream of several parts unchanged', async () => {
    const chunks = Array.from({ length: 6 }, () => randomBytes(3_000_000));
    await getStorage().putObject(`${prefix}a`, Readable.from(chunks), TEXT_OPTIONS);

    const storedBytes = await buffer(await getStorage().getObjectStream(`${prefix}a`));
    expect(storedBytes.equals(Buffer.concat(chunks))).toBe(true);
  });

  test('stores nothing when the stream fails', async () => {
    async function* generateChunks() {
      yield Buffer.from('start');
      throw new Error('Source failed');
    }
    await expect(
      getStorage().putObject(`${prefix}a`, generateChunks(), TEXT_OPTIONS),
    ).rejects.toThrow('Source failed');
    expect(await getStorage().getObjectStream(`${prefix}a`)).toBeNull();
  });

  test('uploads and downloads through signed URLs', async () => {
    const key = `${prefix}a`;
    const uploadUrl = await getStorage().createUploadUrl(key, { byteCount: 5, expiresInS: 60 });
    await fetch(uploadUrl, { method: 'PUT', body: 'audio' });

    const options = { expiresInS: 7 * 24 * 3600, fileName: 'pauta.zip' };
    const response = await fetch(await getStorage().createDownloadUrl(key, options));
    expect(await response.text()).toBe('audio');
  });

  test('removes a prefix and nothing else', async () => {
    const keys = [`${prefix}one/a`, `${prefix}one/nested/b`, `${prefix}one-more/a`];
    for (const key of keys) await getStorage().putObject(key, Buffer.from('data'), TEXT_OPTIONS);

    await getStorage().removePrefix(`${prefix}one/`);

    expect(await Promise.all(keys.map(getStorage().hasObject))).toEqual([false, false, true]);
    expect(await text(await getStorage().getObjectStream(keys[2]))).toBe('data');
  });
}
