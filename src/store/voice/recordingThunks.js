/** The audio files on this device, from the moment that recording starts until the server has them. */
import { MAX_DURATION_S, RECORDING_BIT_RATE } from '../../../functions/domain/voice/collections';
import { createMediaStore } from '../../services/voice/createMediaStore';
import { getRetryDelay } from '../../utils/getRetryDelay';
import { applyEdits, buildCreateEdit } from '../documents/edits';
import { selectIsConnected } from '../sync/syncSlice';
import {
  recordingRemoved,
  recordingStored,
  selectRecordings,
  selectUploads,
  uploadChanged,
} from './voiceSlice';

const STORAGE_PREFIX = 'recordings/';
const MAX_UPLOAD_FAILURE_COUNT = 4;

export const storeRecording =
  (recording) =>
  (dispatch, getState, { sync }) => {
    dispatch(recordingStored(recording));
    return sync.memberStorage?.writeValues([[STORAGE_PREFIX + recording.id, recording]]);
  };

export const loadRecordings =
  () =>
  async (dispatch, getState, { sync }) => {
    const { memberStorage } = sync;
    const keys = (await memberStorage.listKeys()).filter((key) => key.startsWith(STORAGE_PREFIX));
    const recordings = await memberStorage.readValues(keys);
    if (memberStorage !== sync.memberStorage) return;
    for (const recording of recordings.values()) dispatch(recordingStored(recording));
  };

export const removeRecording =
  ({ id, fileName }) =>
  async (dispatch, getState, { sync, audioFiles }) => {
    dispatch(recordingRemoved(id));
    await sync.memberStorage?.writeValues([[STORAGE_PREFIX + id, null]]);
    await audioFiles.remove(fileName);
  };

/** The file is the only copy, so the server must confirm the deletion. A failure is retried on reconnection. */
export const removeDeletedRecording = (recording) => async (dispatch, getState, services) => {
  const isDeleted = await createMediaStore(services)
    .remove(recording.id)
    .catch(() => false);
  if (isDeleted) await dispatch(removeRecording(recording));
};

export const createVoiceNote = ({ id, fields }, durationS) =>
  applyEdits([
    buildCreateEdit('voiceNotes', id, {
      ...fields,
      durationS: Math.min(Math.round(durationS), MAX_DURATION_S),
    }),
  ]);

/** The duration is estimated from the file's size, until the server measures it. */
export const recoverRecording =
  (recording) =>
  async (dispatch, getState, { audioFiles }) => {
    const byteCount = await audioFiles.getByteCount(recording.fileName);
    dispatch(createVoiceNote(recording, (byteCount * 8) / RECORDING_BIT_RATE));
  };

/** Losing the connection is not a failure: the upload starts again when it returns. */
const handleUploadFailure = (id) => (dispatch, getState) => {
  const state = getState();
  const failureCount = selectUploads(state)[id].failureCount + (selectIsConnected(state) ? 1 : 0);
  const hasFailed = failureCount >= MAX_UPLOAD_FAILURE_COUNT;
  dispatch(uploadChanged({ id, failureCount, state: hasFailed ? 'failed' : 'delayed' }));
  if (!hasFailed)
    setTimeout(() => dispatch(uploadChanged({ id, state: 'due' })), getRetryDelay(failureCount));
};

export const uploadRecording = (id) => async (dispatch, getState, services) => {
  const recording = selectRecordings(getState())[id];
  const reportProgress = (progress) =>
    dispatch(uploadChanged({ id, progress: Math.floor(progress * 100) / 100 }));
  dispatch(uploadChanged({ id, state: 'sending', progress: 0 }));
  const isConfirmed = await createMediaStore(services)
    .put(id, recording.fileName, reportProgress)
    .then(
      () => true,
      () => false,
    );
  // The session has ended meanwhile, or the note was deleted.
  if (!selectUploads(getState())[id]) return;
  await dispatch(isConfirmed ? removeRecording(recording) : handleUploadFailure(id));
};

export const retryUpload = (id) => uploadChanged({ id, state: 'due', failureCount: 0 });

export const retryFailedUploads = () => (dispatch, getState) => {
  for (const [id, { state }] of Object.entries(selectUploads(getState()))) {
    if (state === 'failed') dispatch(retryUpload(id));
  }
};

/** Resolves to the local file while there is one, else to a signed URL. */
export const getPlaybackUri = (id) => (dispatch, getState, services) => {
  const recording = selectRecordings(getState())[id];
  return recording
    ? services.audioFiles.getUri(recording.fileName)
    : createMediaStore(services).getUrl(id);
};
