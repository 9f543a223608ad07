/** No test here runs a timer, as Android runs none in the background. */
import { Platform } from 'react-native';
import { createRecorder } from '../../src/services/voice/createRecorder';
import { microphoneDriver } from '../../src/services/voice/microphoneDriver';
import {
  advanceAudio,
  audioSystem,
  endCall,
  resetAudioSystem,
  startCall,
} from '../support/fakeExpoAudio';

const MAX_DURATION_S = 3600;

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-audio', () => require('../support/fakeExpoAudio').expoAudio);

let recorder;
let ending;
let statuses;

async function startRecorder() {
  recorder = createRecorder(microphoneDriver);
  statuses = [];
  recorder.subscribe((status) => statuses.push(status));
  let onEnd;
  ending = new Promise((resolve) => {
    onEnd = resolve;
  });
  await recorder.start({ maxDurationS: MAX_DURATION_S, continuesInBackground: true, onEnd });
}

function advanceTime(durationS, amplitude) {
  jest.setSystemTime(Date.now() + durationS * 1000);
  advanceAudio(durationS, amplitude);
}

function takeCall(durationS) {
  startCall();
  advanceTime(durationS);
  endCall();
}

beforeEach(() => {
  jest.useFakeTimers();
  Platform.Version = 35;
  resetAudioSystem();
});

afterEach(() => jest.useRealTimers());

describe('ending', () => {
  beforeEach(startRecorder);

  test('Stop in the notification ends the recording with its elapsed duration', async () => {
    advanceTime(600);
    audioSystem.recorder.stopNatively();

    expect(await ending).toEqual({ fileName: 'Audio/recording.aac', durationS: 600 });
  });

  test('the native limit ends the recording with the maximum duration', async () => {
    advanceTime(MAX_DURATION_S + 0.2);
    audioSystem.recorder.stopNatively();

    expect(await ending).toMatchObject({ durationS: MAX_DURATION_S });
  });

  test('a pause does not count towards the duration', async () => {
    advanceTime(60);
    recorder.pause();
    advanceTime(500);
    recorder.resume();
    advanceTime(30);
    audioSystem.recorder.stopNatively();

    expect(await ending).toMatchObject({ durationS: 90 });
  });

  test.each([false, true])(
    'releases the microphone when isActivityDestroyed is %s',
    async (isActivityDestroyed) => {
      Object.assign(audioSystem, { isActivityDestroyed });
      await recorder.stop();

      expect(audioSystem).toMatchObject({ stream: null, recorder: { isReleased: true } });
    },
  );
});

describe('calls', () => {
  test('a call pauses after two seconds, and the first sound after it resumes', async () => {
    await startRecorder();
    advanceTime(10);
    takeCall(300);
    advanceTime(5, 1);

    expect(statuses).toMatchObject([
      { isInterrupted: true, durationS: 12 },
      { isRecording: true, durationS: 12 },
    ]);
    expect(await recorder.stop()).toMatchObject({ durationS: 16.9 });
  });

  test('a recording that starts during a call pauses', async () => {
    await startRecorder();
    takeCall(60);

    expect(statuses).toMatchObject([{ isInterrupted: true }]);
  });

  test('Resume during a call pauses again', async () => {
    await startRecorder();
    takeCall(60);
    recorder.resume();
    takeCall(60);

    expect(statuses.map(({ isInterrupted }) => isInterrupted)).toEqual([true, false, true]);
  });

  test('silence during a pause does not count towards the two seconds', async () => {
    await startRecorder();
    advanceTime(10);
    recorder.pause();
    takeCall(60);
    recorder.resume();
    advanceTime(1, 0);

    expect(statuses.map(({ isInterrupted }) => isInterrupted)).toEqual([false, false]);
  });

  test('the lowest level above zero never pauses', async () => {
    await startRecorder();
    advanceTime(600, 1);

    expect(statuses).toEqual([]);
  });

  test('dropouts of under two seconds never pause', async () => {
    await startRecorder();
    for (let count = 0; count < 5; count += 1) {
      advanceTime(0.1);
      advanceTime(1.9, 0);
    }

    expect(statuses).toEqual([]);
  });

  test('a stream that falls silent does not pause a recorder that has a signal', async () => {
    await startRecorder();
    advanceTime(10);
    audioSystem.isStreamSilenced = true;
    advanceTime(60);

    expect(statuses).toEqual([]);
  });

  test('a stream that takes the recorder’s input is stopped', async () => {
    audioSystem.isStreamExclusive = true;
    await startRecorder();
    advanceTime(3);

    expect(audioSystem).toMatchObject({ stream: null, recorder: { peakAmplitude: 8000 } });
  });

  test.each([
    ['gives the stream only zeros', () => Object.assign(audioSystem, { isStreamSilenced: true })],
    ['refuses the stream', () => Object.assign(audioSystem, { isStreamRefused: true })],
    ['runs Android 9', () => Object.assign(Platform, { Version: 28 })],
  ])('a phone that %s records through a call', async (_, configurePhone) => {
    configurePhone();
    await startRecorder();
    advanceTime(10);
    takeCall(60);
    advanceTime(10);

    expect(await recorder.stop()).toMatchObject({ durationS: 80 });
  });
});
