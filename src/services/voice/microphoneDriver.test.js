import { AudioModule } from 'expo-audio';
import { createRecorder } from './createRecorder';
import { microphoneDriver } from './microphoneDriver';

const MAX_DURATION_S = 3600;

jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 35 } }));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  requestNotificationPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: async () => {},
}));

/** Follows AudioRecorder.kt of expo-audio: a stop clears the duration and gives no reason. */
function createNativeRecorder() {
  const recorder = {
    uri: 'file:///files/Audio/recording.aac',
    isRecording: false,
    currentTime: 0,
    async prepareToRecordAsync() {},
    getStatus: () => ({ isRecording: recorder.isRecording, canRecord: false }),
    record: () => Object.assign(recorder, { isRecording: true }),
    pause: () => Object.assign(recorder, { isRecording: false }),
    release() {},
    addListener(eventName, listener) {
      recorder.stopNatively = () => {
        Object.assign(recorder, { isRecording: false, currentTime: 0 });
        listener({ isFinished: true, hasError: false });
      };
      return { remove() {} };
    },
  };
  return recorder;
}

/** Moves the clock and runs no timer, as Android does in the background. */
const advanceClock = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);

let nativeRecorder;
let recorder;
let ending;

beforeEach(async () => {
  jest.useFakeTimers();
  nativeRecorder = createNativeRecorder();
  AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder);
  recorder = createRecorder(microphoneDriver);
  let onEnd;
  ending = new Promise((resolve) => {
    onEnd = resolve;
  });
  await recorder.start({ maxDurationS: MAX_DURATION_S, continuesInBackground: true, onEnd });
});

afterEach(() => jest.useRealTimers());

test('Stop in the notification ends the recording with its elapsed duration', async () => {
  advanceClock(600);
  nativeRecorder.stopNatively();

  expect(await ending).toEqual({ fileName: 'Audio/recording.aac', durationS: 600 });
});

test('the native limit ends the recording with the maximum duration', async () => {
  advanceClock(MAX_DURATION_S + 0.2);
  nativeRecorder.stopNatively();

  expect(await ending).toMatchObject({ durationS: MAX_DURATION_S });
});

test('a pause does not count towards the duration', async () => {
  advanceClock(60);
  nativeRecorder.currentTime = 60;
  recorder.pause();
  advanceClock(500);
  recorder.resume();
  advanceClock(30);
  nativeRecorder.stopNatively();

  expect(await ending).toMatchObject({ durationS: 90 });
});
