import { getDefaultStart, toSchedule } from '../../../functions/domain/calendar/schedule';
import {
  addDays,
  fromLocalDateTime,
  isDateOnly,
  toInstant,
  toLocalDateTime,
} from '../../../functions/domain/dates';
import { MINUTE_MS } from '../../../functions/domain/durations';
import { listCalendarDays } from '../calendar/calendarSelectors';
import { selectNow } from '../device/deviceSlice';
import { selectList } from '../documents/selectors';
import { selectTimeZone } from '../session/selectors';

export const selectMessages = (state) => selectList(state, 'chatMessages', 'newestFirst');

/** Returns the schedule of a proposed meeting. Without a time it starts when a new event would. */
export function selectProposedSchedule(state, { date, time, durationMinutes }) {
  const timeZone = selectTimeZone(state);
  const start = time ? { date, time } : getDefaultStart({ date, now: selectNow(state), timeZone });
  const startAt = fromLocalDateTime(start, timeZone);
  const endAt = toInstant(Date.parse(startAt) + durationMinutes * MINUTE_MS);
  return toSchedule({ startAt, endAt, timeZone });
}

/** Returns the titles of the meetings and timed events in `calendarData` that overlap the interval. */
export function listClashTitles(calendarData, { startAt, endAt }) {
  if (isDateOnly(startAt)) return [];
  const [startDate, lastDate] = [startAt, endAt].map(
    (value) => toLocalDateTime(value, calendarData.timeZone).date,
  );
  const titles = listCalendarDays(calendarData, { startDate, endDate: addDays(lastDate, 1) })
    .flatMap(({ items }) => items)
    .filter((item) => item.collection !== 'tasks' && !isDateOnly(item.startAt))
    .filter((item) => item.startAt < endAt && item.endAt > startAt)
    .map(({ title }) => title);
  return [...new Set(titles)];
}
