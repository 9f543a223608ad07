import { launchSignedIn, server } from '../support/app/launchApp';
import { openVoiceNotes, startSpeaking } from '../support/app/voice';
import { buildChatReply, buildTranscriptionReply, scriptModelReplies } from '../support/models';

test('30 seconds recorded offline are uploaded, transcribed and summarized after a restart', async () => {
  const member = await server.createMember();
  await scriptModelReplies(member.uid, 'transcription', [
    { ...buildTranscriptionReply('The rent goes up in March.'), delayMs: 3000 },
    buildTranscriptionReply('The deposit stays the same.'),
    buildTranscriptionReply('That is all.'),
  ]);
  await scriptModelReplies(member.uid, 'chat', [
    buildChatReply({ summary: 'Higher rent, same deposit.', items: [] }),
  ]);
  const offlineApp = await launchSignedIn(member);
  offlineApp.device.setOnline(false);

  await startSpeaking(offlineApp, 30);
  await offlineApp.findByText('00:30');
  await offlineApp.pressLabel('Stop and save');
  expect(await offlineApp.findByText('Waiting')).toBeTruthy();

  const app = await offlineApp.restart();
  await openVoiceNotes(app);
  await app.pressText(/^Recording, /);
  app.device.setOnline(true);

  expect(await app.findByText('Uploading')).toBeTruthy();
  expect(await app.findByText('Transcribing')).toBeTruthy();
  expect(await app.findByText('Higher rent, same deposit.')).toBeTruthy();
  expect(await app.findByText('The rent goes up in March.')).toBeTruthy();
  expect(await app.findByText('The deposit stays the same.')).toBeTruthy();
  expect(app.device.audioFiles.files.size).toBe(0);
});
