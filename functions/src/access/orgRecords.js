/** Invitations and access requests: one document per org and address, removed at `expiresAt`. */
import { deriveId } from '../../domain/deriveId.js';
import { createCallableError } from '../callables/createCallableError.js';

export const getRecordReference = ({ db }, collection, { orgId, email }) =>
  db.collection(collection).doc(deriveId(collection, orgId, email));

/** Firestore removes an expired document up to a day late. */
export const isCurrent = ({ clock }, record) => record?.expiresAt.toMillis() > clock.now();

/** Returns `record` if it belongs to the org of `admin`. Another org's record reads as missing. */
export function requireOwnOrg(admin, record) {
  if (record?.orgId === admin.orgId) return record;
  throw createCallableError('already_handled', { status: 'not-found' });
}
