import { toLocalDateTime } from '../../../functions/domain/dates';
import { useDateFormat } from '../../hooks/useDateFormat';

/** Returns `{ label, time, tone }` for the due value of `task`, or null if it has none. */
export function useDueLabel({ dueAt, status }) {
  const { today, timeZone, formatRelativeDate } = useDateFormat();
  if (!dueAt) return null;
  const { date, time } = toLocalDateTime(dueAt, timeZone);
  const label = time ? `${formatRelativeDate(date)} ${time}` : formatRelativeDate(date);
  if (status === 'done' || date > today) return { label, time, tone: 'neutral' };
  return { label, time, tone: date === today ? 'primary' : 'error' };
}
