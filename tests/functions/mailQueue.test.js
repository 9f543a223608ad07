import { DAY_MS, MINUTE_MS } from '../../functions/domain/durations.js';
import { claimLease } from '../../functions/src/jobs/claimLease.js';
import { deliverMail } from '../../functions/src/mail/deliverMail.js';
import { enqueueMail } from '../../functions/src/mail/enqueueMail.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();
let reference;

beforeEach(async () => {
  const { context } = server;
  context.mailTemplates = { greeting: () => ({ locale: 'en', subject: 'Hello', paragraphs: [] }) };
  const batch = context.db.batch();
  enqueueMail(context, batch, { mailId: 'mail-1', template: 'greeting', to: 'eva@example.com' });
  await batch.commit();
  reference = context.db.doc('mailQueue/mail-1');
});

test('concurrent and repeated triggers send one mail', async () => {
  await Promise.all([
    deliverMail(server.context, reference),
    deliverMail(server.context, reference),
  ]);
  server.advanceClock(DAY_MS);
  await deliverMail(server.context, reference);

  expect(server.sentMail).toHaveLength(1);
});

test('a mail is sent after an SMTP outage, with the same ID', async () => {
  const sendMail = jest
    .spyOn(server.context.mailer, 'sendMail')
    .mockRejectedValueOnce(new Error('ECONNREFUSED'));
  await deliverMail(server.context, reference);
  server.advanceClock(MINUTE_MS);
  await server.runJob('retryQueuedMail');

  expect(sendMail.mock.calls.map(([message]) => message.mailId)).toEqual(['mail-1', 'mail-1']);
  expect(server.sentMail).toHaveLength(1);
});

test('a mail whose sender was killed is sent when the lease ends', async () => {
  await claimLease(server.context, reference, MINUTE_MS);
  server.advanceClock(MINUTE_MS);
  await server.runJob('retryQueuedMail');

  expect(server.sentMail).toHaveLength(1);
});

test('an expired mail is dropped', async () => {
  server.advanceClock(3 * DAY_MS);
  await server.runJob('retryQueuedMail');

  expect(server.sentMail).toEqual([]);
});
