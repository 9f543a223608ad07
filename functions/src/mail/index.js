import { forEachDocument } from '../jobs/forEachDocument.js';
import { deliverMail } from './deliverMail.js';

export const mailFeature = {
  triggers: {
    sendQueuedMail: {
      event: 'created',
      document: 'mailQueue/{mailId}',
      handle: (context, event) => deliverMail(context, event.data.ref),
    },
  },
  jobs: {
    retryQueuedMail: {
      intervalMinutes: 1,
      run(context) {
        const dueMail = context.db
          .collection('mailQueue')
          .where('runAt', '<=', context.clock.now());
        // SMTP servers limit the concurrent connections of an account.
        return forEachDocument(dueMail, ({ ref }) => deliverMail(context, ref), { concurrency: 1 });
      },
    },
  },
};
