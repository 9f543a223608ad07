/**
 * The scenarios of each job and trigger:
 *
 * - `arrange({ server, context, members, recordEvents, startServer })` writes the pending work. A
 *   trigger gets the events of the writes inside `recordEvents`, all after the last write.
 * - `present`, `absent`: patterns that some line of the resulting state matches, and that none does.
 * - `services`: the external services that the work calls.
 * - `recoveryJobName`: the job that resumes a trigger's work. `recoveryDelayMs` is the time until then.
 */
import { synthesizeAudio } from '../../../dev/seed/synthesizeAudio.js';
import { toInstant } from '../../../functions/domain/dates.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/domain/durations.js';
import { getAudioKey } from '../../../functions/domain/voice/audioKey.js';
import { indexItem } from '../../../functions/src/assistant/indexing/indexItem.js';
import { deleteSyncedDocument } from '../../../functions/src/sync/syncedWrites.js';
import { buildFeed } from '../calendar/buildFeed.js';
import { addDocument, SAMPLE_DOCUMENTS } from '../dataRights.js';
import { createTestMeeting } from '../meetings.js';

const AUDIO = synthesizeAudio(3);

const addSamples = (context, member, collections, changes) =>
  Promise.all(
    collections.map((name) =>
      addDocument(context, member, name, name, { ...SAMPLE_DOCUMENTS[name], ...changes }),
    ),
  );
const getReference = ({ db }, { uid }, collection) =>
  db.doc(`users/${uid}/${collection}/${collection}`);

async function addRecording(context, member, changes) {
  await addSamples(context, member, ['voiceNotes'], changes);
  await context.objectStorage.putObject(getAudioKey(member.uid, 'voiceNotes'), AUDIO);
}

async function sendMeeting(server, [organizer, ...people]) {
  const meeting = await createTestMeeting(server, { organizer, people, minutesMd: 'Prices hold.' });
  await meeting.send();
  return meeting;
}

const MAIL_DELIVERY = {
  name: 'meeting invitations',
  arrange: ({ server, members, recordEvents }) =>
    recordEvents(() => sendMeeting(server, members.slice(0, 2))),
  services: ['mailer'],
  recoveryJobName: 'retryQueuedMail',
  present: [/^mail .*Supplier review/],
  absent: [/^mailQueue.*"to"/],
};

const TRANSCRIPTION = {
  name: 'an uploaded recording',
  async arrange({ server, context, members: [member], recordEvents }) {
    await addRecording(context, member, { status: 'uploading', segments: [], summary: '' });
    await recordEvents(() =>
      server.callFunction('confirmAudioUpload', { voiceNoteId: 'voiceNotes' }, member),
    );
  },
  services: ['objectStorage', 'modelClient'],
  recoveryJobName: 'resumeVoiceJobs',
  present: [/"text":"The roof leaks.".*"status":"ready"/, /^object /],
  absent: [/voiceJobs/],
};

const ACCOUNT_JOBS = [
  {
    name: 'an export',
    async arrange({ server, context, members: [member], recordEvents }) {
      await addRecording(context, member);
      await recordEvents(() => server.callFunction('exportAccount', null, member));
    },
    services: ['objectStorage'],
    recoveryJobName: 'runDueAccountJobs',
    present: [/^object .*\.zip/, /"template":"exportReady"/, /"kind":"removeExport"/],
  },
  {
    name: 'an erasure',
    async arrange({ server, context, members, recordEvents }) {
      const [member, colleague] = members;
      await addRecording(context, member);
      await sendMeeting(server, members);
      await createTestMeeting(server, { organizer: colleague, people: [member] });
      await recordEvents(() => server.callFunction('deleteAccount', { isConfirmed: true }, member));
    },
    services: ['objectStorage'],
    recoveryJobName: 'runDueAccountJobs',
    present: [/"kind":"finishErasure"/, /"invitees":\{\}/, /"kind":"cancellation"/],
    absent: [/^object /, /Walkthrough/],
  },
  {
    name: 'a revocation',
    async arrange({ server, context, members, recordEvents }) {
      const [admin, { uid }] = members;
      await context.db.doc(`users/${admin.uid}`).update({ role: 'admin' });
      await (await sendMeeting(server, members)).close();
      await recordEvents(() =>
        server.callFunction('updateMember', { uid, changes: { status: 'revoked' } }, admin),
      );
    },
    recoveryJobName: 'runDueAccountJobs',
    present: [/"signStatus":"waived"/],
    absent: [/^accountJobs/],
  },
];

