import { toLocalDateTime } from '../../../../functions/domain/dates';

/** Returns the assignee, due date and state of an action item, as signed minutes show them. */
export function describeActionItem({ assigneeId, dueAt, isDone }, { t, participants, dateFormat }) {
  return [
    participants.find(({ id }) => id === assigneeId)?.label ?? t('meetings.actionItems.unassigned'),
    dueAt && formatAbsoluteTime(dueAt, dateFormat),
    isDone && t('meetings.actionItems.done'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A record never says "Tomorrow". */
export function formatAbsoluteTime(dateOrInstant, { timeZone, formatDate }) {
  const { date, time } = toLocalDateTime(dateOrInstant, timeZone);
  return [formatDate(date, 'withYear'), time].filter(Boolean).join(', ');
}
