import { logger } from 'firebase-functions/logger';

const PAGE_SIZE = 100;

/**
 * Calls `processDocument(snapshot)` for each result of `query`, page by page.
 * A failure is logged without its message, which can hold content, and does not stop the rest.
 */
export async function forEachDocument(query, processDocument) {
  let pageQuery = query.limit(PAGE_SIZE);
  while (pageQuery) {
    const { docs } = await pageQuery.get();
    for (const snapshot of docs) {
      try {
        await processDocument(snapshot);
      } catch (error) {
        logger.error('Document processing failed', {
          path: snapshot.ref.path,
          code: error.code ?? error.name,
        });
      }
    }
    pageQuery = docs.length === PAGE_SIZE ? pageQuery.startAfter(docs.at(-1)) : null;
  }
}