const JOB_SCENARIOS = {
  retryQueuedMail: [MAIL_DELIVERY],
  resumeVoiceJobs: [TRANSCRIPTION],
  runDueAccountJobs: ACCOUNT_JOBS,
  syncCalendarSources: [
    {
      name: 'a changed feed',
      async arrange({ server, members: [member], startServer }) {
        const buildEvent = (title) => ({ uid: title, title, startAt: '2027-01-20T09:00:00.000Z' });
        let titles = ['Kept', 'Removed'];
        const { url } = await startServer((request, response) =>
          response.end(buildFeed(titles.map(buildEvent))),
        );
        await server.callFunction('addCalendarSource', { kind: 'ics', url, name: 'Work' }, member);
        titles = ['Kept', 'Added'];
        server.advanceClock(HOUR_MS);
      },
      // A failed sync waits for its usual interval.
      recoveryDelayMs: HOUR_MS,
      present: [/"Kept"/, /"Added"/, /tombstones\/events_/],
      absent: [/"Removed"/],
    },
  ],
  sendEmailReminders: [
    {
      name: 'a due reminder',
      async arrange({ server, context, members: [member] }) {
        await server.runJob('sendEmailReminders');
        const startAt = toInstant(context.clock.now() + 11 * MINUTE_MS);
        await addSamples(context, member, ['events'], { startAt });
        server.advanceClock(MINUTE_MS);
      },
      recoveryDelayMs: MINUTE_MS,
      present: [/"template":"reminder"/],
    },
  ],
  markHeldMeetings: [
    {
      name: 'an ended meeting',
      async arrange({ server, members }) {
        await sendMeeting(server, members);
        server.advanceClock(2 * DAY_MS);
      },
      present: [/^meetings.*"status":"held"/],
    },
  ],
  embedChunks: [
    {
      name: 'new chunks',
      async arrange({ context, members: [member] }) {
        await addSamples(context, member, ['scripts']);
        await indexItem(context, { id: member.uid }, { collection: 'scripts', id: 'scripts' });
      },
      services: ['modelClient'],
      present: [/"embeddingModel":"instant"/],
      absent: [/"embeddingModel":""/],
    },
  ],
  purgeTrash: [
    {
      name: 'expired items',
      async arrange({ server, context, members: [member] }) {
        const trashedAt = toInstant(context.clock.now());
        await addSamples(context, member, ['tasks', 'notes'], { trashedAt });
        await addSamples(context, member, ['scripts']);
        server.advanceClock(31 * DAY_MS);
      },
      present: [/tombstones\/tasks_tasks/, /tombstones\/notes_notes/, /Kickoff talk/],
      absent: [/Sign the lease|Floor plan/],
    },
  ],
};

const TRIGGER_SCENARIOS = {
  sendQueuedMail: [MAIL_DELIVERY],
  startAccountJob: ACCOUNT_JOBS,
  processVoiceNote: [
    TRANSCRIPTION,
    {
      name: 'two corrections to a transcript',
      async arrange({ context, members: [member], recordEvents }) {
        await addRecording(context, member, { summarySource: 'key_sentences' });
        for (const text of ['The door leaks.', 'The boiler leaks.'])
          await recordEvents(() =>
            getReference(context, member, 'voiceNotes').update({ corrections: { 0: text } }),
          );
      },
      present: [/"summary":"The boiler leaks."/],
    },
    {
      name: 'a recording deleted before its transcription',
      async arrange(options) {
        const { context, members, recordEvents } = options;
        await TRANSCRIPTION.arrange(options);
        await recordEvents(() => getReference(context, members[0], 'voiceNotes').delete());
      },
      services: ['objectStorage'],
      recoveryJobName: 'resumeVoiceJobs',
      absent: [/^object /, /voiceJobs|voiceNotes/],
    },
  ],
  checkConfiguration: [
    {
      name: 'a request',
      arrange: ({ context, members: [{ email }], recordEvents }) =>
        recordEvents(() => context.db.collection('configurationChecks').add({ email })),
      present: [/"hasPassed":true/],
    },
  ],
  updateDirectory: [
    {
      name: 'two renames',
      async arrange({ context, members: [{ uid }], recordEvents }) {
        for (const displayName of ['Marta R.', 'Marta Ruiz Gil'])
          await recordEvents(() => context.db.doc(`users/${uid}`).update({ displayName }));
      },
      present: [/^orgs.*Marta Ruiz Gil/],
    },
  ],
  deleteDependents: [
    {
      name: 'a deleted task and note',
      async arrange({ context, members: [member], recordEvents }) {
        await addSamples(context, member, ['checklistItems', 'comments', 'conflictCopies']);
        const batch = context.db.batch();
        for (const collection of ['tasks', 'notes'])
          deleteSyncedDocument(context, batch, { ...member, collection, documentId: collection });
        await recordEvents(() => batch.commit());
      },
      present: [/tombstones\/comments_comments/],
      absent: [/clause 4|landlord|Older text/],
    },
  ],
  indexMemberContent: [
    {
      name: 'an edited note, and a task whose project is in Trash',
      async arrange({ context, members: [member], recordEvents }) {
        const trashedAt = toInstant(context.clock.now());
        await addSamples(context, member, ['projects', 'notebooks']);
        await recordEvents(() => addSamples(context, member, ['notes', 'tasks']));
        await recordEvents(async () => {
          await getReference(context, member, 'notes').update({ bodyMd: 'Two desks fit.' });
          await getReference(context, member, 'projects').update({ trashedAt });
        });
      },
      present: [/contentChunks.*Two desks fit/],
      absent: [/contentChunks.*Sign the lease/],
    },
  ],
  indexMeeting: [
    {
      name: 'edited minutes and a removed attendee',
      async arrange({ server, members, recordEvents }) {
        const meeting = await recordEvents(() => sendMeeting(server, members.slice(0, 2)));
        await recordEvents(() => meeting.edit({ minutesMd: 'Prices rise.' }));
        const [attendeeId] = Object.keys((await meeting.read()).attendees);
        await recordEvents(() => meeting.call('removeAttendee', { attendeeId }));
      },
      present: [/contentChunks.*Prices rise/],
      absent: [/contentChunks.*Prices hold/],
    },
  ],
};

export const SCENARIOS = { ...JOB_SCENARIOS, ...TRIGGER_SCENARIOS };
