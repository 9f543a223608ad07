import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { createRecorder } from './createRecorder';
import { createRecorderNotices } from './createRecorderNotices';
import { microphoneDriver } from './microphoneDriver';

/** On iOS, `pause` otherwise deactivates the audio session, which halts a recording in progress. */
const PLAYER_OPTIONS = { updateInterval: 250, keepAudioSessionActive: true };

const getFile = (fileName) => new File(Paths.document, fileName);

const audioFiles = {
  getUri: async (fileName) => getFile(fileName).uri,
  /** Resolves to 0 for a missing file. */
  getByteCount: async (fileName) => getFile(fileName).size ?? 0,
  readBase64: (fileName) => getFile(fileName).base64(),
  async remove(fileName) {
    if (getFile(fileName).exists) getFile(fileName).delete();
  },
  /** Sends the file with PUT and resolves to the HTTP status. `onProgress` receives 0 to 1. */
  async upload(fileName, url, onProgress) {
    const { status } = await getFile(fileName).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': 'audio/aac' },
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return status;
  },
};

/** `onStatus` receives `{ isLoaded, isPlaying, hasEnded, hasError, positionS }`. */
async function openPlayer(uri, onStatus) {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({
      isLoaded: status.isLoaded,
      isPlaying: status.playing,
      hasEnded: status.didJustFinish,
      hasError: Boolean(status.error),
      positionS: status.currentTime,
    }),
  );
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seek: (positionS) => player.seekTo(positionS),
    setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
    close() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export function createVoiceServices() {
  return {
    recorder: createRecorder(microphoneDriver),
    audioFiles,
    openPlayer,
    recorderNotices: createRecorderNotices(),
    openAppSettings: () => Linking.openSettings(),
  };
}
