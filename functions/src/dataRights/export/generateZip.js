import { once } from 'node:events';
import { ZipArchive } from 'archiver';

async function appendFiles(archive, files, signal) {
  for await (const { path, content, isCompressed = false } of files) {
    // archiver neither forwards the error of a source stream nor closes one that it abandons.
    content.on?.('error', (error) => archive.destroy(error));
    try {
      signal.throwIfAborted();
      archive.append(content, { name: path, store: isCompressed });
      await once(archive, 'entry', { signal });
    } finally {
      content.destroy?.();
    }
  }
  await archive.finalize();
}

/**
 * Yields the bytes of a ZIP of `files`, an async iterable of `{ path, content, isCompressed }` whose
 * `content` is a string or a stream. Files are read as the consumer advances, and until it stops.
 */
export async function* generateZip(files) {
  const archive = new ZipArchive();
  const controller = new AbortController();
  appendFiles(archive, files, controller.signal).catch((error) => archive.destroy(error));
  try {
    yield* archive;
  } finally {
    controller.abort();
  }
}
