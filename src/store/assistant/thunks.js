import { getActionItemId } from '../../../functions/domain/assistant/collections';
import { fromSchedule } from '../../../functions/domain/calendar/schedule';
import { buildScheduleFields } from '../../../functions/domain/tasks/dueDates';
import { getLastPosition } from '../../../functions/domain/tasks/positions';
import { callFunction } from '../callFunction';
import { applyEdits, buildCreateEdit } from '../documents/edits';
import { selectDocument } from '../documents/selectors';
import { createMeeting } from '../meetings/meetingThunks';
import { selectTimeZone } from '../session/selectors';
import { selectColumn } from '../tasks/selectors';

export const askAssistant = (message) => (dispatch, getState) =>
  dispatch(callFunction('askAssistant', { ...message, timeZone: selectTimeZone(getState()) }));

export const dismissAction = (messageId) =>
  callFunction('resolveAssistantAction', { messageId, status: 'dismissed' });

const createProposedTask =
  (taskId, { date, time, recurrenceRule, priority, ...fields }) =>
  (dispatch, getState) => {
    const state = getState();
    const task = {
      ...fields,
      ...buildScheduleFields({ date, time, recurrenceRule }, selectTimeZone(state)),
      priority: priority ?? undefined,
      status: 'todo',
      position: getLastPosition(selectColumn(state, fields.projectId, 'todo')),
    };
    dispatch(applyEdits([buildCreateEdit('tasks', taskId, task)]));
  };

const createProposedMeeting = (id, { title, schedule, people }) =>
  createMeeting({ id, title, people, ...fromSchedule(schedule) });

const ITEM_CREATORS = { tasks: createProposedTask, meetings: createProposedMeeting };

/**
 * Creates the item of a confirm card from its edited `values`. The item is created first and through
 * the outbox, so a failure to record the confirmation loses nothing: the card then finds the item.
 */
export const confirmAction =
  ({ id: messageId, intent: { collection } }, values) =>
  (dispatch, getState, { haptics }) => {
    const itemId = getActionItemId(messageId);
    if (selectDocument(getState(), collection, itemId)) return;
    dispatch(ITEM_CREATORS[collection](itemId, values));
    haptics.playSuccess();
    dispatch(callFunction('resolveAssistantAction', { messageId, status: 'confirmed' })).catch(
      () => {},
    );
  };
