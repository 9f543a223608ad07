import { HOUR_MS } from '../../functions/domain/durations';
import { launchApp, launchSignedIn, server } from '../support/app/launchApp';
import { addDraft, openMeeting } from '../support/app/meetings';
import { openVoiceNotes, startSpeaking } from '../support/app/voice';
import { waitForDocuments } from '../support/app/waitForDocuments';

const ENDED_TITLE = 'Recording stopped and saved';

let member;
let app;
let notices;
beforeEach(async () => {
  member = await server.createMember();
  app = await launchSignedIn(member);
  notices = app.device.recorderNotices;
});

async function recordToLimit() {
  await startSpeaking(app, 60 * 60);
  await app.findByText('It reached the limit of 60 minutes.');
}

async function launchFromNotice() {
  await app.kill();
  notices.press(ENDED_TITLE);
  app = launchApp(app.device);
}

test('warns before 60 minutes, saves by itself, and continues with one tap', async () => {
  app.device.setOnline(false);
  await startSpeaking(app, 56 * 60);
  expect(notices.listNotices()).toMatchObject([{ title: '5 minutes left', delayS: 55 * 60 }]);
  await app.findAllByText(/At 60 minutes the recording saves by itself/);

  app.device.microphone.speak(4 * 60);
  await app.pressText('Continue in a new note');

  expect(await app.findByText('60 min left')).toBeTruthy();
  await app.pressLabel('Close the recorder screen');
  await openVoiceNotes(app);
  expect(await app.findByText(/ · 60 min$/)).toBeTruthy();
});

test('a tap on the notification starts the new note', async () => {
  await recordToLimit();
  notices.press(ENDED_TITLE);

  await app.findByText('Recording');
  expect(app.getByRole('timer', { name: '00:00' })).toBeTruthy();
  expect(app.queryByText('Continue in a new note')).toBeNull();
});

test('after a cold start, the tap continues in the same meeting', async () => {
  const meetingId = await addDraft(member, { people: [] });
  await openMeeting(app);
  await app.pressLabel('Record this meeting');
  await app.pressText('Yes, start recording');
  await app.findByText('Recording');
  app.device.microphone.speak(60 * 60);
  const expectedNote = { meetingId, title: 'Supplier review' };
  await waitForDocuments(member, 'voiceNotes', [expectedNote]);

  await launchFromNotice();
  await app.findByText('Recording');
  app.device.microphone.speak(3);
  await app.pressLabel('Stop and save');

  await waitForDocuments(member, 'voiceNotes', [expectedNote, expectedNote]);
});

test('a tap hours later asks before it opens the microphone', async () => {
  await recordToLimit();
  await waitForDocuments(member, 'voiceNotes', [{}]);
  app.device.clock.skewMs = 3 * HOUR_MS;

  await launchFromNotice();

  await app.findByText('Continue in a new note');
  expect(app.device.recorder.isBusy()).toBe(false);
});

test('declining to continue removes the notification', async () => {
  await recordToLimit();
  await app.pressText('Done');

  expect(notices.listNotices()).toEqual([]);
});

test('a launch removes the warning of a recording that a kill ended', async () => {
  await app.kill();
  await notices.schedule({ id: 'recorder-warning', delayS: 600 });

  app = launchApp(app.device);

  await app.findByText('More');
  expect(notices.listNotices()).toEqual([]);
});
