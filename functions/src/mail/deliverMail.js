import { logger } from 'firebase-functions/logger';
import { HOUR_MS, MINUTE_MS } from '../../domain/durations.js';
import { claimLease, releaseLease } from '../jobs/claimLease.js';
import { renderMail } from './renderMail.js';

const LEASE_MS = 2 * MINUTE_MS;

/** Sends the queued mail at `reference` if it is due. A failure schedules the next attempt. */
export async function deliverMail(context, reference) {
  const { clock, mailer, mailTemplates } = context;
  const mail = await claimLease(context, reference, LEASE_MS);
  if (!mail) return;

  try {
    const isExpired = mail.expiresAt.toMillis() <= clock.now();
    const content = isExpired ? null : await mailTemplates[mail.template](context, mail);
    if (content)
      await mailer.sendMail({ ...renderMail(content), mailId: reference.id, to: mail.to });
  } catch (error) {
    logger.warn('Mail delivery failed', { mailId: reference.id, code: error.code ?? error.name });
    const delayMs = Math.min(2 ** (mail.attemptCount - 1) * MINUTE_MS, HOUR_MS);
    await releaseLease(context, reference, mail, delayMs);
    return;
  }
  // Only the ID stays until `expiresAt`, as the record that prevents a second copy.
  await reference.set({ expiresAt: mail.expiresAt });
}
