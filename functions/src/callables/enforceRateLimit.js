import { computeKeyedHash } from '../computeKeyedHash.js';
import { createCallableError } from './createCallableError.js';

/** Adds `cost` to the fixed-window counter of `keyParts`. Throws if that would exceed `maxCount`. */
export async function enforceRateLimit(context, { keyParts, maxCount, windowMs, cost = 1 }) {
  const { db, clock } = context;
  const reference = db.doc(`rateLimits/${computeKeyedHash(context, ...keyParts, windowMs)}`);
  const isAllowed = await db.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data();
    const isCurrent = counter?.expiresAt.toMillis() > clock.now();
    const count = (isCurrent ? counter.count : 0) + cost;
    if (count > maxCount) return false;
    const expiresAt = isCurrent ? counter.expiresAt : new Date(clock.now() + windowMs);
    transaction.set(reference, { count, expiresAt });
    return true;
  });
  if (!isAllowed) throw createCallableError('rate_limited', { status: 'resource-exhausted' });
}
