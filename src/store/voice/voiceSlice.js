import { createSlice } from '@reduxjs/toolkit';

const IDLE_RECORDER = { phase: 'idle', voiceNoteId: null, meetingId: null, durationS: 0 };

/**
 * - `recorder.phase`: `idle`, `starting`, `recording`, `paused`, `interrupted`, `saving`, `denied`
 *   or `failed`
 * - `recordings`: the audio that exists only on this device, by voice note ID. Each is
 *   `{ id, fileName, fields, wasNoteStored }`, and is also in the member's storage.
 * - `uploads`: `{ state, progress, failureCount }` by ID, where `state` is `sending`, `delayed`,
 *   `due` or `failed`
 * - `endedRecording`: `{ meetingId, isAtLimit, endedAtMs }` of a recording that saved by itself
 */
export const voiceSlice = createSlice({
  name: 'voice',
  initialState: { recorder: IDLE_RECORDER, recordings: {}, uploads: {}, endedRecording: null },
  reducers: {
    recorderReset(state, { payload }) {
      state.recorder = { ...IDLE_RECORDER, ...payload };
    },
    recorderChanged(state, { payload }) {
      Object.assign(state.recorder, payload);
    },
    endedRecordingChanged(state, { payload }) {
      state.endedRecording = payload;
    },
    recordingStored(state, { payload: recording }) {
      state.recordings[recording.id] = recording;
    },
    recordingRemoved(state, { payload: id }) {
      delete state.recordings[id];
      delete state.uploads[id];
    },
    uploadChanged(state, { payload: { id, ...changes } }) {
      if (state.recordings[id])
        state.uploads[id] = { failureCount: 0, ...state.uploads[id], ...changes };
    },
  },
  selectors: {
    selectRecorder: (state) => state.recorder,
    selectRecordings: (state) => state.recordings,
    selectUploads: (state) => state.uploads,
    selectEndedRecording: (state) => state.endedRecording,
  },
});

export const {
  recorderReset,
  recorderChanged,
  endedRecordingChanged,
  recordingStored,
  recordingRemoved,
  uploadChanged,
} = voiceSlice.actions;
export const { selectRecorder, selectRecordings, selectUploads, selectEndedRecording } =
  voiceSlice.selectors;
