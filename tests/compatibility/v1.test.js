/**
 * `v1/` holds what the first release stored in Firestore and on one phone. Those files never change:
 * a release that changes a format must still pass these tests, and adds a fixture of its own.
 */
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { synthesizeAudio } from '../../dev/seed/synthesizeAudio';
import { getReplyId } from '../../functions/domain/assistant/collections';
import { COLLECTION_NAMES, COLLECTION_REGISTRY } from '../../functions/domain/collectionRegistry';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/durations';
import { listStrokes } from '../../functions/domain/notes/strokes';
import { getAudioKey } from '../../functions/domain/voice/audioKey';
import { computeMinutesHash } from '../../functions/src/meetings/computeMinutesHash';
import { toMeeting } from '../../functions/src/meetings/meetingTransactions';
import { decryptConnection } from '../../functions/src/sources/encryptConnection';
import { removeAbandonedDictation } from '../../src/store/assistant/dictationThunks';
import { loadHolidays } from '../../src/store/calendar/holidayThunks';
import { readOverflowDraft } from '../../src/store/notes/overflowDrafts';
import { loadPrompterSettings } from '../../src/store/scripts/thunks';
import { selectPendingCount, selectRefusedEntries } from '../../src/store/sync/syncSlice';
import { loadRecordings } from '../../src/store/voice/recordingThunks';
import { selectRecordings } from '../../src/store/voice/voiceSlice';
import {
  createInstantModelClient,
  createMemoryObjectStorage,
} from '../support/createMemoryServices';
import { createTestDevice } from '../support/createTestDevice';
import { deliverQueuedMail, requestSigningCode } from '../support/meetings';
import { replaceAllDocuments } from '../support/projectDocuments';
import { setUpServer } from '../support/server';
import { killStores, launchStore } from '../support/sync/launchStore';
import deviceStorage from './v1/deviceStorage.json';
import encodedDocuments from './v1/firestore.json';

jest.mock('archiver', () =>
  require('../support/documents/requireNatively.js').requireNatively('archiver'),
);

const MEMBER = { uid: 'marta' };
const PATHS = Object.keys(encodedDocuments);
const findPath = (pattern) => PATHS.find((path) => pattern.test(path));
const MEETING_PATH = findPath(/^meetings\/[^/]+$/);
const MEETING_ID = MEETING_PATH.split('/')[1];

/** `{ collection, documentId, fields }` of each document that the member's devices hold. */
const SYNCED_DOCUMENTS = Object.entries(encodedDocuments).flatMap(
  ([path, { syncedAt, ...fields }]) => {
    if (path === 'users/marta') return { collection: 'profile', documentId: 'marta', fields };
    const [collection, documentId] = path.replace('users/marta/', '').split('/');
    const isSynced =
      COLLECTION_NAMES.includes(collection) && path.endsWith(`${collection}/${documentId}`);
    return isSynced ? { collection, documentId, fields } : [];
  },
);
const PENDING_DOCUMENT_IDS = ['notes', 'checklistItems', 'canvases', 'comments'];

function decodeValue(key, value) {
  if (value?.$timestamp) return new Timestamp(...value.$timestamp);
  if (value?.$bytes) return Buffer.from(value.$bytes, 'base64');
  return value?.$vector ? FieldValue.vector(value.$vector) : value;
}

const server = setUpServer();
const readDocument = async (path) => (await server.context.db.doc(path).get()).data();

beforeEach(() =>
  replaceAllDocuments(server.context.db, JSON.parse(JSON.stringify(encodedDocuments), decodeValue)),
);
afterEach(killStores);

function expectDocuments(app, documents) {
  expect(
    documents.map(({ collection, documentId }) => app.getDocument(collection, documentId)),
  ).toMatchObject(documents.map(({ fields }) => fields));
}

