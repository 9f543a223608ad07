/** For small Firestore transactions, whose time is mostly latency. */
const TRANSACTION_CONCURRENCY = 10;

/**
 * Awaits `processItem(item)` for each of `items`, at most `concurrency` at a time. Rejects with the
 * first failure only once no call is running, so that a retry never overlaps this run.
 */
export async function forEachConcurrently(
  items,
  processItem,
  concurrency = TRANSACTION_CONCURRENCY,
) {
  const iterator = items.values();
  const results = await Promise.allSettled(
    Array.from({ length: concurrency }, async () => {
      for (const item of iterator) await processItem(item);
    }),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
