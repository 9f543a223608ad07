import { forEachDocument } from '../jobs/forEachDocument.js';
import { markChangedMembers } from './markChangedMembers.js';
import { createReminderMail } from './reminderMail.js';
import { runReminderJob } from './runReminderJob.js';

async function sendEmailReminders(context) {
  await markChangedMembers(context);
  const dueJobs = context.db.collection('reminderJobs').where('runAt', '<=', context.clock.now());
  await forEachDocument(dueJobs, (snapshot) => runReminderJob(context, snapshot));
}

export const reminderFeature = {
  jobs: {
    sendEmailReminders: {
      intervalMinutes: 1,
      options: { timeoutSeconds: 300 },
      run: sendEmailReminders,
    },
  },
  mailTemplates: { reminder: createReminderMail },
};
