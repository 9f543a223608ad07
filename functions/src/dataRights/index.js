import { z } from 'zod';
import { DAY_MS } from '../../domain/durations.js';
import { forEachDocument } from '../jobs/forEachDocument.js';
import { startDeletion } from './accountDeletion.js';
import { startExport } from './accountExport.js';
import { DATA_RIGHTS_MAIL_TEMPLATES } from './dataRightsMails.js';
import { JOB_TIMEOUT_S, runAccountJob } from './runAccountJob.js';

export const dataRightsFeature = {
  callables: {
    exportAccount: {
      access: 'active',
      schema: z.null(),
      rateLimits: [{ maxCount: 5, windowMs: DAY_MS }],
      async handle(context, { member }) {
        await startExport(context, member.id, member.email);
        return {};
      },
    },
    deleteAccount: {
      access: 'active',
      schema: z.object({ isConfirmed: z.literal(true) }),
      async handle(context, { member }) {
        await startDeletion(context, member.id);
        return {};
      },
    },
  },
  triggers: {
    startAccountJob: {
      event: 'created',
      document: 'accountJobs/{jobId}',
      options: { timeoutSeconds: 540, memory: '1GiB', concurrency: 2 },
      handle: (context, event) => runAccountJob(context, event.data.ref),
    },
  },
  jobs: {
    runDueAccountJobs: {
      intervalMinutes: 5,
      options: { timeoutSeconds: JOB_TIMEOUT_S, memory: '1GiB' },
      run(context) {
        const dueJobs = context.db
          .collection('accountJobs')
          .where('runAt', '<=', context.clock.now());
        return forEachDocument(dueJobs, ({ ref }) => runAccountJob(context, ref), {
          concurrency: 1,
        });
      },
    },
  },
  mailTemplates: DATA_RIGHTS_MAIL_TEMPLATES,
};
