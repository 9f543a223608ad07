import { moveScheduleStart, toSchedule } from '../calendar/schedule.js';
import { addDays, countDaysBetween } from '../dates.js';
import { listActionItems } from './entries.js';
import { getParticipantId, listParticipants } from './participants.js';

/** The same weekday and time, in the first week after both the meeting and `today`. */
function getNextSchedule(meeting, today) {
  const schedule = toSchedule(meeting);
  const elapsedWeekCount = Math.max(0, Math.floor(countDaysBetween(schedule.startDate, today) / 7));
  return moveScheduleStart(schedule, {
    startDate: addDays(schedule.startDate, 7 * (elapsedWeekCount + 1)),
  });
}

/**
 * Returns `{ title, location, agendaMd, schedule, people, actionItems }` for the next meeting that
 * `memberId` organizes. An item is open unless it is ticked or `isTaskDone(item)`.
 */
export function buildFollowUp(meeting, { memberId, today, isTaskDone }) {
  const participants = listParticipants(meeting).filter(
    (participant) => participant.email || participant.memberId === memberId,
  );
  const openItems = listActionItems(meeting).filter((item) => !item.isDone && !isTaskDone(item));
  const actionItems = openItems.map(({ id, ...item }) => {
    const assignee = participants.find((participant) => participant.id === item.assigneeId);
    return [id, { ...item, assigneeId: assignee ? getParticipantId(assignee) : null }];
  });
  return {
    title: meeting.title,
    location: meeting.location,
    agendaMd: meeting.agendaMd,
    schedule: getNextSchedule(meeting, today),
    people: participants
      .filter((participant) => participant.memberId !== memberId)
      .map((person) => ({ email: person.email, name: person.name, memberId: person.memberId })),
    actionItems: Object.fromEntries(actionItems),
  };
}
