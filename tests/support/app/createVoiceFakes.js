import { randomUUID } from 'node:crypto';
import { synthesizeAudio } from '../../../dev/seed/synthesizeAudio';
import { createRecorder } from '../../../src/services/voice/createRecorder';

/** Longer recordings keep their duration, with this much audio in the file. */
const MAX_SYNTHESIZED_DURATION_S = 60;

/** A test sets `hasPermission` and calls `speak(durationS)`. */
function createMicrophone(files) {
  let fileName;
  let capturedS;
  const microphone = {
    hasPermission: true,
    isRecording: false,
    speak(durationS) {
      if (!microphone.isRecording) return;
      capturedS += durationS;
      files.set(fileName, synthesizeAudio(Math.min(capturedS, MAX_SYNTHESIZED_DURATION_S)));
    },
    requestPermission: async () => microphone.hasPermission,
    async open() {
      fileName = `${randomUUID()}.aac`;
      capturedS = 0;
      const setRecording = (isRecording) => Object.assign(microphone, { isRecording });
      return {
        fileName,
        readStatus: () => ({
          isRecording: microphone.isRecording,
          durationS: capturedS,
          decibels: -20,
        }),
        record: () => setRecording(true),
        pause: () => setRecording(false),
        close: async () => setRecording(false),
      };
    },
  };
  return microphone;
}

function createAudioFiles(files) {
  return {
    files,
    getUri: async (fileName) => `file:///${fileName}`,
    getByteCount: async (fileName) => files.get(fileName)?.length ?? 0,
    readBase64: async (fileName) => files.get(fileName).toString('base64'),
    remove: async (fileName) => files.delete(fileName),
    upload: async (fileName, url) =>
      (await fetch(url, { method: 'PUT', body: files.get(fileName) })).status,
  };
}

/** The state of the open player. A test calls `update({ positionS })` to advance playback. */
function createSpeaker() {
  const speaker = {
    isPlaying: false,
    positionS: 0,
    async openPlayer(uri, onStatus) {
      speaker.update = (changes) => {
        const { isPlaying, positionS } = Object.assign(speaker, changes);
        onStatus({ isLoaded: true, isPlaying, positionS });
      };
      setTimeout(() => speaker.update({ uri }));
      return {
        play: () => speaker.update({ isPlaying: true }),
        pause: () => speaker.update({ isPlaying: false }),
        seek: async (positionS) => speaker.update({ positionS }),
        setSpeed: (speed) => speaker.update({ speed }),
        close: () => Object.assign(speaker, { isPlaying: false }),
      };
    },
  };
  return speaker;
}

/** A test calls `press(title)`. Without a subscriber, that is the press that launches the app. */
function createRecorderNotices() {
  const notices = new Map();
  let onPress = null;
  let launchPress = null;
  const listNotices = () => [...notices.values()];
  return {
    listNotices,
    async prepare() {},
    schedule: async (notice) => notices.set(notice.id, notice),
    cancel: async (id) => notices.delete(id),
    subscribe(listener) {
      onPress = listener;
      if (launchPress) listener(launchPress);
      launchPress = null;
      return () => {
        onPress = null;
      };
    },
    press(title) {
      const { id, data } = listNotices().find((notice) => notice.title === title);
      notices.delete(id);
      if (onPress) onPress({ id, data });
      else launchPress = { id, data };
    },
  };
}

export function createVoiceFakes() {
  const files = new Map();
  const microphone = createMicrophone(files);
  const speaker = createSpeaker();
  return {
    microphone,
    speaker,
    recorder: createRecorder(microphone),
    audioFiles: createAudioFiles(files),
    openPlayer: speaker.openPlayer,
    recorderNotices: createRecorderNotices(),
    openAppSettings: jest.fn(),
  };
}
