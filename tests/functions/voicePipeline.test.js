import { buffer } from 'node:stream/consumers';
import { synthesizeAudio } from '../../dev/seed/synthesizeAudio.js';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { claimLease } from '../../functions/src/jobs/claimLease.js';
import { listModelRequests } from '../support/models.js';
import { setUpServer } from '../support/server.js';
import { AUDIO, SERVER_ERROR, setUpVoicePipeline } from '../support/voicePipeline.js';

const server = setUpServer();
const { member, runJobs, uploadNote, processNote, scriptTranscription, writeWithTrigger } =
  setUpVoicePipeline(server);

const countRequests = async () => (await listModelRequests(member.uid, 'transcription')).length;
const listTexts = ({ segments }) => segments.map(({ text }) => text);

async function runRetries(runCount) {
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    server.advanceClock(MINUTE_MS);
    await runJobs();
  }
}

/** Calls `onRequest` before each transcription request. */
function interceptTranscription(onRequest) {
  const { modelClient } = server.context;
  const { transcribe } = modelClient;
  modelClient.transcribe = async (request) => {
    await onRequest();
    return transcribe(request);
  };
}

describe('transcription', () => {
  test('splits at pauses and keeps the time of each segment', async () => {
    await scriptTranscription(' One.', 'Two.\n', 'Three.');
    const note = await (await processNote()).read();

    expect(note).toMatchObject({ status: 'ready', durationS: 38 });
    expect(note.segments.map(({ startS, text }) => [Math.round(startS), text])).toEqual([
      [0, 'One.'],
      [10, 'Two.'],
      [20, 'Three.'],
    ]);
  });

  test('stores the audio as a seekable MP4 file', async () => {
    await scriptTranscription('One.');
    const { audioKey } = await processNote();

    const audio = await buffer(await server.context.objectStorage.getObjectStream(audioKey));
    expect(audio.toString('latin1', 4, 8)).toBe('ftyp');
  });

  test('reads a file that a kill cut in the middle of a frame', async () => {
    await scriptTranscription('One.');
    const note = await processNote(AUDIO.subarray(0, Math.floor(AUDIO.length / 5)));

    expect(listTexts(await note.read())).toEqual(['One.']);
  });

  test.each([
    ['silence', '0'],
    ['steady noise', '0.05*(random(0)-0.5)'],
  ])('sends no request for %s', async (_, signal) => {
    await scriptTranscription('Thank you for watching.');
    const note = await processNote(synthesizeAudio(25, signal));

    expect(await note.read()).toMatchObject({ status: 'ready', segments: [], summary: '' });
  });

  test('drops the model’s descriptions of sounds', async () => {
    await scriptTranscription('[BLANK_AUDIO]', ' (música)', 'Hola [ruido] a todos.');

    expect(listTexts(await (await processNote()).read())).toEqual(['Hola a todos.']);
  });

  test.each([
    ['an empty file', ''],
    ['a text file', 'These are not the minutes.'],
  ])('fails for %s', async (_, text) => {
    const note = await processNote(Buffer.from(text));

    expect(await note.read()).toMatchObject({
      status: 'failed',
      failureReason: 'unreadable_audio',
    });
  });

  test('fails with its reason and stays playable when the server lacks the language', async () => {
    const note = await processNote(AUDIO, 'es');
    const { url } = await note.call('createAudioPlaybackUrl');

    expect(await note.read()).toMatchObject({
      status: 'failed',
      failureReason: 'language_unavailable',
    });
    expect((await fetch(url)).status).toBe(200);
  });

  test('transcribes again from the start in another language', async () => {
    await scriptTranscription('Wrong.');
    const note = await processNote();
    await note.noteReference.update({ corrections: { 0: 'Old correction.' } });
    await scriptTranscription('Uno.', 'Dos.', 'Tres.');

    await note.call('transcribeAgain', { lang: 'es' });
    await runJobs();

    const { lang, corrections, ...fields } = await note.read();
    expect([lang, corrections, listTexts(fields)]).toEqual(['es', {}, ['Uno.', 'Dos.', 'Tres.']]);
    expect((await listModelRequests(member.uid, 'transcription'))[0].language).toBe('es');
  });
});

describe('failures', () => {
  test('resumes at the segment that failed', async () => {
    await scriptTranscription('One.', SERVER_ERROR, 'Two.', 'Three.');
    const note = await processNote();
    await runRetries(1);

    expect(listTexts(await note.read())).toEqual(['One.', 'Two.', 'Three.']);
    expect(await countRequests()).toBe(4);
  });

  test('fails after three attempts, and Retry keeps the finished segments', async () => {
    await scriptTranscription('One.', SERVER_ERROR);
    const note = await processNote();
    await runRetries(2);
    expect(await note.read()).toMatchObject({
      status: 'failed',
      failureReason: 'transcription_failed',
    });

    await scriptTranscription('Two.', 'Three.');
    await note.call('transcribeAgain', { lang: 'en' });
    await runJobs();

    expect(listTexts(await note.read())).toEqual(['One.', 'Two.', 'Three.']);
  });

  test('continues in later runs when a run uses up its time', async () => {
    await scriptTranscription('One.', 'Two.', 'Three.');
    interceptTranscription(() => server.advanceClock(6 * MINUTE_MS));
    const note = await processNote();
    expect(await countRequests()).toBe(1);

    await runRetries(3);

    expect(listTexts(await note.read())).toEqual(['One.', 'Two.', 'Three.']);
  });

  test('a job whose worker dies every time ends in failed', async () => {
    const note = await uploadNote();
    for (let deathCount = 0; deathCount < 3; deathCount += 1) {
      await claimLease(server.context, note.jobReference, MINUTE_MS);
      server.advanceClock(MINUTE_MS);
    }
    await runJobs();

    expect((await note.read()).status).toBe('failed');
  });

  test('two concurrent runs transcribe each segment once', async () => {
    await scriptTranscription('One.');
    await uploadNote();
    await Promise.all([runJobs(), runJobs()]);

    expect(await countRequests()).toBe(3);
  });
});

describe('deletion', () => {
  async function expectNoTrace({ noteReference, jobReference, audioKey }) {
    const snapshots = await server.context.db.getAll(noteReference, jobReference);
    expect(snapshots.map(({ exists }) => exists)).toEqual([false, false]);
    expect(await server.context.objectStorage.hasObject(audioKey)).toBe(false);
  }

  test('a note deleted during transcription does not come back', async () => {
    await scriptTranscription('One.');
    const note = await uploadNote();
    interceptTranscription(() => note.noteReference.delete());
    await runJobs();

    await expectNoTrace(note);
  });

  test('purging a note from Trash removes its audio', async () => {
    const note = await uploadNote();
    await note.noteReference.update({ trashedAt: '2026-01-01T00:00:00.000Z' });
    await writeWithTrigger(note, () => server.runJob('purgeTrash'));

    await expectNoTrace(note);
  });

  test('the audio of an existing note cannot be removed', async () => {
    const note = await uploadNote();
    await note.call('removeOrphanedAudio');

    expect(await server.context.objectStorage.hasObject(note.audioKey)).toBe(true);
  });
});
