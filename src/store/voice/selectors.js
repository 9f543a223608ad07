import { selectActiveDocument, selectDocument, selectList } from '../documents/selectors';
import { selectIsConnected, selectIsLoading, selectPendingCount } from '../sync/syncSlice';
import { selectRecorder, selectRecordings, selectUploads } from './voiceSlice';

const CAPTURING_PHASES = ['recording', 'paused', 'interrupted'];

const listRecordings = (state) => Object.values(selectRecordings(state));
const selectNote = (state, { id }) => selectDocument(state, 'voiceNotes', id);

export const selectVoiceNotes = (state) => selectList(state, 'voiceNotes', 'newestFirst');

export const selectStatusCount = (state, status) =>
  selectList(state, 'voiceNotes', 'byStatus', status).length;

export const selectIsCapturing = (state) => CAPTURING_PHASES.includes(selectRecorder(state).phase);

/** The note's status, with what only this device knows of its upload. */
export function selectStatus(state, voiceNote) {
  const serverStatus = voiceNote.status ?? 'recorded';
  const isLocal = voiceNote.id in selectRecordings(state);
  if (!isLocal || !['recorded', 'uploading'].includes(serverStatus)) return serverStatus;
  const uploadState = selectUploads(state)[voiceNote.id]?.state;
  if (uploadState === 'failed') return 'failed';
  return uploadState && selectIsConnected(state) ? 'uploading' : 'recorded';
}

export const selectUnsentRecordingCount = (state) =>
  listRecordings(state).filter((recording) => !selectNote(state, recording)?.trashedAt).length;

/** A recording that has no voice note, because the app was killed before it was saved. */
export function selectInterruptedRecording(state) {
  if (selectIsLoading(state, 'voiceNotes')) return undefined;
  return listRecordings(state).find(
    (recording) =>
      !recording.wasNoteStored &&
      !selectNote(state, recording) &&
      recording.id !== selectRecorder(state).voiceNoteId,
  );
}

/** A recording whose note has just reached the server or Trash. If that note disappears, it was deleted. */
export function selectNewlyStoredRecording(state) {
  return listRecordings(state).find((recording) => {
    const note = selectNote(state, recording);
    return !recording.wasNoteStored && Boolean(note?.syncedAt || note?.trashedAt);
  });
}

/** A recording whose note seems to have been deleted permanently. */
export function selectDeletedRecording(state) {
  const isSynchronized =
    selectIsConnected(state) &&
    !selectIsLoading(state, 'voiceNotes') &&
    selectPendingCount(state) === 0;
  if (!isSynchronized) return undefined;
  return listRecordings(state).find(
    (recording) => recording.wasNoteStored && !selectNote(state, recording),
  );
}

/** Recordings upload one at a time, each after its note has reached the server. */
export function selectNextUploadId(state) {
  const uploads = selectUploads(state);
  const isSending = Object.values(uploads).some((upload) => upload.state === 'sending');
  if (isSending || !selectIsConnected(state)) return undefined;
  return listRecordings(state).find(
    ({ id }) =>
      selectActiveDocument(state, 'voiceNotes', id)?.syncedAt &&
      (uploads[id]?.state ?? 'due') === 'due',
  )?.id;
}
