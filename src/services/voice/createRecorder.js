const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -55;

const toLevel = (decibels = SILENCE_DECIBELS) =>
  Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);

/**
 * Runs one recording at a time on `driver`, which has `requestPermission()` and `open(options)`.
 * `open` resolves to `{ fileName, record(), pause(), readStatus(), close() }`, and calls
 * `options.onEnd(durationS)` if the platform ends the recording, with 0 for an unknown duration.
 * It calls `options.onChange()` if it pauses or resumes by itself while timers may not run.
 */
export function createRecorder(driver) {
  const listeners = new Set();
  let isBusy = false;
  let session = null;

  function pollStatus() {
    const { capture, isPausedByMember, maxDurationS } = session;
    const status = capture.readStatus();
    // When a call ends, the system resumes every recorder, also one that the member had paused.
    if (status.isRecording && isPausedByMember) capture.pause();
    // A stopped recorder reports no duration.
    session.durationS = Math.min(Math.max(session.durationS, status.durationS), maxDurationS);
    const isRecording = status.isRecording && !isPausedByMember;
    const update = {
      isRecording,
      isInterrupted: !isRecording && !isPausedByMember,
      durationS: session.durationS,
      level: toLevel(status.decibels),
    };
    listeners.forEach((listener) => listener(update));
  }

  /** Resolves to `{ fileName, durationS }`, or to null if nothing is being recorded. */
  async function stop() {
    if (!session) return null;
    const { capture, timer, durationS, maxDurationS } = session;
    session = null;
    clearInterval(timer);
    const finalDurationS = Math.min(
      Math.max(durationS, capture.readStatus().durationS),
      maxDurationS,
    );
    // The file holds what was captured, whether or not the recorder closes cleanly.
    await capture.close().catch(() => {});
    isBusy = false;
    return { fileName: capture.fileName, durationS: finalDurationS };
  }

  async function endSession(durationS) {
    if (!session) return;
    const { onEnd } = session;
    session.durationS = Math.max(session.durationS, durationS);
    onEnd(await stop());
  }

  function setPaused(isPaused) {
    if (!session) return;
    session.isPausedByMember = isPaused;
    const { capture } = session;
    if (capture.readStatus().isRecording === isPaused) capture[isPaused ? 'pause' : 'record']();
    pollStatus();
  }

  function handleTimer() {
    pollStatus();
    if (session?.durationS >= session?.maxDurationS) endSession(session.durationS);
  }

  return {
    /** Resolves to whether the microphone may be used. */
    requestPermission: driver.requestPermission,
    isBusy: () => isBusy,

    /**
     * Starts recording and resolves to the name of the file in `audioFiles`. `onEnd` receives what
     * `stop` would have returned, when the recording reaches `maxDurationS` or the system ends it.
     */
    async start({ maxDurationS, continuesInBackground = false, onEnd }) {
      if (isBusy) throw new Error('The recorder is in use');
      isBusy = true;
      try {
        const capture = await driver.open({
          maxDurationS,
          continuesInBackground,
          onEnd: endSession,
          onChange: pollStatus,
        });
        const timer = setInterval(handleTimer, POLL_INTERVAL_MS);
        session = { capture, timer, maxDurationS, onEnd, durationS: 0, isPausedByMember: false };
        capture.record();
        return capture.fileName;
      } catch (error) {
        await stop();
        isBusy = false;
        throw error;
      }
    },
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    stop,

    /** `listener` receives `{ isRecording, isInterrupted, durationS, level }` ten times a second. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
