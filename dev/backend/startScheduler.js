import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { JOBS } from '../../functions/src/features.js';

/** Runs each job at its interval until the process exits. The emulator never fires `onSchedule`. */
export function startScheduler(context) {
  Object.entries(JOBS).forEach(async ([jobName, job]) => {
    while (true) {
      await job.run(context).catch((error) => console.error(`Job ${jobName} failed`, error));
      await sleep(job.intervalMinutes * MINUTE_MS);
    }
  });
}
