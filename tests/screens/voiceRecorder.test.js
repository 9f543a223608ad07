import { launchSignedIn, server } from '../support/app/launchApp';
import { openVoiceNotes, startSpeaking } from '../support/app/voice';
import { waitForDocuments } from '../support/app/waitForDocuments';
import { buildTranscriptionReply, scriptModelReplies } from '../support/models';
import { waitUntil } from '../support/waitUntil';

let member;
let app;
beforeEach(async () => {
  member = await server.createMember();
  await scriptModelReplies(member.uid, 'transcription', [buildTranscriptionReply('Spoken words.')]);
  app = await launchSignedIn(member);
});

const expectFileCount = (count) =>
  waitUntil(() => expect(app.device.audioFiles.files.size).toBe(count));

const expectVoiceNotes = (expectedNotes) => waitForDocuments(member, 'voiceNotes', expectedNotes);

test('after a kill at minute 45, the next launch offers the recording and uploads it', async () => {
  await startSpeaking(app, 45 * 60);
  await app.findByText('45:00');

  app = await app.restart();
  await app.findByText('We recovered a recording');
  await app.pressText('Save as a voice note');

  await expectVoiceNotes([{ status: 'ready' }]);
});

test('recording goes on from another screen', async () => {
  await startSpeaking(app, 2);
  await app.pressLabel('Close the recorder screen');
  await app.openTab('Tasks');
  app.device.microphone.speak(5);

  await app.pressLabel('Return to the recording');

  expect(await app.findByLabelText('Stop and save')).toBeTruthy();
  expect(await app.findByRole('timer', { name: '00:07' })).toBeTruthy();
});

test('denied permission explains itself and links to the settings', async () => {
  app.device.microphone.hasPermission = false;
  await app.pressLabel('Record a voice note');

  await app.pressText('Open Settings');

  expect(app.device.openAppSettings).toHaveBeenCalled();
});

test('discarding removes the audio and makes no note', async () => {
  await startSpeaking(app, 2);
  await app.pressLabel('Discard recording');
  await app.pressText('Discard');

  await expectFileCount(0);
  await openVoiceNotes(app);
  expect(await app.findByText('No voice notes yet')).toBeTruthy();
});

test('an upload shows its progress', async () => {
  jest.spyOn(app.device.audioFiles, 'upload').mockImplementation((fileName, url, onProgress) => {
    onProgress(0.42);
    return new Promise(() => {});
  });
  await startSpeaking(app, 3);
  await app.pressLabel('Stop and save');

  expect(await app.findByText('Uploading 42%')).toBeTruthy();
});

test('a failed upload keeps the audio, and Retry sends it', async () => {
  const upload = jest.spyOn(app.device.audioFiles, 'upload').mockResolvedValue(500);
  await startSpeaking(app, 3);
  await app.pressLabel('Stop and save');
  await app.findByText('Couldn’t upload this one');
  await expectFileCount(1);

  upload.mockRestore();
  await app.pressText('Retry');

  await expectVoiceNotes([{ status: 'ready' }]);
  await expectFileCount(0);
});

test('a note deleted permanently before its upload takes its audio with it', async () => {
  jest.spyOn(app.device.audioFiles, 'upload').mockResolvedValue(500);
  await startSpeaking(app, 3);
  await app.pressLabel('Stop and save');
  await app.pressLabel(/^Options for Recording/);
  await app.pressText('Delete');
  await expectVoiceNotes([{ trashedAt: expect.any(String) }]);

  await app.openTab('More');
  await app.pressText('Trash');
  await app.pressText(/^Recording, /);
  await app.pressText('Delete for good');
  await app.findByText('Cancel');
  await app.pressText('Delete for good');

  await expectFileCount(0);
});

test('a forced sign-out releases the microphone and keeps the audio', async () => {
  app.device.setOnline(false);
  await startSpeaking(app, 3);
  await server.context.db.doc(`users/${member.uid}`).update('status', 'revoked');
  app.device.setOnline(true);

  await app.findByText(/An admin has withdrawn your access/);

  await waitUntil(() => expect(app.device.recorder.isBusy()).toBe(false));
  await expectFileCount(1);
});

test('signing out warns of unsent audio, then removes it', async () => {
  app.device.setOnline(false);
  await startSpeaking(app, 3);
  await app.pressLabel('Close the recorder screen');
  await app.openTab('More');
  await app.pressText('Settings');
  await app.pressText('Sign out');

  await app.findByText('Sign out and lose your changes?');
  await app.pressText('Sign out');

  await expectFileCount(0);
});
