/**
 * Claims a work item whose `runAt` (epoch milliseconds) has passed, by moving `runAt` forward by
 * `leaseMs`. Returns the item's data, or null if it is not due. An item whose worker is killed
 * becomes due again when the lease ends.
 */
export function claimLease({ db, clock }, reference, leaseMs) {
  return db.runTransaction(async (transaction) => {
    const item = (await transaction.get(reference)).data();
    if (typeof item?.runAt !== 'number' || item.runAt > clock.now()) return null;
    const lease = { runAt: clock.now() + leaseMs, attemptCount: (item.attemptCount ?? 0) + 1 };
    transaction.update(reference, lease);
    return { ...item, ...lease };
  });
}
