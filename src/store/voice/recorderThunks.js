import { toLocalDateTime } from '../../../functions/domain/dates';
import { MAX_DURATION_S } from '../../../functions/domain/voice/collections';
import { i18n } from '../../i18n';
import { createDateFormat } from '../../i18n/createDateFormat';
import { selectDocument } from '../documents/selectors';
import { selectLocale, selectTimeZone } from '../session/selectors';
import { selectSessionStatus, selectSignOutReason } from '../session/sessionSlice';
import { showToast } from '../toasts/toastsSlice';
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

const WARNING_NOTICE_ID = 'recorder-limit-warning';

function buildNoteFields(state, { meetingId, now }) {
  const locale = selectLocale(state);
  const timeZone = selectTimeZone(state);
  const { date, time } = toLocalDateTime(now, timeZone);
  const dateText = createDateFormat(locale, timeZone, date).formatDate(date, 'withYear');
  const meeting = meetingId && selectDocument(state, 'meetings', meetingId);
  const title = meeting?.title ?? i18n.t('voice.defaultTitle', { locale, date: dateText, time });
  return { title, lang: locale, meetingId };
}

/** Notifications need a permission that recording does not, so a failure is ignored. */
const scheduleNotice =
  (id, messageKey, delayS) =>
  (dispatch, getState, { recorderNotices }) => {
    const { title, body } = i18n.t(messageKey, { locale: selectLocale(getState()) });
    recorderNotices.schedule({ id, title, body, delayS }).catch(() => {});
  };

const cancelWarning =
  () =>
  (dispatch, getState, { recorderNotices }) => {
    recorderNotices.cancel(WARNING_NOTICE_ID).catch(() => {});
  };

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
    const needsWarning = isRecording && delayS > 0;
    dispatch(
      needsWarning
        ? scheduleNotice(WARNING_NOTICE_ID, 'voice.notices.warning', delayS)
        : cancelWarning(),
    );
  };

const selectActiveRecording = (state) => selectRecordings(state)[selectRecorder(state).voiceNoteId];

/** Saves a recording that reached the limit, or that the system ended. */
const handleRecorderEnd =
  ({ durationS }) =>
  (dispatch, getState) => {
    const recording = selectActiveRecording(getState());
    if (!recording) return;
    const isAtLimit = durationS === MAX_DURATION_S;
    dispatch(createVoiceNote(recording, durationS));
    dispatch(recorderReset());
    dispatch(endedRecordingChanged({ meetingId: recording.fields.meetingId, isAtLimit }));
    dispatch(cancelWarning());
    dispatch(scheduleNotice('recorder-ended', 'voice.notices.ended', 0));
  };

/** Does nothing while a recording is in progress. */
export const startRecording =
  ({ meetingId = null } = {}) =>
  async (dispatch, getState, { recorder, audioFiles, clock, createId, haptics }) => {
    if (!['idle', 'denied', 'failed'].includes(selectRecorder(getState()).phase)) return;
    dispatch(endedRecordingChanged(null));
    dispatch(recorderReset({ phase: 'starting', meetingId }));
    try {
      if (!(await recorder.requestPermission())) {
        dispatch(recorderChanged({ phase: 'denied' }));
        return;
      }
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

/** Stops the recorder and calls `handleRecording(recording, durationS)`. Resolves to the note's ID. */
const finishRecording =
  (handleRecording) =>
  async (dispatch, getState, { recorder }) => {
    if (!selectIsCapturing(getState())) return null;
    const recording = selectActiveRecording(getState());
    dispatch(recorderChanged({ phase: 'saving' }));
    dispatch(cancelWarning());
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
    dispatch(cancelWarning());
    dispatch(recorderReset());
    await recorder.stop();
    if (removesFiles)
      await Promise.all(recordings.map(({ fileName }) => audioFiles.remove(fileName)));
  };