describe('the stored phone', () => {
  let app;
  beforeEach(async () => {
    const device = createTestDevice({ audioFiles: { remove: jest.fn() } });
    device.storage.values = new Map(Object.entries(deviceStorage));
    device.setOnline(false);
    app = await launchStore(MEMBER, device);
  });

  test('shows each cached document offline', () => {
    expectDocuments(
      app,
      SYNCED_DOCUMENTS.filter(({ documentId }) => !PENDING_DOCUMENT_IDS.includes(documentId)),
    );
  });

  test('has the cursor of each collection', () => {
    const { statusByCollection } = app.getState().sync;
    const collections = SYNCED_DOCUMENTS.map(({ collection }) => collection);
    expect(collections.filter((name) => statusByCollection[name] !== 'ready')).toEqual(['profile']);
  });

  test('shows its pending and refused edits', () => {
    expect(selectPendingCount(app.getState())).toBe(4);
    expect(app.getDocument('notes', 'notes').bodyMd).toMatch(/^Three desks/);
    const refusedChanges = selectRefusedEntries(app.getState()).map(
      ({ writes }) => writes[0].changes,
    );
    expect(refusedChanges).toEqual([{ description: 'Refused text' }]);
  });

  test('replays its pending edits, and merges its text with a later edit', async () => {
    const { bodyMd } = encodedDocuments['users/marta/notes/notes'];
    await server.context.db.doc('users/marta/notes/notes').update({ bodyMd: `${bodyMd}\n\nEnd.` });

    await app.synchronize();

    const [note, task, item, canvas, comment] = await Promise.all(
      [
        'notes/notes',
        'tasks/pending',
        'checklistItems/checklistItems',
        'canvases/canvases',
        'comments/comments',
      ].map((path) => readDocument(`users/marta/${path}`)),
    );
    expect([note.bodyMd, task.title, item.done, comment]).toEqual([
      `${bodyMd.replace('Two', 'Three')}\n\nEnd.`,
      'Order desks',
      false,
      undefined,
    ]);
    expect(listStrokes(canvas.strokes).map(({ points }) => points)).toEqual([
      [0, 0, 9, 9],
      [9, 0, 0, 9],
    ]);
  });

  test('keeps its settings, draft, holidays and audio files', async () => {
    const area = { countryCode: 'ES', regionCode: null, year: 2027, locale: 'en' };
    await app.dispatch(loadRecordings());
    await app.dispatch(removeAbandonedDictation());

    expect({
      device: app.getState().device,
      prompter: await app.dispatch(loadPrompterSettings()),
      draft: await app.dispatch(readOverflowDraft('scripts/bodyMd')),
      holidays: await app.dispatch(loadHolidays(area)),
      recordings: selectRecordings(app.getState()),
      removedFiles: app.device.audioFiles.remove.mock.calls.flat(),
    }).toMatchObject({
      device: { locale: 'es', appearance: 'dark' },
      prompter: { fontSize: 36, isMirrored: true },
      draft: { text: 'Overflow text' },
      holidays: [{ startAt: '2027-01-01' }, { startAt: '2027-01-06' }],
      recordings: { recording: { fileName: 'recording.aac', fields: { title: 'Site call' } } },
      removedFiles: ['dictation.aac'],
    });
  });
});

describe('the stored Firestore documents', () => {
  beforeEach(() => {
    const audioKeys = ['voiceNotes', 'transcribing'].map((id) => getAudioKey(MEMBER.uid, id));
    server.context.objectStorage = createMemoryObjectStorage(
      new Map(audioKeys.map((key) => [key, synthesizeAudio(3)])),
    );
    server.context.modelClient = createInstantModelClient();
  });

  test('match the schemas of their collections', () => {
    const errors = SYNCED_DOCUMENTS.flatMap(
      ({ collection, fields }) =>
        COLLECTION_REGISTRY[collection].schema.safeParse(fields).error ?? [],
    );
    expect(errors).toEqual([]);
  });

  test('reach a new phone', async () => {
    const app = await launchStore(MEMBER);
    await app.synchronize();

    expectDocuments(app, SYNCED_DOCUMENTS);
  });

  test('hold minutes whose hash and signature verify', async () => {
    const meeting = toMeeting(await server.context.db.doc(MEETING_PATH).get());
    const signature = await readDocument(`${MEETING_PATH}/signatures/jon`);

    const minutesHash = computeMinutesHash(meeting);
    expect([meeting.minutesHash, signature.minutesHash]).toEqual([minutesHash, minutesHash]);
  });

  test('hold minutes that the last attendee can sign', async () => {
    const { minutesHash } = encodedDocuments[MEETING_PATH];
    const signer = { uid: 'ana' };
    const call = (name, data) =>
      server.callFunction(name, { meetingId: MEETING_ID, ...data }, signer);

    const code = await requestSigningCode(server, { call }, signer, minutesHash);
    await call('signMinutes', { minutesHash, code });

    expect((await readDocument(MEETING_PATH)).status).toBe('signed');
  });

  test('hold queued mail that is sent', async () => {
    const recipients = (await deliverQueuedMail(server)).map(({ to }) => to);

    expect(recipients.sort()).toEqual(['ana@example.com', 'luis@example.com', 'marta@example.com']);
  });

  test('hold a transcription and an export that finish', async () => {
    await server.runJob('resumeVoiceJobs');
    await server.runJob('runDueAccountJobs');

    const note = await readDocument('users/marta/voiceNotes/transcribing');
    const { dataExport } = await readDocument('users/marta');
    expect([note.status, dataExport.status]).toEqual(['ready', 'ready']);
  });

  test('hold a reminder that is sent on time', async () => {
    server.advanceClock(DAY_MS + 50 * MINUTE_MS);
    await server.runJob('sendEmailReminders');

    const subjects = (await deliverQueuedMail(server)).map(({ subject }) => subject);
    expect(subjects).toContain('Reminder: Site visit');
  });

  test('hold a calendar connection that decrypts', async () => {
    const path = findPath(/calendarSyncJobs/);
    const sourceKey = { uid: MEMBER.uid, sourceId: path.split('/').at(-1) };
    const { encryptedConnection } = await readDocument(path);

    expect(decryptConnection(server.context, sourceKey, encryptedConnection).url).toMatch(
      /work\.ics$/,
    );
  });

  test('hold an index that answers a question', async () => {
    const message = { messageId: 'next', text: 'Do the desks fit?', timeZone: 'Europe/Madrid' };
    server.advanceClock(DAY_MS);
    await server.callFunction('askAssistant', message, MEMBER);

    const reply = await readDocument(`users/marta/chatMessages/${getReplyId('next')}`);
    expect(reply.citations).toMatchObject([{ title: 'Floor plan' }]);
  });
});
