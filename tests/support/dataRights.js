import JSZip from 'jszip';
import { encodeStroke } from '../../functions/domain/notes/strokes.js';
import { getAudioKey } from '../../functions/domain/voice/audioKey.js';
import { buildDocument, getDocumentReference } from '../../functions/src/sync/syncedWrites.js';

export const AUDIO_BYTES = Buffer.from([0, 255, 1, 254, 13, 10]);

const stroke = encodeStroke({
  tool: 'pen',
  color: 'blue',
  width: 2,
  order: 1,
  points: [0, 0, 9, 9],
});

/** One document of each collection under `users/{uid}`. Its ID is the name of its collection. */
export const SAMPLE_DOCUMENTS = {
  projects: { name: 'Lisbon office' },
  tasks: { projectId: 'projects', title: 'Sign the lease', status: 'todo', position: 1 },
  checklistItems: { taskId: 'tasks', text: 'Read clause 4', done: true, position: 1 },
  comments: { taskId: 'tasks', body: 'The landlord agreed' },
  events: {
    title: 'Site visit',
    startAt: '2027-01-14T09:00:00.000Z',
    endAt: '2027-01-14T10:00:00.000Z',
    timeZone: 'Europe/Madrid',
    reminders: [10],
    reminderChannels: ['email'],
  },
  calendarSources: { name: 'Work calendar', color: '#00897B', kind: 'caldav' },
  notebooks: { name: 'Clients' },
  notes: { notebookId: 'notebooks', title: 'Floor plan', bodyMd: '![Sketch](canvas:canvases)' },
  canvases: { noteId: 'notes', strokes: { first: stroke } },
  voiceNotes: {
    title: 'Walkthrough',
    durationS: 4,
    lang: 'en',
    status: 'ready',
    summary: 'The roof leaks.',
    segments: [{ startS: 0, endS: 4, text: 'the roof leeks' }],
    corrections: { 0: 'the roof leaks' },
  },
  scripts: { title: 'Kickoff talk', bodyMd: '# Welcome\n\n---\n\n# Plan' },
  chatMessages: { role: 'user', content: 'When is the site visit?' },
  conflictCopies: { collection: 'notes', documentId: 'notes', field: 'bodyMd', text: 'Older text' },
};

export const addDocument = (context, { uid }, collection, documentId, fields) =>
  getDocumentReference(context, { uid, collection, documentId }).set(
    buildDocument(context, collection, fields),
  );

/** Stores `SAMPLE_DOCUMENTS`, a recording and a calendar secret for `member`. */
export async function fillAccount(context, member) {
  await Promise.all([
    ...Object.entries(SAMPLE_DOCUMENTS).map(([collection, fields]) =>
      addDocument(context, member, collection, collection, fields),
    ),
    context.db
      .doc(`users/${member.uid}/calendarSyncJobs/calendarSources`)
      .set({ encryptedConnection: 'calendar-secret' }),
    context.objectStorage.putObject(getAudioKey(member.uid, 'voiceNotes'), AUDIO_BYTES, {
      contentType: 'audio/mp4',
    }),
  ]);
}

export const findLink = (mail) => mail.text.match(/^http\S+/m)[0];

/** Resolves to the files behind the link in `mail`, as Buffers by path. */
export async function downloadExport(mail) {
  const response = await fetch(findLink(mail));
  const zip = await JSZip.loadAsync(Buffer.from(await response.arrayBuffer()), {
    checkCRC32: true,
  });
  const readEntry = async (file) => [file.name, await file.async('nodebuffer')];
  return Object.fromEntries(await Promise.all(Object.values(zip.files).map(readEntry)));
}
