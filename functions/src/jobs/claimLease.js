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

/**
 * Makes `item`, a result of `claimLease`, due after `delayMs`. It changes nothing if the item has
 * been written since, as when the worker's last commit applied and only its acknowledgement failed.
 */
export function releaseLease({ db, clock }, reference, item, delayMs) {
  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('runAt') === item.runAt)
      transaction.update(reference, { runAt: clock.now() + delayMs });
  });
}
