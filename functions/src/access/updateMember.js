import { createCallableError } from '../callables/createCallableError.js';
import { enqueueAccountJob } from '../dataRights/enqueueAccountJob.js';
import { enqueueMail } from '../mail/enqueueMail.js';
import { isLastAdmin } from '../members/directory.js';
import { getMember } from '../members/getMember.js';
import { updateProfile } from '../members/profileWrites.js';
import { requireOwnOrg } from './orgRecords.js';

/**
 * Changes a member's role or status. Rules and callables read the profile, so a revocation applies
 * at once. The Auth user stays enabled, which lets a device read the reason for its sign-out.
 */
export async function updateMember(context, { data: { uid, changes }, member: admin }) {
  await context.db.runTransaction(async (transaction) => {
    const member = requireOwnOrg(admin, await getMember(context, uid, transaction));
    const { role, status } = { ...member, ...changes };
    const isActiveAdmin = role === 'admin' && status === 'active';
    if (!isActiveAdmin && (await isLastAdmin(context, transaction, member)))
      throw createCallableError('last_admin');

    updateProfile(context, transaction, member, changes);
    if (member.status === 'revoked' && status === 'active')
      enqueueMail(context, transaction, { template: 'accessRestored', to: member.email });
    if (changes.status === 'revoked')
      enqueueAccountJob(context, transaction, { kind: 'completeRevocation', uid });
  });
  return {};
}
