import { AudioModule } from 'expo-audio';

/** A buffer holds 100 ms. */
const MIN_SILENT_BUFFER_COUNT = 20;

/** What expo-audio reports for a peak amplitude of 0. The lowest other level is -90. */
const DIGITAL_SILENCE_DECIBELS = -160;

/**
 * Detects a call on Android 10 and later, which reports none to a recorder and feeds it zeros. A
 * microphone in a quiet room still delivers noise.
 *
 * It reads a second stream from the microphone, because the buffers are native events: they reach
 * JavaScript in the background, where timers do not run, and while the recorder is paused.
 *
 * - `onSilenced()`: the stream and the recorder have both had only zeros for two seconds.
 * - `onSignal()`: a buffer has a nonzero sample.
 */
export function createInputMonitor({ sampleRate, readRecorderDecibels, onSilenced, onSignal }) {
  const stream = new AudioModule.AudioStream({ sampleRate, channels: 1, encoding: 'int16' });
  let starting;
  let decibels;
  let silentBufferCount = 0;
  // Buffers whose signal the recorder did not get: the stream may have taken its input.
  let missedBufferCount = 0;
  let hasStreamHadSignal = false;
  let hasRecorderHadSignal = false;

  const subscription = stream.addListener('audioStreamBuffer', ({ data }) => {
    decibels = readRecorderDecibels();
    const hasStreamSignal = new Uint8Array(data).some(Boolean);
    hasStreamHadSignal ||= hasStreamSignal;
    hasRecorderHadSignal ||= decibels > DIGITAL_SILENCE_DECIBELS;
    // A paused recorder has no level.
    const isRecorderSilent = decibels === DIGITAL_SILENCE_DECIBELS;
    silentBufferCount = isRecorderSilent && !hasStreamSignal ? silentBufferCount + 1 : 0;
    missedBufferCount = isRecorderSilent && hasStreamSignal ? missedBufferCount + 1 : 0;
    // On a phone that gives only the recorder a signal, the end of a call could not be detected.
    const isStreamReliable = hasStreamHadSignal || !hasRecorderHadSignal;

    if (missedBufferCount >= MIN_SILENT_BUFFER_COUNT) stopStream();
    else if (hasStreamSignal) onSignal();
    else if (isStreamReliable && silentBufferCount >= MIN_SILENT_BUFFER_COUNT) onSilenced();
  });

  function stopStream() {
    subscription.remove();
    stream.stop();
    decibels = undefined;
  }

  return {
    /**
     * Call it after the recorder has started: Android shares only an input that is active. If
     * the phone refuses a second stream, the recording continues without call detection.
     */
    start() {
      starting ??= stream.start().catch(() => {});
    },
    /** The recorder's last level. Reading it from the recorder resets its peak, which would hide a signal. */
    getDecibels: () => decibels,
    async close() {
      subscription.remove();
      await starting;
      stream.stop();
      stream.release();
    },
  };
}
