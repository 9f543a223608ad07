import { HOUR_MS } from '../../domain/durations.js';
import {
  calDavAccountSchema,
  newSourceSchema,
  passwordChangeSchema,
  sourceKeySchema,
} from '../../domain/sources/schemas.js';
import { forEachDocument } from '../jobs/forEachDocument.js';

const RUNTIME_OPTIONS = { memory: '1GiB', timeoutSeconds: 540 };
/** A server that never answers must not delay the other sources. Each sync holds a whole feed. */
const SYNC_CONCURRENCY = 4;

/** Handlers load on their first call, so that other functions do not load undici and ical.js. */
const defineCallable = (schema, maxCountPerHour, loadHandler) => ({
  access: 'active',
  schema,
  rateLimits: [{ maxCount: maxCountPerHour, windowMs: HOUR_MS }],
  options: RUNTIME_OPTIONS,
  handle: async (context, request) => (await loadHandler())(context, request),
});

async function syncDueSources(context) {
  const dueJobs = context.db
    .collectionGroup('calendarSyncJobs')
    .where('runAt', '<=', context.clock.now());
  async function syncDueSource({ ref }) {
    const { syncSource } = await import('./syncSource.js');
    await syncSource(context, { uid: ref.parent.parent.id, sourceId: ref.id });
  }
  await forEachDocument(dueJobs, syncDueSource, { concurrency: SYNC_CONCURRENCY });
}

export const sourceFeature = {
  callables: {
    discoverCalDavCalendars: defineCallable(
      calDavAccountSchema,
      20,
      async () => (await import('./manageSources.js')).discoverCalDavCalendars,
    ),
    addCalendarSource: defineCallable(
      newSourceSchema,
      60,
      async () => (await import('./manageSources.js')).addCalendarSource,
    ),
    refreshCalendarSource: defineCallable(
      sourceKeySchema,
      120,
      async () => (await import('./manageSources.js')).refreshCalendarSource,
    ),
    changeCalDavPassword: defineCallable(
      passwordChangeSchema,
      20,
      async () => (await import('./manageSources.js')).changeCalDavPassword,
    ),
    removeCalendarSource: defineCallable(
      sourceKeySchema,
      60,
      async () => (await import('./manageSources.js')).removeCalendarSource,
    ),
  },
  jobs: {
    syncCalendarSources: { intervalMinutes: 1, options: RUNTIME_OPTIONS, run: syncDueSources },
  },
};
