import { deriveId } from '../../../functions/domain/deriveId';
import {
  buildScheduleFields,
  getNextDueAt,
  moveDueToDate,
} from '../../../functions/domain/tasks/dueDates';
import {
  getFirstPosition,
  getLastPosition,
  planInsertion,
} from '../../../functions/domain/tasks/positions';
import {
  applyEdits,
  applyUndoableEdits,
  buildCreateEdit,
  buildUpdateEdit,
  createDocument,
  updateDocument,
} from '../documents/edits';
import { selectDocument } from '../documents/selectors';
import { selectTimeZone, selectToday } from '../session/selectors';
import { selectChecklist, selectColumn } from './selectors';

const selectTask = (state, taskId) => selectDocument(state, 'tasks', taskId);

/** Adds a task at the end of its column, and returns its ID. `schedule` is `{ date, time, recurrenceRule }`. */
export const addTask =
  ({ projectId, status = 'todo', schedule = {}, ...fields }) =>
  (dispatch, getState) => {
    const state = getState();
    const position = getLastPosition(selectColumn(state, projectId, status));
    const scheduleFields = buildScheduleFields(schedule, selectTimeZone(state));
    return dispatch(
      createDocument('tasks', { ...fields, ...scheduleFields, projectId, status, position }),
    );
  };

/** The IDs derive from the completed task, so completing it twice, or on two devices, makes one occurrence. */
function buildNextOccurrenceEdits(state, task) {
  const dueAt = getNextDueAt(task, { today: selectToday(state), timeZone: selectTimeZone(state) });
  const taskId = deriveId('nextOccurrence', task.id);
  if (!dueAt || selectTask(state, taskId)) return [];
  const position = getLastPosition(selectColumn(state, task.projectId, 'todo'));
  return [
    buildCreateEdit('tasks', taskId, { ...task, status: 'todo', position, dueAt }),
    ...selectChecklist(state, task.id).map((item) =>
      buildCreateEdit('checklistItems', deriveId(taskId, item.id), {
        ...item,
        taskId,
        done: false,
      }),
    ),
  ];
}

/** Returns the edits that put a document at `index` among the sorted `siblings`, with any other `changes`. */
export function buildInsertionEdits(collection, documentId, { siblings, index, changes }) {
  const { position, renumberedSiblings } = planInsertion(siblings, index);
  return [
    buildUpdateEdit(collection, documentId, { ...changes, position }),
    ...renumberedSiblings.map((sibling) =>
      buildUpdateEdit(collection, sibling.id, { position: sibling.position }),
    ),
  ];
}

function buildMoveEdits(state, { taskId, status, afterTaskId }) {
  const task = selectTask(state, taskId);
  if (!task) return [];
  const column = selectColumn(state, task.projectId, status);
  const siblings = column.filter((sibling) => sibling.id !== taskId);
  const index = siblings.findIndex((sibling) => sibling.id === afterTaskId) + 1;
  if (column[index]?.id === taskId) return [];
  const isCompletion = status === 'done' && task.status !== 'done';
  return [
    ...buildInsertionEdits('tasks', taskId, { siblings, index, changes: { status } }),
    ...(isCompletion ? buildNextOccurrenceEdits(state, task) : []),
  ];
}

/** Moves a task to the column `status`, directly after `afterTaskId`, or first when that is null. */
export const moveTask = (move) => (dispatch, getState) =>
  dispatch(applyEdits(buildMoveEdits(getState(), move)));

/** Moves a task to the top of another column, with the Undo toast `{ messageKey, values }`. */
export const setTaskStatus =
  (taskId, status, toast) =>
  (dispatch, getState, { haptics }) => {
    if (selectTask(getState(), taskId)?.status === status) return;
    dispatch(
      applyUndoableEdits(buildMoveEdits(getState(), { taskId, status, afterTaskId: null }), toast),
    );
    if (status === 'done') haptics.playSuccess();
  };

export function toggleTaskCompletion(task) {
  return task.status === 'done'
    ? setTaskStatus(task.id, 'todo', { messageKey: 'tasks.reopened' })
    : setTaskStatus(task.id, 'done', { messageKey: 'tasks.completed' });
}

export const moveTaskToProject = (task, projectId) => (dispatch, getState) => {
  if (projectId === task.projectId) return;
  const position = getFirstPosition(selectColumn(getState(), projectId, task.status));
  dispatch(
    applyUndoableEdits([buildUpdateEdit('tasks', task.id, { projectId, position })], {
      messageKey: 'tasks.moved',
    }),
  );
};

export const setTaskSchedule = (taskId, schedule) => (dispatch, getState) => {
  dispatch(
    updateDocument('tasks', taskId, buildScheduleFields(schedule, selectTimeZone(getState()))),
  );
};

/** Moves these occurrences to `date`. Each keeps its time, and a series keeps its rhythm. */
export const rescheduleTasks = (tasks, date) => (dispatch, getState) => {
  const timeZone = selectTimeZone(getState());
  const edits = tasks.map((task) =>
    buildUpdateEdit('tasks', task.id, { dueAt: moveDueToDate(task.dueAt, date, timeZone) }),
  );
  dispatch(
    applyUndoableEdits(edits, { messageKey: 'due.rescheduled', values: { count: tasks.length } }),
  );
};
