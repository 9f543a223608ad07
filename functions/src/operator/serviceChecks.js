/** Each check takes `(context, { id, email })`, and resolves to a remark or rejects with the cause. */
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';
import { COLLECTION_NAMES } from '../../domain/collectionRegistry.js';
import { getChunkCollection } from '../assistant/indexing/references.js';
import { runInTemporaryDirectory } from '../voice/transcribeAudio.js';

const CHECK_UID = 'configuration-check';
const CHECK_TEXT = 'Pauta configuration check';
const NOT_CONFIGURED = 'not configured, which is allowed';

async function checkDefaultOrg({ db }) {
  const orgs = await db.collection('orgs').where('isDefault', '==', true).limit(1).get();
  if (orgs.empty) throw new Error('No org receives access requests: run create-org');
}

/** Firestore refuses a collection-group query whose index is missing or still building. */
async function checkIndexes({ db }) {
  const collections = COLLECTION_NAMES.filter((name) => name !== 'profile');
  await Promise.all(
    collections.map((name) => db.collectionGroup(name).where('trashedAt', '<=', '').limit(1).get()),
  );
}

async function checkTokenSigning({ auth }) {
  await auth.createCustomToken(CHECK_UID);
}

async function checkEnumerationProtection({ auth }) {
  const { emailPrivacyConfig } = await auth.projectConfigManager().getProjectConfig();
  if (!emailPrivacyConfig?.enableImprovedEmailPrivacy)
    throw new Error('It is turned off in the Authentication settings');
}

async function checkMail({ mailer }, { id, email }) {
  await mailer.sendMail({ mailId: id, to: email, subject: CHECK_TEXT, text: 'SMTP works.' });
  return `sent a message to ${email}`;
}

async function fetchSuccessfully(url, options = { method: 'GET' }) {
  const response = await fetch(url, options);
  if (response.ok) return response.text();
  throw new Error(`A signed ${options.method} was answered with status ${response.status}`);
}

/** Uses the bucket as a phone and an export do, and then reads it with no signature. */
async function checkObjectStorage({ objectStorage }, { id }) {
  const prefix = `configurationChecks/${id}/`;
  const body = Buffer.from(CHECK_TEXT);
  const urlOptions = { byteCount: body.length, expiresInS: 60 };
  try {
    const uploadUrl = await objectStorage.createUploadUrl(`${prefix}upload`, urlOptions);
    await fetchSuccessfully(uploadUrl, { method: 'PUT', body });
    await objectStorage.putObject(`${prefix}export`, body, { contentType: 'text/plain' });
    const url = await objectStorage.createDownloadUrl(`${prefix}export`, urlOptions);
    if ((await fetchSuccessfully(url)) !== CHECK_TEXT)
      throw new Error('An object came back changed');
    if ((await fetch(url.split('?')[0])).ok) throw new Error('The bucket is publicly readable');
  } finally {
    await objectStorage.removePrefix(prefix);
  }
}

async function checkTranscription({ modelClient }) {
  const wav = await runInTemporaryDirectory(async (directory) => {
    const wavPath = path.join(directory, 'silence.wav');
    const input = ['-f', 'lavfi', '-i', 'anullsrc=sample_rate=16000:channel_layout=mono'];
    await promisify(execFile)('ffmpeg', [...input, '-t', '1', wavPath]);
    return readFile(wavPath);
  });
  await modelClient.transcribe({ uid: CHECK_UID, wav, lang: 'en' });
}

/** The query needs a vector index with the model's dimension. */
async function checkEmbedding(context) {
  const { modelClient } = context;
  if (!modelClient.embeddingModel) return NOT_CONFIGURED;
  const [queryVector] = await modelClient.embed({ uid: CHECK_UID, texts: [CHECK_TEXT] });
  await getChunkCollection(context, CHECK_UID)
    .where('embeddingModel', '==', modelClient.embeddingModel)
    .findNearest({ vectorField: 'embedding', queryVector, limit: 1, distanceMeasure: 'COSINE' })
    .get();
  return `${queryVector.length} dimensions`;
}

async function checkChat({ modelClient }) {
  if (!modelClient.hasChat) return NOT_CONFIGURED;
  const messages = [{ role: 'user', content: 'Reply with the word "ready".' }];
  await modelClient.chat({ uid: CHECK_UID, messages, schema: z.object({ word: z.string() }) });
  return null;
}

const CHECKS_BY_NAME = {
  'Default org': checkDefaultOrg,
  'Firestore indexes': checkIndexes,
  'Sign-in token signing': checkTokenSigning,
  'Email enumeration protection': checkEnumerationProtection,
  SMTP: checkMail,
  'Object storage': checkObjectStorage,
  'ffmpeg and transcription': checkTranscription,
  'Embeddings and vector index': checkEmbedding,
  Chat: checkChat,
};

/** Resolves to `{ name, hasPassed, detail }` for each service. */
export const runServiceChecks = (context, request) =>
  Promise.all(
    Object.entries(CHECKS_BY_NAME).map(([name, runCheck]) =>
      runCheck(context, request).then(
        (detail = null) => ({ name, hasPassed: true, detail }),
        (error) => ({ name, hasPassed: false, detail: error.message }),
      ),
    ),
  );
