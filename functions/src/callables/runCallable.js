import { MINUTE_MS } from '../../domain/durations.js';
import { getMember } from '../members/getMember.js';
import { createCallableError } from './createCallableError.js';
import { enforceRateLimit } from './enforceRateLimit.js';

/** A limit counts per caller, or per `getKey(data)` when it has that function. */
const DEFAULT_RATE_LIMITS = [{ maxCount: 120, windowMs: MINUTE_MS }];

/** Reads the profile on every call, because the token of a revoked member stays valid for an hour. */
async function authorizeCaller(context, access, uid) {
  if (access === 'public') return null;
  if (!uid) throw createCallableError('unauthenticated', { status: 'unauthenticated' });
  const member = await getMember(context, uid);
  const hasRole = access === 'active' || member?.role === access;
  if (member?.status !== 'active' || !hasRole) {
    throw createCallableError('permission_denied', { status: 'permission-denied' });
  }
  return member;
}

/** Google's front end appends the peer address. The client controls the entries before it. */
function getCallerAddress({ headers, ip }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip;
}

/** Checks the access level (`public`, `active` or `admin`), the input and the rate limits. */
export async function runCallable(context, callable, request) {
  const { name, access, schema, rateLimits = DEFAULT_RATE_LIMITS, handle } = callable;
  const member = await authorizeCaller(context, access, request.auth?.uid);

  const { success, data } = schema.safeParse(request.data);
  if (!success) throw createCallableError('invalid_input', { status: 'invalid-argument' });

  const callerKey = member?.id ?? getCallerAddress(request.rawRequest);
  for (const { getKey, ...limit } of rateLimits) {
    const keyParts = getKey ? [name, 'input', getKey(data)] : [name, 'caller', callerKey];
    await enforceRateLimit(context, { ...limit, keyParts });
  }
  return handle(context, { data, member });
}
