/** The profile's `dataExport` is `{ status, progress, expiresAt }`: `building`, `ready` or `failed`. */
import { EXPORT_LIFETIME_DAYS } from '../../domain/dataRights/limits.js';
import { toInstant } from '../../domain/dates.js';
import { DAY_MS } from '../../domain/durations.js';
import { getMemberPrefix } from '../../domain/voice/audioKey.js';
import { enqueueMail } from '../mail/enqueueMail.js';
import { getMember } from '../members/getMember.js';
import { buildUpdate } from '../sync/syncedWrites.js';
import { enqueueAccountJob } from './enqueueAccountJob.js';

const MAX_ATTEMPT_COUNT = 5;

const getExportKey = (uid, jobId) => `${getMemberPrefix(uid)}exports/${jobId}.zip`;

const writeExportState = (context, writer, uid, dataExport) =>
  writer.update(context.db.doc(`users/${uid}`), buildUpdate(context, { dataExport }));

/** Queues an export that is mailed to `recipient`. Resolves to false if one is being built. */
export function startExport(context, uid, recipient) {
  return context.db.runTransaction(async (transaction) => {
    const { dataExport } = await getMember(context, uid, transaction);
    if (dataExport?.status === 'building') return false;
    writeExportState(context, transaction, uid, { status: 'building', progress: 0 });
    enqueueAccountJob(context, transaction, { kind: 'buildExport', uid, recipient });
    return true;
  });
}

/** Stores `dataExport` together with `writeMore(transaction)`. Throws if the account is deleted. */
function commitExportState(context, uid, dataExport, writeMore) {
  return context.db.runTransaction(async (transaction) => {
    const member = await getMember(context, uid, transaction);
    if (!member || member.status === 'deleted') throw new Error(`Account ${uid} is deleted`);
    writeExportState(context, transaction, uid, dataExport);
    writeMore?.(transaction);
  });
}

async function uploadExport(context, member, key) {
  const { generateZip } = await import('./export/generateZip.js');
  const { generateExportFiles } = await import('./export/generateExportFiles.js');
  const reportProgress = (progress) =>
    commitExportState(context, member.id, { status: 'building', progress });
  const zipChunks = generateZip(generateExportFiles(context, member, reportProgress));
  await context.objectStorage.putObject(key, zipChunks, { contentType: 'application/zip' });
}

/** Builds and mails the ZIP. The job then becomes the one that removes it. */
export async function buildExport(context, { uid, recipient, attemptCount }, jobReference) {
  const member = await getMember(context, uid);
  if (!member || member.status === 'deleted') {
    await jobReference.delete();
    return;
  }
  const key = getExportKey(uid, jobReference.id);
  const { locale } = member;

  if (attemptCount > MAX_ATTEMPT_COUNT) {
    await commitExportState(context, uid, { status: 'failed' }, (transaction) => {
      enqueueMail(context, transaction, {
        template: 'exportFailed',
        to: recipient,
        parameters: { locale },
      });
      transaction.set(jobReference, { kind: 'removeExport', uid, runAt: context.clock.now() });
    });
    return;
  }

  await uploadExport(context, member, key);
  const expiresAtMs = context.clock.now() + EXPORT_LIFETIME_DAYS * DAY_MS;
  const dataExport = { status: 'ready', expiresAt: toInstant(expiresAtMs) };
  await commitExportState(context, uid, dataExport, (transaction) => {
    enqueueMail(context, transaction, {
      // The SDK runs a transaction again if the acknowledgement of its commit is lost.
      mailId: jobReference.id,
      template: 'exportReady',
      to: recipient,
      parameters: { locale, key, expiresAtMs },
    });
    transaction.set(jobReference, { kind: 'removeExport', uid, runAt: expiresAtMs });
  });
}

export async function removeExport(context, { uid }, jobReference) {
  await context.objectStorage.removeObject(getExportKey(uid, jobReference.id));
  await jobReference.delete();
}
