import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { SECOND_MS } from '../../../functions/domain/durations';
import { RECORDING_BIT_RATE } from '../../../functions/domain/voice/collections';
import { createInputMonitor } from './createInputMonitor';

const KEEP_AWAKE_TAG = 'recorder';
const IS_ANDROID = Platform.OS === 'android';

/** ADTS is readable up to its last frame after a kill. An MP4 file is not. */
const RECORDING_OPTIONS = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: RECORDING_BIT_RATE,
  isMeteringEnabled: true,
  ...(IS_ANDROID
    ? { outputFormat: 'aac_adts', audioEncoder: 'aac' }
    : { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }),
};

const setAudioMode = (mode) =>
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix', ...mode });

/** Android records behind a locked screen only while it can show a notification. */
const requestBackgroundRecording = async () =>
  !IS_ANDROID || Platform.Version < 33 || (await requestNotificationPermissionsAsync()).granted;

/** Earlier versions allow one capture at a time. iOS pauses a recorder for a call by itself. */
const canMonitorInput = () => IS_ANDROID && Platform.Version >= 29;

/** The microphone of the phone, as the `driver` of `createRecorder`. */
export const microphoneDriver = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  async open({ maxDurationS, continuesInBackground, onEnd, onChange }) {
    const allowsBackgroundRecording = continuesInBackground && (await requestBackgroundRecording());
    await setAudioMode({ allowsRecording: true, allowsBackgroundRecording });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
    } catch (error) {
      recorder.release();
      await setAudioMode({ allowsRecording: false, allowsBackgroundRecording: false });
      throw error;
    }
    if (!allowsBackgroundRecording) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    // Android runs no JavaScript timer in the background, so the limit must be native there.
    const hasNativeLimit = IS_ANDROID && allowsBackgroundRecording;
    // A stopped recorder has no duration. This is the epoch time of second 0, or null while paused.
    let originMs = null;
    const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
      if (isFinished) onEnd(originMs === null ? 0 : (Date.now() - originMs) / SECOND_MS);
    });

    let isPausedBySilence = false;

    function record() {
      isPausedBySilence = false;
      // After a call, iOS can still count a halted recorder as recording, and would ignore `record`.
      if (recorder.getStatus().isRecording) recorder.pause();
      if (hasNativeLimit) originMs = Date.now() - recorder.currentTime * SECOND_MS;
      recorder.record(
        hasNativeLimit ? { forDuration: maxDurationS - recorder.currentTime } : undefined,
      );
      monitor?.start();
    }

    function pause() {
      isPausedBySilence = false;
      originMs = null;
      recorder.pause();
    }

    const monitor =
      continuesInBackground && canMonitorInput()
        ? createInputMonitor({
            sampleRate: RECORDING_OPTIONS.sampleRate,
            readRecorderDecibels: () => recorder.getStatus().metering,
            onSilenced() {
              pause();
              isPausedBySilence = true;
              onChange();
            },
            onSignal() {
              if (!isPausedBySilence) return;
              record();
              onChange();
            },
          })
        : null;

    return {
      // The path of the document directory changes when the app is updated.
      fileName: recorder.uri.split('/').slice(-2).join('/'),
      readStatus: () => ({
        isRecording: recorder.isRecording,
        // iOS reports NaN for a recorder that is not running.
        durationS: recorder.currentTime || 0,
        decibels: monitor?.getDecibels() ?? recorder.getStatus().metering,
      }),
      record,
      pause,
      async close() {
        subscription.remove();
        try {
          await monitor?.close();
          if (recorder.getStatus().canRecord) await recorder.stop();
        } finally {
          // Android rejects `stop` once the activity is destroyed. This also ends the capture.
          recorder.release();
          await setAudioMode({ allowsRecording: false, allowsBackgroundRecording: false });
          if (!allowsBackgroundRecording) await deactivateKeepAwake(KEEP_AWAKE_TAG);
        }
      },
    };
  },
};
