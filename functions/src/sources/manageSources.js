import { getCollectionPath } from '../../domain/collectionRegistry.js';
import { deriveId } from '../../domain/deriveId.js';
import {
  MAX_SOURCE_COUNT,
  MAX_SOURCE_NAME_LENGTH,
  SOURCE_COLORS,
} from '../../domain/sources/collections.js';
import { createCallableError } from '../callables/createCallableError.js';
import { computeKeyedHash } from '../computeKeyedHash.js';
import { buildDocument, deleteSyncedDocument } from '../sync/syncedWrites.js';
import { toStoredText } from '../toStoredText.js';
import { discoverCalendars } from './caldav/discoverCalendars.js';
import { downloadEvents } from './downloadEvents.js';
import { decryptConnection, encryptConnection } from './encryptConnection.js';
import { describeSourceError } from './sourceErrors.js';
import { getJobReference, getSourceReference, toSourceDocumentKey } from './syncJobs.js';
import { syncSource } from './syncSource.js';

function throwCallableError(error) {
  const description = describeSourceError(error);
  throw description ? createCallableError(description.reason, description) : error;
}

const getSourceCollection = ({ db }, uid) =>
  db.collection(getCollectionPath('calendarSources', uid));

/** The same calendar always has the same ID, which does not reveal its URL. */
const deriveSourceId = (context, uid, url) =>
  deriveId(computeKeyedHash(context, 'calendarSourceId', uid, new URL(url).href));

function selectLeastUsedColor(sources) {
  const countUses = (color) => sources.filter((source) => source.get('color') === color).length;
  return Object.values(SOURCE_COLORS).sort(
    (first, second) => countUses(first) - countUses(second),
  )[0];
}

export async function discoverCalDavCalendars(context, { data: account, member }) {
  const calendars = await discoverCalendars(context.httpPolicy, account).catch(throwCallableError);
  if (calendars.length === 0) throw createCallableError('sources.no_calendars');
  return calendars.map(({ url, name }) => ({
    sourceId: deriveSourceId(context, member.id, url),
    url,
    name: toStoredText(name, MAX_SOURCE_NAME_LENGTH),
  }));
}

function createSource(context, sourceKey, { connection, name }) {
  return context.db.runTransaction(async (transaction) => {
    const { docs: sources } = await transaction.get(getSourceCollection(context, sourceKey.uid));
    if (sources.some(({ id }) => id === sourceKey.sourceId))
      throw createCallableError('sources.already_added');
    if (sources.length >= MAX_SOURCE_COUNT)
      throw createCallableError('sources.too_many', { values: { count: MAX_SOURCE_COUNT } });

    const { hostname } = new URL(connection.serverUrl ?? connection.url);
    const source = buildDocument(context, 'calendarSources', {
      name: toStoredText(name || hostname, MAX_SOURCE_NAME_LENGTH),
      color: selectLeastUsedColor(sources),
      kind: connection.kind,
      host: hostname,
      username: connection.username ?? null,
      lastSyncAt: null,
      lastError: null,
    });
    transaction.set(getSourceReference(context, sourceKey), source);
    transaction.set(getJobReference(context, sourceKey), {
      runAt: context.clock.now(),
      encryptedConnection: encryptConnection(context, sourceKey, connection),
    });
  });
}

/** Downloads the calendar first, so that nothing is stored if it cannot be read. */
export async function addCalendarSource(context, { data: { name, ...connection }, member }) {
  const sourceId = deriveSourceId(context, member.id, connection.url);
  const sourceKey = { uid: member.id, sourceId };
  const download = await downloadEvents(context, { connection, member }).catch(throwCallableError);
  await createSource(context, sourceKey, { connection, name: name || download.getDeclaredName() });
  await syncSource(context, sourceKey, download);
  return { sourceId };
}

/** Makes the job due with the changes from `getChanges(job)`, which ends any sync in progress. */
function restartJob(context, sourceKey, getChanges = () => ({})) {
  const jobReference = getJobReference(context, sourceKey);
  return context.db.runTransaction(async (transaction) => {
    const job = (await transaction.get(jobReference)).data();
    if (!job?.encryptedConnection) throw createCallableError('sources.removed');
    transaction.update(jobReference, { ...getChanges(job), runAt: context.clock.now() });
  });
}

export async function refreshCalendarSource(context, { data: { sourceId }, member }) {
  const sourceKey = { uid: member.id, sourceId };
  await restartJob(context, sourceKey);
  await syncSource(context, sourceKey);
}

/** Tests `password`, and then stores it in every source of the same CalDAV account. */
export async function changeCalDavPassword(context, { data: { sourceId, password }, member }) {
  const sourceKey = { uid: member.id, sourceId };
  const buildConnection = (key, job) => ({
    ...decryptConnection(context, key, job.encryptedConnection),
    password,
  });
  const job = (await getJobReference(context, sourceKey).get()).data();
  if (!job?.encryptedConnection) throw createCallableError('sources.removed');
  const connection = buildConnection(sourceKey, job);
  if (connection.kind !== 'caldav') throw createCallableError('invalid_input');
  await discoverCalendars(context.httpPolicy, connection).catch(throwCallableError);

  const { docs: hostSources } = await getSourceCollection(context, member.id)
    .where('host', '==', new URL(connection.serverUrl).hostname)
    .get();
  const accountSources = hostSources.filter(
    (source) => source.get('username') === connection.username,
  );
  for (const { id } of accountSources) {
    const key = { uid: member.id, sourceId: id };
    await restartJob(context, key, (currentJob) => ({
      encryptedConnection: encryptConnection(context, key, buildConnection(key, currentJob)),
    }));
    await syncSource(context, key);
  }
}

/** The source and its secret go first. If the process ends, the scheduler deletes the events. */
export async function removeCalendarSource(context, { data: { sourceId }, member }) {
  const sourceKey = { uid: member.id, sourceId };
  const batch = context.db.batch();
  deleteSyncedDocument(context, batch, toSourceDocumentKey(sourceKey));
  batch.set(getJobReference(context, sourceKey), { runAt: context.clock.now() });
  await batch.commit();
  await syncSource(context, sourceKey);
}
