import { applyUndoableEdits, buildUpdateEdit } from '../documents/edits';

export function setProjectArchived(projectId, archived) {
  const toast = archived
    ? { messageKey: 'projects.archivedToast' }
    : { messageKey: 'projects.restoredToast' };
  return applyUndoableEdits([buildUpdateEdit('projects', projectId, { archived })], toast);
}
