import {
  getActionItemTaskId,
  getAssigneeMemberId,
  isConverted,
} from '../../domain/meetings/actionItemTasks.js';
import { listActionItems } from '../../domain/meetings/entries.js';
import { INBOX_PROJECT_ID } from '../../domain/tasks/collections.js';
import { createCallableError } from '../callables/createCallableError.js';
import { buildDocument, getDocumentReference } from '../sync/syncedWrites.js';
import { assertPermitted, runAsParticipant, updateMeeting } from './meetingTransactions.js';

const buildTask = (context, meeting, actionItem) =>
  buildDocument(context, 'tasks', {
    projectId: INBOX_PROJECT_ID,
    title: actionItem.text,
    status: 'todo',
    // Sorts after the assignee's own tasks without reading them.
    position: context.clock.now(),
    dueAt: actionItem.dueAt,
    sourceMeetingId: meeting.id,
    sourceActionItemId: actionItem.id,
  });

/** The organizer or the assignee may call it. The reply is the same whatever became of the task. */
export const convertActionItem = (context, request) =>
  runAsParticipant(context, request, async (transaction, meeting) => {
    const actionItem = listActionItems(meeting).find(({ id }) => id === request.data.actionItemId);
    if (!actionItem) throw createCallableError('meeting_changed');
    const uid = getAssigneeMemberId(meeting, actionItem);
    assertPermitted([meeting.organizerId, uid].includes(request.member.id));
    if (isConverted(meeting, actionItem)) return;
    if (!uid) throw createCallableError('assignee_unavailable');

    const documentId = getActionItemTaskId(meeting, actionItem);
    const taskReference = getDocumentReference(context, { uid, collection: 'tasks', documentId });
    const [profile, task] = await transaction.getAll(context.db.doc(`users/${uid}`), taskReference);
    if (profile.get('status') !== 'active' || profile.get('orgId') !== meeting.orgId)
      throw createCallableError('assignee_unavailable');
    if (!task.exists) transaction.create(taskReference, buildTask(context, meeting, actionItem));
    updateMeeting(context, transaction, meeting, {
      taskIdByActionItemId: { ...meeting.taskIdByActionItemId, [actionItem.id]: documentId },
    });
  });
