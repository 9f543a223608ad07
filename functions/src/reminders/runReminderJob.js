import { deriveId } from '../../domain/deriveId.js';
import { DAY_MS, MINUTE_MS } from '../../domain/durations.js';
import { listReminders } from '../../domain/reminders/listReminders.js';
import { enqueueMail } from '../mail/enqueueMail.js';
import { getMember } from '../members/getMember.js';
import { readWorkspace } from './readWorkspace.js';

/** A job with no reminder in this time runs again at its end. */
const LOOKAHEAD_MS = 7 * DAY_MS;

/** After an outage, an older reminder is skipped. */
const MAX_DELAY_MS = 30 * MINUTE_MS;

/** Exceeds `MAX_DELAY_MS`, because the queue's record of a mail is what prevents a second copy. */
const MAIL_LIFETIME_MS = 2 * MAX_DELAY_MS;

function enqueueReminderMail(context, member, { id, collection, title, location, startAt }) {
  const mailId = deriveId('reminder', member.id, id);
  return context.db.runTransaction(async (transaction) => {
    if ((await transaction.get(context.db.doc(`mailQueue/${mailId}`))).exists) return;
    enqueueMail(context, transaction, {
      mailId,
      template: 'reminder',
      to: member.email,
      parameters: { uid: member.id, collection, title, location, startAt },
      lifetimeMs: MAIL_LIFETIME_MS,
    });
  });
}

/** Queues the reminders that are due since `runAt`, and resolves to the time of the next one. */
async function enqueueDueReminders(context, member, runAt) {
  const now = context.clock.now();
  const range = { fromMs: Math.max(runAt, now - MAX_DELAY_MS), toMs: now + LOOKAHEAD_MS };
  const workspace = await readWorkspace(context, member, range);
  for (const reminder of listReminders(workspace, { channel: 'email', ...range })) {
    if (reminder.remindAtMs > now) return reminder.remindAtMs;
    await enqueueReminderMail(context, member, reminder);
  }
  return range.toMs;
}

/**
 * Runs the job `reminderJobs/{uid}`, whose `runAt` is the earliest time at which the member can have
 * an unsent reminder. It is idempotent, so concurrent runs need no lease.
 */
export async function runReminderJob(context, job) {
  const member = await getMember(context, job.id);
  const isActive = member?.status === 'active';
  const runAt = isActive && (await enqueueDueReminders(context, member, job.get('runAt')));

  await context.db.runTransaction(async (transaction) => {
    // A job that was written meanwhile can be due for a change that this run did not read.
    if (!(await transaction.get(job.ref)).updateTime?.isEqual(job.updateTime)) return;
    if (isActive) transaction.update(job.ref, { runAt });
    else transaction.delete(job.ref);
  });
}
