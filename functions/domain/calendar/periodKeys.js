/** Keys of an index that finds the events near a range of dates, in any time zone, without a scan. */
import { addDays, toInstant } from '../dates.js';
import { DAY_MS } from '../durations.js';
import { getMonthIndex } from '../recurrence/months.js';
import { parseRecurrenceRule } from '../recurrence/rule.js';

const MAX_SPAN_MS = 5 * 366 * DAY_MS;
const UNBOUNDED_KEY = 'unbounded';

function listMonthKeys(firstDate, lastDate) {
  const firstIndex = getMonthIndex(firstDate);
  const monthCount = getMonthIndex(lastDate) - firstIndex + 1;
  return Array.from({ length: monthCount }, (_, offset) => String(firstIndex + offset));
}

/** Returns an upper bound of the time from the first start to the last end. */
function getSpanMs({ startAt, endAt, recurrenceRule }) {
  const durationMs = Date.parse(endAt) - Date.parse(startAt);
  const rule = recurrenceRule && parseRecurrenceRule(recurrenceRule);
  if (!rule) return durationMs;
  if (!rule.untilDate) return Infinity;
  // `untilDate` ends within two days of its UTC midnight, in every time zone.
  return durationMs + Math.max(0, Date.parse(rule.untilDate) + 2 * DAY_MS - Date.parse(startAt));
}

/** Returns the keys under which to index `{ startAt, endAt, recurrenceRule }`. */
export function listEventPeriodKeys(event) {
  const spanMs = getSpanMs(event);
  if (spanMs > MAX_SPAN_MS) return [UNBOUNDED_KEY];
  const startMs = Date.parse(event.startAt);
  // One day on each side covers every UTC offset.
  return listMonthKeys(toInstant(startMs - DAY_MS), toInstant(startMs + spanMs + DAY_MS));
}

/** Returns the keys that hold every event with an occurrence from `startDate` to before `endDate`. */
export function listWindowPeriodKeys({ startDate, endDate }) {
  return [...listMonthKeys(startDate, addDays(endDate, -1)), UNBOUNDED_KEY];
}
