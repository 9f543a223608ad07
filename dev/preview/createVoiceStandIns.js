import { createStore, del, get, update } from 'idb-keyval';
import { createRecorder } from '../../src/services/voice/createRecorder';

const CHUNK_INTERVAL_MS = 1000;

const requestMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: true });
const releaseMicrophone = (stream) => stream.getTracks().forEach((track) => track.stop());

function createMeter(stream) {
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize * 2);
  analyser.fftSize = samples.length;
  return {
    readDecibels() {
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.max(...samples));
    },
    close: () => audioContext.close(),
  };
}

/** Appends each second of audio to IndexedDB, so that a reload behaves like a kill on a phone. */
async function openCapture(fileStore) {
  const fileName = `recording-${Date.now()}.webm`;
  const stream = await requestMicrophone();
  const meter = createMeter(stream);
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 32_000 });
  let lastWrite;
  recorder.ondataavailable = ({ data }) => {
    lastWrite = update(fileName, (chunks = []) => [...chunks, data], fileStore);
  };
  let durationMs = 0;
  let lastReadAt;

  return {
    fileName,
    readStatus() {
      const isRecording = recorder.state === 'recording';
      if (isRecording) durationMs += performance.now() - lastReadAt;
      lastReadAt = performance.now();
      return { isRecording, durationS: durationMs / 1000, decibels: meter.readDecibels() };
    },
    record() {
      lastReadAt = performance.now();
      if (recorder.state === 'paused') recorder.resume();
      else recorder.start(CHUNK_INTERVAL_MS);
    },
    pause: () => recorder.pause(),
    async close() {
      await new Promise((resolve) => {
        recorder.onstop = resolve;
        recorder.stop();
      });
      releaseMicrophone(stream);
      await Promise.all([lastWrite, meter.close()]);
    },
  };
}

function createAudioFiles(fileStore) {
  const readBlob = async (fileName) => new Blob((await get(fileName, fileStore)) ?? []);
  return {
    getUri: async (fileName) => URL.createObjectURL(await readBlob(fileName)),
    getByteCount: async (fileName) => (await readBlob(fileName)).size,
    async readBase64(fileName) {
      const bytes = new Uint8Array(await (await readBlob(fileName)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    remove: (fileName) => del(fileName, fileStore),
    upload: async (fileName, url) =>
      (await fetch(url, { method: 'PUT', body: await readBlob(fileName) })).status,
  };
}

export function createVoiceStandIns() {
  const fileStore = createStore('pauta-audio', 'files');
  return {
    recorder: createRecorder({
      requestPermission: () =>
        requestMicrophone()
          .then(releaseMicrophone)
          .then(
            () => true,
            () => false,
          ),
      open: () => openCapture(fileStore),
    }),
    audioFiles: createAudioFiles(fileStore),
    recorderNotices: {
      async prepare() {},
      async schedule() {},
      async cancel() {},
      subscribe: () => () => {},
    },
    openAppSettings: () => window.alert('Allow the microphone in this site’s settings.'),
  };
}
