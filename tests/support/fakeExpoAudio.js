/**
 * Stands in for expo-audio's recorder and stream. It follows AudioRecorder.kt, AudioStream.kt and
 * the interruption handlers of AudioModule.swift. Time passes only in `advanceAudio`.
 */
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const BUFFERS_PER_SECOND = 10;
const MAX_AMPLITUDE = 32_767;

const SPEECH_AMPLITUDE = 8000;

/** The state of the phone's audio. A test may change its flags. */
export const audioSystem = {};

export function resetAudioSystem() {
  Object.assign(audioSystem, {
    recorder: null,
    stream: null,
    isInCall: false,
    isStreamSilenced: false,
    isStreamRefused: false,
    isStreamExclusive: false,
    isActivityDestroyed: false,
  });
}

class SharedObject {
  events = new EventEmitter();
  isReleased = false;

  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  release() {
    this.isReleased = true;
  }
}

class AudioRecorder extends SharedObject {
  uri = 'file:///files/Audio/recording.aac';
  isRecording = false;
  canRecord = false;
  bufferCount = 0;
  peakAmplitude = 0;

  get currentTime() {
    return this.bufferCount / BUFFERS_PER_SECOND;
  }

  async prepareToRecordAsync() {
    this.canRecord = true;
    audioSystem.recorder = this;
  }

  /** Reading the level resets the peak, as `MediaRecorder.getMaxAmplitude` does. */
  getStatus() {
    const { isRecording, canRecord, peakAmplitude } = this;
    this.peakAmplitude = 0;
    const metering = peakAmplitude === 0 ? -160 : 20 * Math.log10(peakAmplitude / MAX_AMPLITUDE);
    return { isRecording, canRecord, ...(isRecording && { metering }) };
  }

  record() {
    this.isRecording = true;
  }

  pause() {
    this.isRecording = false;
  }

  async stop() {
    if (audioSystem.isActivityDestroyed) throw new Error('The current activity is not available');
    this.stopNatively();
  }

  /** A stop clears the duration and gives no reason. */
  stopNatively() {
    Object.assign(this, { isRecording: false, canRecord: false, bufferCount: 0 });
    this.events.emit('recordingStatusUpdate', { isFinished: true, hasError: false });
  }
}

class AudioStream extends SharedObject {
  async start() {
    if (audioSystem.isStreamRefused) throw new Error('Failed to start the audio stream');
    audioSystem.stream = this;
  }

  stop() {
    audioSystem.stream = null;
  }
}

/** Feeds `durationS` of sound with the peak `amplitude` to the microphone. A call replaces it with zeros. */
export function advanceAudio(durationS, amplitude = SPEECH_AMPLITUDE) {
  const { recorder, isInCall, isStreamSilenced, isStreamExclusive } = audioSystem;
  const sample = isInCall ? 0 : amplitude;
  for (let index = 0; index < durationS * BUFFERS_PER_SECOND; index += 1) {
    const { stream } = audioSystem;
    if (recorder.isRecording) {
      recorder.bufferCount += 1;
      if (!(stream && isStreamExclusive))
        recorder.peakAmplitude = Math.max(recorder.peakAmplitude, sample);
    }
    const data = Int16Array.of(0, isStreamSilenced ? 0 : sample, 0).buffer;
    stream?.events.emit('audioStreamBuffer', { data });
  }
}

/** iOS pauses the recorder. Android tells it nothing. */
export function startCall() {
  audioSystem.isInCall = true;
  if (Platform.OS === 'ios') audioSystem.recorder.pause();
}

/** With `shouldResume`, iOS starts every recorder, whoever paused it. */
export function endCall({ shouldResume = true } = {}) {
  audioSystem.isInCall = false;
  if (Platform.OS === 'ios' && shouldResume) audioSystem.recorder.record();
}

const grantPermission = async () => ({ granted: true });

/** The replacement for the module `expo-audio`. */
export const expoAudio = {
  AudioModule: { AudioRecorder, AudioStream },
  AudioQuality: {},
  IOSOutputFormat: {},
  requestNotificationPermissionsAsync: grantPermission,
  requestRecordingPermissionsAsync: grantPermission,
  async setAudioModeAsync() {},
};
