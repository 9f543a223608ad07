import { HOUR_MS } from '../../../functions/domain/durations.js';
import { JOBS, TRIGGERS } from '../../../functions/src/features.js';
import { createInstantModelClient, createMemoryObjectStorage } from '../createMemoryServices.js';
import { createColleagues } from '../meetings.js';
import { readAllDocuments, replaceAllDocuments } from '../projectDocuments.js';
import { applyEffect, interceptEffects } from './interceptEffects.js';

/** Outlasts every lease, and no sync interval. */
const RECOVERY_DELAY_MS = 0.75 * HOUR_MS;
/** These record when the work ran and how often, which a fault changes. */
const TIMING_FIELDS = [
  ...['createdAt', 'updatedAt', 'syncedAt', 'lastSyncAt', 'expiresAt', 'expiresAtMs'],
  ...['runAt', 'since', 'scannedAt', 'attemptCount', 'changeCount'],
];
const GENERATED_ID = /\b[A-Za-z0-9]{20}\b/g;

/** Returns the lines `path data`, in order, without timing fields and generated IDs. */
function formatDocuments(documentsByPath) {
  const formatValue = (key, value) => {
    if (TIMING_FIELDS.includes(key)) return undefined;
    const isMap = Object.prototype.toString.call(value) === '[object Object]';
    return isMap ? Object.fromEntries(Object.entries(value).sort(compareKeys)) : value;
  };
  return Object.entries(documentsByPath)
    .map(([path, data]) => `${path} ${JSON.stringify(data, formatValue)}`)
    .map((line) => line.replace(GENERATED_ID, 'ID'))
    .sort();
}

const compareKeys = ([first], [second]) => first.localeCompare(second);

/** Returns the parameters of `path` in a trigger's `documentPattern`, or null if it does not match. */
function matchPath(documentPattern, path) {
  const source = documentPattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  return new RegExp(`^${source}$`).exec(path)?.groups ?? null;
}

/** Returns `{ events, recordEvents }`. `recordEvents(write)` adds the events that `write()` fires. */
function createEventRecorder({ db }, trigger) {
  const events = [];
  async function readSnapshots() {
    const paths = Object.keys(await readAllDocuments(db));
    const snapshots = await db.getAll(...paths.map((path) => db.doc(path)));
    return new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
  }
  async function recordEvents(write) {
    if (!trigger) return write();
    const [missing, formerSnapshots] = [
      await db.doc('missing/missing').get(),
      await readSnapshots(),
    ];
    const result = await write();
    const snapshots = await readSnapshots();
    for (const path of new Set([...formerSnapshots.keys(), ...snapshots.keys()])) {
      const params = matchPath(trigger.document, path);
      const [before, after] = [formerSnapshots, snapshots].map((map) => map.get(path) ?? missing);
      if (!params || (before.exists && after.updateTime?.isEqual(before.updateTime))) continue;
      if (trigger.event === 'written') events.push({ params, data: { before, after } });
      else if (!before.exists) events.push({ params, data: after });
    }
    return result;
  }
  return { events, recordEvents };
}

/**
 * Arranges `scenario` for the job or trigger `name`, and resolves to `runScenario(options)`. Each call
 * starts from the arranged data, runs the worker through `handleEffect`, recovers as production does,
 * and resolves to `{ state, services, mailCount }`. `schedule` maps the invocations to their runs.
 */
export async function prepareScenario(server, name, scenario, helpers) {
  const { context } = server;
  const objects = new Map();
  context.objectStorage = createMemoryObjectStorage(objects);
  context.modelClient = createInstantModelClient();
  const members = await createColleagues(context, ['Marta Ruiz', 'Jon Etxeberria', 'Ana Costa']);
  const { events, recordEvents } = createEventRecorder(context, TRIGGERS[name]);
  await scenario.arrange({ ...helpers, server, context, members, recordEvents });

  const invocations = TRIGGERS[name]
    ? events.map((event) => () => TRIGGERS[name].handle(context, event))
    : [() => JOBS[name].run(context)];
  const arranged = {
    documents: await readAllDocuments(context.db),
    objects: [...objects],
    now: context.clock.now(),
  };

  async function restoreArrangedState() {
    await replaceAllDocuments(context.db, arranged.documents);
    objects.clear();
    for (const [key, bytes] of arranged.objects) objects.set(key, bytes);
    server.advanceClock(arranged.now - context.clock.now());
    server.sentMail = [];
  }

  return async function runScenario({
    handleEffect = applyEffect,
    schedule = (runs) => runs,
  } = {}) {
    await restoreArrangedState();
    const failedRuns = [];
    const services = await interceptEffects(context, handleEffect, async () => {
      for (const invoke of schedule(invocations))
        await invoke().catch(() => failedRuns.push(invoke));
    });

    // A failed or killed trigger is delivered again, and a job runs at its next interval.
    server.advanceClock(scenario.recoveryDelayMs ?? RECOVERY_DELAY_MS);
    for (const invoke of failedRuns) await invoke();
    const recoveryJobName = TRIGGERS[name] ? scenario.recoveryJobName : name;
    if (recoveryJobName) await server.runJob(recoveryJobName);

    // A mail whose sender was killed before it recorded the delivery is sent again with its Message-ID.
    const mailLines = server.sentMail.map(
      ({ mailId, to, subject }) => `mail ${mailId} ${to} ${subject}`,
    );
    const state = [
      ...formatDocuments(await readAllDocuments(context.db)),
      ...[...objects.keys()].map((key) => `object ${key}`).sort(),
      ...[...new Set(mailLines)].sort(),
    ];
    return { state, services, mailCount: mailLines.length };
  };
}
