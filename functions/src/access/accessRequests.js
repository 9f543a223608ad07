import { toInstant } from '../../domain/dates.js';
import { DAY_MS } from '../../domain/durations.js';
import { createCallableError } from '../callables/createCallableError.js';
import { enqueueMail } from '../mail/enqueueMail.js';
import { queryActiveAdmins } from '../members/directory.js';
import { getAddressStatus, sendInvitation } from './invitations.js';
import { getRecordReference, isCurrent, requireOwnOrg } from './orgRecords.js';

const REQUEST_LIFETIME_MS = 90 * DAY_MS;

/** Resolves to the ID of the org that claims the domain of `email`, else of the default org. */
async function findReceivingOrgId({ db }, email) {
  const orgs = db.collection('orgs');
  const [claimingOrgs, defaultOrgs] = await Promise.all([
    orgs.where('domains', 'array-contains', email.split('@').at(-1)).limit(1).get(),
    orgs.where('isDefault', '==', true).limit(1).get(),
  ]);
  const org = claimingOrgs.docs[0] ?? defaultOrgs.docs[0];
  if (!org) throw createCallableError('requests_closed');
  return org.id;
}

/**
 * Stores a request from any address, so neither the reply nor its latency reveals membership.
 * Admins see it, and are mailed, only when the address is new to the org or was revoked.
 */
export async function requestAccess(context, { data }) {
  const { db, clock } = context;
  const request = { ...data, orgId: await findReceivingOrgId(context, data.email) };
  const reference = getRecordReference(context, 'accessRequests', request);

  await db.runTransaction(async (transaction) => {
    const earlierRequest = (await transaction.get(reference)).data();
    const addressStatus = await getAddressStatus(context, transaction, request);
    const admins = await transaction.get(queryActiveAdmins(context, request.orgId));
    if (isCurrent(context, earlierRequest) && earlierRequest.status !== 'approved') return;

    const hasAccess = addressStatus === 'active' || addressStatus === 'invited';
    transaction.set(reference, {
      ...request,
      status: hasAccess ? 'approved' : 'pending',
      createdAt: toInstant(clock.now()),
      expiresAt: new Date(clock.now() + REQUEST_LIFETIME_MS),
    });
    for (const admin of hasAccess ? [] : admins.docs) {
      enqueueMail(context, transaction, {
        template: 'accessRequest',
        to: admin.get('email'),
        parameters: { requestId: reference.id },
      });
    }
  });
  return {};
}

export async function decideAccessRequest(context, { data: { requestId, status }, member }) {
  const reference = context.db.doc(`accessRequests/${requestId}`);
  await context.db.runTransaction(async (transaction) => {
    const request = requireOwnOrg(member, (await transaction.get(reference)).data());
    if (request.status !== 'pending') throw createCallableError('already_handled');

    if (status === 'approved') {
      const { orgId, email, locale, name: suggestedName } = request;
      const addressStatus = await getAddressStatus(context, transaction, request);
      // Anyone can type this address, so approval must not undo a revocation.
      if (addressStatus === 'revoked') throw createCallableError('address_revoked');
      if (!addressStatus)
        sendInvitation(context, transaction, { orgId, email, locale, suggestedName });
    }
    transaction.update(reference, { status });
  });
  return {};
}
