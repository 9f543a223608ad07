import { activateInvitation, findInvitation } from '../access/activation.js';
import { createCallableError } from '../callables/createCallableError.js';
import { enqueueMail } from '../mail/enqueueMail.js';
import { getMemberByEmail } from '../members/getMember.js';
import { CODE_LIFETIME_MS, consumeCode, issueCode } from './codes.js';
import { restoreAuthUser } from './restoreAuthUser.js';
import { buildSignInCodeMail } from './signInCodeMail.js';

const getSignInScope = (email) => ({ email, purpose: 'sign_in' });

/** Resolves to the profile or the invitation that lets `email` sign in, or null. */
async function findSignInGrant(context, email) {
  const member = await getMemberByEmail(context, email);
  if (!member) return findInvitation(context, email);
  return member.status === 'active' ? member : null;
}

/** Queues a mail for any address, so neither the reply nor its latency reveals membership. */
export async function requestCode(context, { data: { email } }) {
  const batch = context.db.batch();
  enqueueMail(context, batch, { template: 'signInCode', to: email, lifetimeMs: CODE_LIFETIME_MS });
  await batch.commit();
  return {};
}

/** Issues the code at send time, so the mail queue never holds one. */
export async function createSignInCodeMail(context, mail) {
  const grant = await findSignInGrant(context, mail.to);
  if (!grant) return null;
  const code = await issueCode(context, getSignInScope(mail.to));
  return buildSignInCodeMail({ locale: grant.locale, code });
}

export async function verifyCode(context, { data: { email, code } }) {
  const isCodeValid = await consumeCode(context, getSignInScope(email), code);
  if (!isCodeValid) throw createCallableError('invalid_code');
  const member =
    (await getMemberByEmail(context, email)) ?? (await activateInvitation(context, email));
  if (member?.status !== 'active') throw createCallableError('invalid_code');
  await restoreAuthUser(context, member);
  return { token: await context.auth.createCustomToken(member.id) };
}
