/** One-time codes. A `scope` is `{ email, purpose }`; a code works only in the scope it was issued for. */
import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH } from '../../domain/auth/schemas.js';
import { MINUTE_MS } from '../../domain/durations.js';
import { computeKeyedHash } from '../computeKeyedHash.js';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

const getCodeReference = (context, { email, purpose }) =>
  context.db.doc(`codes/${computeKeyedHash(context, 'scope', purpose, email)}`);

const hashCode = (context, { email, purpose }, code) =>
  computeKeyedHash(context, 'code', purpose, email, code);

/** Returns a new code, which replaces any earlier code of `scope`. */
export async function issueCode(context, scope) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getCodeReference(context, scope).set({
    codeHash: hashCode(context, scope, code),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now() + CODE_LIFETIME_MS),
  });
  return code;
}

/** Uses one attempt, and returns whether `code` is valid. A valid code is deleted. */
export function consumeCode(context, scope, code) {
  const reference = getCodeReference(context, scope);
  return context.db.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    if (!record || record.attemptCount >= MAX_ATTEMPT_COUNT) return false;
    if (record.expiresAt.toMillis() <= context.clock.now()) return false;

    const isMatch = timingSafeEqual(
      Buffer.from(record.codeHash),
      Buffer.from(hashCode(context, scope, code)),
    );
    if (isMatch) transaction.delete(reference);
    else transaction.update(reference, { attemptCount: record.attemptCount + 1 });
    return isMatch;
  });
}
