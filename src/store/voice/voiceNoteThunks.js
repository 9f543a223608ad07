import { MINUTE_MS } from '../../../functions/domain/durations';
import { INBOX_PROJECT_ID } from '../../../functions/domain/tasks/collections';
import { buildScheduleFields } from '../../../functions/domain/tasks/dueDates';
import { getLastPosition } from '../../../functions/domain/tasks/positions';
import { hashCorrections } from '../../../functions/domain/voice/summaryState';
import { describeError } from '../../utils/describeError';
import { callFunction } from '../callFunction';
import { applyUndoableEdits, buildCreateEdit } from '../documents/edits';
import { selectTimeZone } from '../session/selectors';
import { selectColumn } from '../tasks/selectors';
import { showToast } from '../toasts/toastsSlice';
import { parseSpokenAction } from './parseSpokenAction';
import { retryUpload } from './recordingThunks';
import { selectUploads } from './voiceSlice';

const SUMMARY_CALL_OPTIONS = { timeout: 3 * MINUTE_MS };

export const transcribeAgain = (voiceNoteId, lang) => (dispatch) =>
  dispatch(callFunction('transcribeAgain', { voiceNoteId, lang })).catch((error) =>
    dispatch(showToast({ messageKey: `errors.${describeError(error).reason}` })),
  );

export const summarizeAgain = (voiceNote) =>
  callFunction(
    'summarizeAgain',
    { voiceNoteId: voiceNote.id, correctionsHash: hashCorrections(voiceNote) },
    SUMMARY_CALL_OPTIONS,
  );

/** Repeats the step that failed: the upload or the transcription. */
export const retryVoiceNote =
  ({ id, lang }) =>
  (dispatch, getState) =>
    dispatch(
      selectUploads(getState())[id]?.state === 'failed'
        ? retryUpload(id)
        : transcribeAgain(id, lang),
    );

/** Adds a proposed action item to the Inbox. The task has the proposal's ID. */
export const addProposedTask = (voiceNote, proposal) => (dispatch, getState) => {
  const state = getState();
  const timeZone = selectTimeZone(state);
  const { title, schedule } = parseSpokenAction(voiceNote, proposal.text, { timeZone });
  const edit = buildCreateEdit('tasks', proposal.id, {
    title,
    projectId: INBOX_PROJECT_ID,
    status: 'todo',
    position: getLastPosition(selectColumn(state, INBOX_PROJECT_ID, 'todo')),
    ...buildScheduleFields(schedule, timeZone),
  });
  dispatch(applyUndoableEdits([edit], { messageKey: 'voice.taskAdded' }));
};
