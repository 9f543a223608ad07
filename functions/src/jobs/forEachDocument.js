import { logger } from 'firebase-functions/logger';
import { forEachConcurrently } from './forEachConcurrently.js';
import { iteratePages } from './iteratePages.js';

/**
 * Calls `processDocument(snapshot)` for each result of `query`, page by page; see `forEachConcurrently`.
 * A failure is logged without its message, which can hold content, and does not stop the rest.
 */
export async function forEachDocument(query, processDocument, { concurrency } = {}) {
  async function processOrLog(snapshot) {
    try {
      await processDocument(snapshot);
    } catch (error) {
      logger.error('Document processing failed', {
        path: snapshot.ref.path,
        code: error.code ?? error.name,
      });
    }
  }

  for await (const snapshots of iteratePages(query))
    await forEachConcurrently(snapshots, processOrLog, concurrency);
}
