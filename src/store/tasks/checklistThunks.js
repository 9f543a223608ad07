import { getLastPosition } from '../../../functions/domain/tasks/positions';
import { applyEdits, createDocument } from '../documents/edits';
import { selectChecklist } from './selectors';
import { buildInsertionEdits } from './taskThunks';

export const addChecklistItem = (taskId, text) => (dispatch, getState) => {
  const position = getLastPosition(selectChecklist(getState(), taskId));
  dispatch(createDocument('checklistItems', { taskId, text, position }));
};

export const moveChecklistItem = (item, index) => (dispatch, getState) => {
  const siblings = selectChecklist(getState(), item.taskId).filter(
    (sibling) => sibling.id !== item.id,
  );
  dispatch(applyEdits(buildInsertionEdits('checklistItems', item.id, { siblings, index })));
};
