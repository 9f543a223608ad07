import { toLocalDateTime } from '../../../functions/domain/dates';
import { MINUTE_MS } from '../../../functions/domain/durations';
import { MAX_DURATION_S } from '../../../functions/domain/voice/collections';
import { i18n } from '../../i18n';
import { createDateFormat } from '../../i18n/createDateFormat';
import { selectDocument } from '../documents/selectors';
import { selectLocale, selectTimeZone } from '../session/selectors';
import { selectSessionStatus, selectSignOutReason } from '../session/sessionSlice';
import { showToast } from '../toasts/toastsSlice';
import {
  cancelNotice,
  cancelProgressNotices,
  getNoticeId,
  prepareNotices,
  scheduleNotice,
} from './noticeThunks';
import { createVoiceNote, removeRecording, storeRecording } from './recordingThunks';
import { selectIsCapturing } from './selectors';
import {
  endedRecordingChanged,
  recorderChanged,
  recorderReset,
  selectRecorder,
  selectRecordings,
} from './voiceSlice';

export const WARNING_TIME_S = MAX_DURATION_S - 5 * 60;

/** A later press on the notice of an ended recording asks before it opens the microphone. */
const MAX_CONTINUATION_DELAY_MS = 10 * MINUTE_MS;

function buildNoteFields(state, { meetingId, now }) {
  const locale = selectLocale(state);
  const timeZone = selectTimeZone(state);
  const { date, time } = toLocalDateTime(now, timeZone);
  const dateText = createDateFormat(locale, timeZone, date).formatDate(date, 'withYear');
  const meeting = meetingId && selectDocument(state, 'meetings', meetingId);
  const title = meeting?.title ?? i18n.t('voice.defaultTitle', { locale, date: dateText, time });
  return { title, lang: locale, meetingId };
}

/** Mirrors the recorder's `status` in the store, and keeps the warning due five minutes before the limit. */
export const receiveRecorderStatus =
  ({ isRecording, isInterrupted, durationS }) =>
  (dispatch, getState) => {
    const {
      phase: previousPhase,
      durationS: previousDurationS,
      voiceNoteId,
    } = selectRecorder(getState());
    if (!voiceNoteId || previousPhase === 'saving') return;
    const pausedPhase = isInterrupted ? 'interrupted' : 'paused';
    const phase = isRecording ? 'recording' : pausedPhase;
    const wholeDurationS = Math.floor(durationS);
    if (phase === previousPhase && wholeDurationS === previousDurationS) return;
    dispatch(recorderChanged({ phase, durationS: wholeDurationS }));
    if (previousDurationS < WARNING_TIME_S && wholeDurationS >= WARNING_TIME_S) {
      dispatch(showToast({ messageKey: 'voice.notices.warning.body' }));
    }
    if (phase === previousPhase) return;

    const delayS = WARNING_TIME_S - wholeDurationS;
    if (!isRecording) dispatch(cancelNotice('warning'));
    else if (delayS > 0) dispatch(scheduleNotice('warning', { delayS }));
    if (phase === 'interrupted') dispatch(scheduleNotice('interrupted'));
    else if (previousPhase === 'interrupted') dispatch(cancelNotice('interrupted'));
  };

const selectActiveRecording = (state) => selectRecordings(state)[selectRecorder(state).voiceNoteId];

/** Saves a recording that reached the limit, or that the system ended. */
const handleRecorderEnd =
  ({ durationS }) =>
  (dispatch, getState, { clock }) => {
    const recording = selectActiveRecording(getState());
    if (!recording) return;
    const endedRecording = {
      meetingId: recording.fields.meetingId,
      isAtLimit: durationS === MAX_DURATION_S,
      endedAtMs: clock.now(),
    };
    dispatch(createVoiceNote(recording, durationS));
    dispatch(recorderReset());
    dispatch(endedRecordingChanged(endedRecording));
    dispatch(cancelProgressNotices());
    dispatch(scheduleNotice('ended', { data: endedRecording }));
  };

