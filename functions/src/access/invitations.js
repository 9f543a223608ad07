import { INVITATION_LIFETIME_DAYS } from '../../domain/access/schemas.js';
import { toInstant } from '../../domain/dates.js';
import { DAY_MS } from '../../domain/durations.js';
import { enqueueMail } from '../mail/enqueueMail.js';
import { getMemberByEmail } from '../members/getMember.js';
import { getRecordReference, isCurrent, requireOwnOrg } from './orgRecords.js';

/** Stores `invitation` with a new lifetime, and queues its mail. */
export function sendInvitation(context, writer, invitation) {
  const now = context.clock.now();
  const reference = getRecordReference(context, 'invitations', invitation);
  writer.set(reference, {
    role: 'member',
    suggestedName: null,
    ...invitation,
    sentAt: toInstant(now),
    expiresAt: new Date(now + INVITATION_LIFETIME_DAYS * DAY_MS),
  });
  enqueueMail(context, writer, {
    template: 'invitation',
    to: invitation.email,
    parameters: { invitationId: reference.id },
  });
}

/**
 * Resolves to how `email` stands with the org: `active`, `revoked`, `invited` or null.
 * Membership of another org reads as null, so that no admin learns of it.
 */
export async function getAddressStatus(context, transaction, { orgId, email }) {
  const member = await getMemberByEmail(context, email, transaction);
  if (member?.orgId === orgId) return member.status;
  const reference = getRecordReference(context, 'invitations', { orgId, email });
  return isCurrent(context, (await transaction.get(reference)).data()) ? 'invited' : null;
}

/** Sends `invitation` unless its address is known to the org. Resolves to the earlier address status. */
export function inviteAddress(context, invitation) {
  return context.db.runTransaction(async (transaction) => {
    const addressStatus = await getAddressStatus(context, transaction, invitation);
    if (addressStatus) return addressStatus;
    const requestReference = getRecordReference(context, 'accessRequests', invitation);
    const hasRequest = (await transaction.get(requestReference)).exists;
    if (hasRequest) transaction.update(requestReference, { status: 'approved' });
    sendInvitation(context, transaction, invitation);
    return null;
  });
}

export async function inviteMembers(context, { data: { emails, locale }, member: { orgId } }) {
  const results = await Promise.all(
    [...new Set(emails)].map(async (email) => ({
      email,
      status: await inviteAddress(context, { orgId, email, locale }),
    })),
  );
  const skippedAddresses = results.filter(({ status }) => status !== null);
  return { invitedCount: results.length - skippedAddresses.length, skippedAddresses };
}

async function changeInvitation(context, { data, member }, applyChange) {
  const reference = context.db.doc(`invitations/${data.invitationId}`);
  await context.db.runTransaction(async (transaction) => {
    const invitation = requireOwnOrg(member, (await transaction.get(reference)).data());
    applyChange(transaction, { reference, invitation });
  });
  return {};
}

export const resendInvitation = (context, request) =>
  changeInvitation(context, request, (transaction, { invitation }) =>
    sendInvitation(context, transaction, invitation),
  );

export const withdrawInvitation = (context, request) =>
  changeInvitation(context, request, (transaction, { reference }) => transaction.delete(reference));
