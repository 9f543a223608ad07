import { logger } from 'firebase-functions/logger';
import { MINUTE_MS } from '../../domain/durations.js';
import { completeRevocation } from '../access/completeRevocation.js';
import { claimLease, releaseLease } from '../jobs/claimLease.js';
import { eraseAccount, finishErasure } from './accountDeletion.js';
import { buildExport, removeExport } from './accountExport.js';

/** The longest that a scheduled function may run. */
export const JOB_TIMEOUT_S = 1800;

const LEASE_MS = JOB_TIMEOUT_S * 1000 + MINUTE_MS;
const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Each takes `(context, job, jobReference)`, and ends by deleting the job or changing its kind. */
const HANDLERS_BY_KIND = {
  buildExport,
  removeExport,
  eraseAccount,
  finishErasure,
  completeRevocation,
};

/** Runs the job at `reference` if it is due. A failure schedules the next attempt. */
export async function runAccountJob(context, reference) {
  const job = await claimLease(context, reference, LEASE_MS);
  if (!job) return;
  try {
    await HANDLERS_BY_KIND[job.kind](context, job, reference);
  } catch (error) {
    const { kind, attemptCount } = job;
    logger.error('Account job failed', { kind, attemptCount, code: error.code ?? error.name });
    await releaseLease(context, reference, job, RETRY_DELAY_MS);
  }
}
