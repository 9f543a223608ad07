/** Data rights of revoked members, who cannot sign in to use them. */
import { z } from 'zod';
import { emailSchema } from '../../domain/fields.js';
import { startDeletion } from '../dataRights/accountDeletion.js';
import { startExport } from '../dataRights/accountExport.js';
import { getMemberByEmail } from '../members/getMember.js';

async function getRevokedMember(context, email) {
  const member = await getMemberByEmail(context, email);
  if (!member) throw new Error(`No member has the address ${email}`);
  if (member.status !== 'revoked') throw new Error(`${email} is ${member.status}, not revoked`);
  return member;
}

async function exportAccount(context, { email, to: recipient = email }) {
  const { id } = await getRevokedMember(context, email);
  if (!(await startExport(context, id, recipient)))
    throw new Error(`An export of ${email} is already being built`);
  return `Queued the export of ${email}. Its link will be mailed to ${recipient}.`;
}

async function deleteAccount(context, { email }) {
  await startDeletion(context, (await getRevokedMember(context, email)).id);
  return `Deleted the account of ${email} and queued the erasure of its data.`;
}

export const ACCOUNT_COMMANDS = {
  'export-account': {
    usage: '--email ADDRESS [--to RECIPIENT]',
    schema: z.object({ email: emailSchema, to: emailSchema.optional() }),
    run: exportAccount,
  },
  'delete-account': {
    usage: '--email ADDRESS',
    schema: z.object({ email: emailSchema }),
    run: deleteAccount,
  },
};
