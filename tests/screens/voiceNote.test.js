import { launchSignedIn, server } from '../support/app/launchApp';
import { addReadyVoiceNote, openVoiceNote, openVoiceNotes } from '../support/app/voice';
import { waitForDocuments } from '../support/app/waitForDocuments';
import { buildChatReply, buildTranscriptionReply, scriptModelReplies } from '../support/models';

let member;
beforeEach(async () => {
  member = await server.createMember();
});

async function launchWithNote(fields) {
  await addReadyVoiceNote(member, fields);
  const app = await launchSignedIn(member);
  await openVoiceNote(app);
  return app;
}

const expectVoiceNote = (expectedFields) =>
  waitForDocuments(member, 'voiceNotes', [expectedFields]);

test('tapping a segment plays from it at the chosen speed, and the transcript follows', async () => {
  const app = await launchWithNote();
  const { speaker } = app.device;
  await app.pressLabel('Speed: 1×');

  await app.pressText('We agreed on a break clause.');
  await app.findByLabelText('Pause');
  expect(speaker).toMatchObject({ positionS: 10, speed: 1.25 });

  speaker.update({ positionS: 21 });
  expect(await app.findByRole('button', { selected: true, name: /floor plan/ })).toBeTruthy();
});

test('skipping moves 15 seconds, within the recording', async () => {
  const app = await launchWithNote();
  await app.pressLabel('Back 15 seconds');
  await app.pressLabel('Forward 15 seconds');
  await app.pressLabel('Play');

  await app.findByLabelText('Pause');
  expect(app.device.speaker.positionS).toBe(15);
});

async function correctFirstSegment(app, text) {
  await app.pressLabel('Correct the text at 00:00');
  await app.fillField('What was said', text);
  await app.pressText('Save');
}

test('a correction is saved beside the server’s transcript', async () => {
  const app = await launchWithNote();
  await correctFirstSegment(app, 'We looked at the four-year lease.');

  expect(await app.findByText('We looked at the four-year lease.')).toBeTruthy();
  await expectVoiceNote({ corrections: { 0: 'We looked at the four-year lease.' } });
});

test('a correction reaches the proposals, and a task that was added is not offered again', async () => {
  const app = await launchWithNote({
    texts: ['I need to send the flower plant.'],
    summarySource: 'key_sentences',
  });
  await app.pressText('Add task');
  await correctFirstSegment(app, 'I need to send the floor plan.');

  await app.findByText('Send the floor plan');
  expect(app.getByText('View task')).toBeTruthy();
});

test('one tap makes a chat summary again after a correction', async () => {
  await scriptModelReplies(member.uid, 'chat', [
    buildChatReply({ summary: 'A four-year lease.', items: [] }),
  ]);
  const app = await launchWithNote();
  await correctFirstSegment(app, 'We looked at the four-year lease.');
  await expectVoiceNote({ corrections: { 0: expect.any(String) } });

  await app.pressText('Update summary');

  await app.findByText('A four-year lease.');
  expect(app.queryByText('This summary is from before your corrections.')).toBeNull();
});

test('renames a note', async () => {
  const app = await launchWithNote();
  await app.pressLabel('Options for Call with the landlord');
  await app.pressText('Rename');
  await app.fillField('Title', 'Lease call');
  await app.pressText('Save');

  await expectVoiceNote({ title: 'Lease call' });
});

test('choosing Spanish transcribes again, with a Spanish summary', async () => {
  await scriptModelReplies(member.uid, 'transcription', [
    buildTranscriptionReply('El alquiler sube en marzo.'),
  ]);
  const app = await launchWithNote();
  await app.pressLabel('Options for Call with the landlord');
  await app.pressText('Spoken language');
  await app.pressText('Spanish');
  await app.pressText('Transcribe again');

  expect(await app.findByText('Summary: key sentences')).toBeTruthy();
  await expectVoiceNote({ lang: 'es', summary: 'El alquiler sube en marzo.' });
});

test('a failed transcription is retried from the list', async () => {
  await scriptModelReplies(member.uid, 'transcription', [
    buildTranscriptionReply('The roof leaks.'),
  ]);
  await addReadyVoiceNote(member, {
    status: 'failed',
    failureReason: 'transcription_failed',
    texts: [],
  });
  const app = await launchSignedIn(member);
  await openVoiceNotes(app);
  await app.findByText('Couldn’t transcribe this one');

  await app.pressText('Retry');

  expect(await app.findByText(/The roof leaks\./)).toBeTruthy();
});

test('silence says that no speech was detected', async () => {
  const app = await launchWithNote({ texts: [], summary: '' });

  expect(await app.findByText('No speech detected')).toBeTruthy();
});

test('a proposed task is added once, with the date that was said', async () => {
  const app = await launchWithNote({ createdAt: '2027-01-13T09:00:00.000Z' });
  await app.pressText('Add task');
  await app.findByText('View task');

  await waitForDocuments(member, 'tasks', [
    { title: 'Send the floor plan', projectId: 'inbox', dueAt: '2027-01-14' },
  ]);
});

test('a search result opens at its timestamp', async () => {
  await addReadyVoiceNote(member);
  const app = await launchSignedIn(member);
  await app.pressLabel('Search');
  await app.fillField('Search everything', 'floor plan');
  await app.pressText(/Call with the landlord · 00:20/);

  expect(await app.findByRole('button', { selected: true, name: /00:20/ })).toBeTruthy();
});
