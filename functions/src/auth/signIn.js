import { createCallableError } from '../callables/createCallableError.js';
import { enqueueMail } from '../mail/enqueueMail.js';
import { getMemberByEmail } from '../members/getMember.js';
import { CODE_LIFETIME_MS, consumeCode, issueCode } from './codes.js';
import { buildSignInCodeMail } from './signInCodeMail.js';

const getSignInScope = (email) => ({ email, purpose: 'sign_in' });

const canSignIn = (member) => member?.status === 'active';

/** Queues a mail for any address, so neither the reply nor its latency reveals membership. */
export async function requestCode(context, { data: { email } }) {
  const batch = context.db.batch();
  enqueueMail(context, batch, { template: 'signInCode', to: email, lifetimeMs: CODE_LIFETIME_MS });
  await batch.commit();
  return {};
}

/** Issues the code at send time, so the mail queue never holds one. */
export async function createSignInCodeMail(context, mail) {
  const member = await getMemberByEmail(context, mail.to);
  if (!canSignIn(member)) return null;
  const code = await issueCode(context, getSignInScope(mail.to));
  return buildSignInCodeMail({ locale: member.locale, code });
}

export async function verifyCode(context, { data: { email, code } }) {
  const isCodeValid = await consumeCode(context, getSignInScope(email), code);
  const member = isCodeValid ? await getMemberByEmail(context, email) : null;
  if (!canSignIn(member)) throw createCallableError('invalid_code');
  return { token: await context.auth.createCustomToken(member.id) };
}
