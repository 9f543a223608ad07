import { DAY_MS } from '../../domain/durations.js';

/**
 * Adds a mail to the queue through `writer`, a transaction or a batch, so that it commits with the
 * change that it reports. With a derived `mailId`, a second commit fails instead of sending twice.
 * A mail that is still unsent after `lifetimeMs` is dropped.
 */
export function enqueueMail(
  { db, clock },
  writer,
  { mailId, template, to, parameters = {}, lifetimeMs = 3 * DAY_MS },
) {
  const queue = db.collection('mailQueue');
  writer.create(mailId ? queue.doc(mailId) : queue.doc(), {
    template,
    to,
    parameters,
    runAt: clock.now(),
    expiresAt: new Date(clock.now() + lifetimeMs),
  });
}
