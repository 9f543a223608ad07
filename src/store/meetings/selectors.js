import { createSelector } from '@reduxjs/toolkit';
import { isDateOnly, toInstant } from '../../../functions/domain/dates';
import { getActionItemTaskId } from '../../../functions/domain/meetings/actionItemTasks';
import { buildFollowUp } from '../../../functions/domain/meetings/buildFollowUp';
import { getSourceEventKey } from '../../../functions/domain/meetings/sourceEvents';
import { isImported } from '../../../functions/domain/meetings/status';
import { selectNow } from '../device/deviceSlice';
import { selectDocument, selectList } from '../documents/selectors';
import { selectToday } from '../session/selectors';
import { selectUid } from '../session/sessionSlice';

/** Returns `{ upcoming, past }`, each with the meeting nearest to now first. */
export const selectMeetingLists = createSelector(
  [(state) => selectList(state, 'meetings', 'byStart'), selectNow, selectToday],
  (meetings, now, today) => {
    const instant = toInstant(now);
    const isPast = ({ endAt }) => endAt <= (isDateOnly(endAt) ? today : instant);
    return {
      upcoming: meetings.filter((meeting) => !isPast(meeting)),
      past: meetings.filter(isPast).reverse(),
    };
  },
);

export const selectMeetingsToSign = (state) =>
  selectList(state, 'meetings', 'byAwaitedSigner', selectUid(state) ?? '');

/** Returns the meeting that is the same as `occurrence` of the calendar `event`, or null. */
export function selectEventMeeting(state, event, occurrence) {
  const sourceEventKey = getSourceEventKey(event, occurrence);
  const linkedMeeting = selectList(state, 'meetings', 'bySourceEvent', sourceEventKey).find(
    ({ organizerId }) => organizerId === selectUid(state),
  );
  if (linkedMeeting || !event.externalUid) return linkedMeeting ?? null;
  // Every occurrence of an external series has the same UID. Pauta's own meetings do not repeat.
  const sameMeeting = selectList(state, 'meetings', 'byIcsUid', event.externalUid).find(
    (meeting) => !isImported(meeting) || meeting.startAt === occurrence.startAt,
  );
  return sameMeeting ?? null;
}

/** See `buildFollowUp`. The member's own completed tasks count as done; nobody else's are known. */
export function selectFollowUp(state, meeting) {
  const isTaskDone = (actionItem) =>
    selectDocument(state, 'tasks', getActionItemTaskId(meeting, actionItem))?.status === 'done';
  return buildFollowUp(meeting, {
    memberId: selectUid(state),
    today: selectToday(state),
    isTaskDone,
  });
}