export const dismissEndedRecording = () => (dispatch) => {
  dispatch(endedRecordingChanged(null));
  dispatch(cancelNotice('ended'));
};

/** Does nothing while a recording is in progress. */
export const startRecording =
  ({ meetingId = null } = {}) =>
  async (dispatch, getState, { recorder, audioFiles, clock, createId, haptics }) => {
    if (!['idle', 'denied', 'failed'].includes(selectRecorder(getState()).phase)) return;
    dispatch(dismissEndedRecording());
    dispatch(recorderReset({ phase: 'starting', meetingId }));
    try {
      if (!(await recorder.requestPermission())) {
        dispatch(recorderChanged({ phase: 'denied' }));
        return;
      }
      await dispatch(prepareNotices());
      haptics.playImpact();
      const fileName = await recorder.start({
        maxDurationS: MAX_DURATION_S,
        continuesInBackground: true,
        onEnd: (result) => dispatch(handleRecorderEnd(result)),
      });
      // The session ended while the microphone was opening.
      if (selectRecorder(getState()).phase !== 'starting') {
        await recorder.stop();
        await audioFiles.remove(fileName);
        return;
      }
      const id = createId();
      const fields = buildNoteFields(getState(), { meetingId, now: clock.now() });
      dispatch(recorderChanged({ voiceNoteId: id }));
      dispatch(storeRecording({ id, fileName, fields, wasNoteStored: false }));
      dispatch(receiveRecorderStatus({ isRecording: true, durationS: 0 }));
    } catch {
      dispatch(recorderChanged({ phase: 'failed' }));
    }
  };

/** Acts on a press on one of the recorder's notifications. Returns whether to show the recorder. */
export const handleNoticePress =
  ({ id, data }) =>
  (dispatch, getState, { clock, recorder }) => {
    if (selectIsCapturing(getState())) {
      const isInterrupted = selectRecorder(getState()).phase === 'interrupted';
      if (isInterrupted && id === getNoticeId('interrupted')) recorder.resume();
      return true;
    }
    if (id !== getNoticeId('ended')) return false;
    const isRecent = clock.now() - data.endedAtMs <= MAX_CONTINUATION_DELAY_MS;
    dispatch(
      isRecent ? startRecording({ meetingId: data.meetingId }) : endedRecordingChanged(data),
    );
    return isRecent;
  };

/** Stops the recorder and calls `handleRecording(recording, durationS)`. Resolves to the note's ID. */
const finishRecording =
  (handleRecording) =>
  async (dispatch, getState, { recorder }) => {
    if (!selectIsCapturing(getState())) return null;
    const recording = selectActiveRecording(getState());
    dispatch(recorderChanged({ phase: 'saving' }));
    dispatch(cancelProgressNotices());
    const result = await recorder.stop();
    // The recorder was already ending by itself, and `handleRecorderEnd` saves the note.
    if (!result) return null;
    await dispatch(handleRecording(recording, result.durationS));
    dispatch(recorderReset());
    return recording.id;
  };

export const saveRecording = () => finishRecording(createVoiceNote);

export const discardRecording = () => finishRecording(removeRecording);

/**
 * Releases the microphone when the app closes. `recordings` are those of the session that has
 * ended: their files stay for the next sign-in, unless the member signed out or deleted the account.
 */
export const closeRecorder =
  (recordings) =>
  async (dispatch, getState, { recorder, audioFiles }) => {
    const state = getState();
    const removesFiles =
      selectSessionStatus(state) === 'signedOut' &&
      [null, 'deleted'].includes(selectSignOutReason(state));
    dispatch(cancelProgressNotices());
    dispatch(recorderReset());
    await recorder.stop();
    if (removesFiles)
      await Promise.all(recordings.map(({ fileName }) => audioFiles.remove(fileName)));
  };
