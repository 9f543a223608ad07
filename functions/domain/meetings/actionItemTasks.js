import { deriveId } from '../deriveId.js';
import { listAttendees } from './participants.js';

/** Returns the member whose Inbox can take `actionItem`: the organizer, an invited member, or null. */
export function getAssigneeMemberId(meeting, { assigneeId }) {
  if (assigneeId === meeting.organizerId) return assigneeId;
  return listAttendees(meeting).find(({ id }) => id === assigneeId)?.memberId ?? null;
}

/** An item keeps its ID when it is copied to the next meeting, so it keeps its one task too. */
export const getActionItemTaskId = (meeting, actionItem) =>
  deriveId('actionItemTask', meeting.organizerId, actionItem.id, actionItem.assigneeId);

/** Whether the present assignee has been given the task. */
export const isConverted = (meeting, actionItem) =>
  meeting.taskIdByActionItemId?.[actionItem.id] === getActionItemTaskId(meeting, actionItem);
