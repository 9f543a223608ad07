/** Runs the phone's own microphone driver, on a stand-in for expo-audio. */
import { Platform } from 'react-native';
import { createRecorder } from '../../src/services/voice/createRecorder';
import { microphoneDriver } from '../../src/services/voice/microphoneDriver';
import { createPhone, launchSignedIn, server } from '../support/app/launchApp';
import {
  advanceAudio,
  audioSystem,
  endCall,
  resetAudioSystem,
  startCall,
} from '../support/fakeExpoAudio';
import { waitUntil } from '../support/waitUntil';

jest.mock('expo-audio', () => require('../support/fakeExpoAudio').expoAudio);

/** Android captures two seconds of silence before it detects the call. */
const PAUSED_TIME = Platform.OS === 'android' ? '00:14' : '00:12';

let app;
beforeEach(async () => {
  resetAudioSystem();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  const device = createPhone({ recorder: createRecorder(microphoneDriver) });
  app = await launchSignedIn(await server.createMember(), device);
  await app.pressLabel('Record a voice note');
  await app.findByText('Recording');
  advanceAudio(12);
});

const listNoticeTitles = () => app.device.recorderNotices.listNotices().map(({ title }) => title);

async function interruptWithCall() {
  startCall();
  advanceAudio(100);
  await app.findByText('Paused by the phone');
}

test('a call pauses the recording visibly, and the timer counts only captured audio', async () => {
  await interruptWithCall();

  expect(app.getByRole('timer', { name: PAUSED_TIME })).toBeTruthy();
  expect(listNoticeTitles()).toEqual(['Recording paused']);
});

test('the recording resumes after the call, and its notification goes', async () => {
  await interruptWithCall();
  endCall();
  advanceAudio(1);

  await app.findByText('Recording');
  expect(listNoticeTitles()).toEqual(['5 minutes left']);
});

test.each([
  ['Resume', () => app.pressLabel('Resume')],
  ['the notification', () => app.device.recorderNotices.press('Recording paused')],
])('one tap on %s resumes when the phone does not', async (_, tap) => {
  await interruptWithCall();
  endCall({ shouldResume: false });
  await tap();

  await app.findByText('Recording');
  expect(audioSystem.recorder.isRecording).toBe(true);
});

test('a recording that the member paused stays paused when a call ends', async () => {
  await app.pressLabel('Pause');
  await app.findByText('Paused');
  startCall();
  advanceAudio(100);
  endCall();
  advanceAudio(1);

  await waitUntil(() => expect(audioSystem.recorder.isRecording).toBe(false));
  expect(listNoticeTitles()).toEqual([]);
});

test('a quiet room does not pause the recording', async () => {
  advanceAudio(120, 1);

  await app.findByRole('timer', { name: '02:12' });
  expect(app.getByText('Recording')).toBeTruthy();
});
