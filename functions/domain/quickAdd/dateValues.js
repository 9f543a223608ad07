/** The `buildValue` functions of the date rules. */
import { addDays, getStartOfWeek, getWeekdayIndex, toLocalDateTime } from '../dates.js';
import { MINUTE_MS } from '../durations.js';
import { getMonthIndex } from '../recurrence/months.js';
import {
  addPeriods,
  findWeekdayFrom,
  getEndOfMonth,
  getExactDate,
  resolveDate,
} from './calendar.js';
import { UNREAD } from './grammar.js';
import {
  getNextToken,
  getPreviousToken,
  isAfterReference,
  isAtClauseEnd,
  isBeforeUnit,
  isDetached,
  isQualified,
  isWeekdayInContext,
} from './guards.js';

/** Adapts `getDate(today, captures)` to the signature of an alternative's `buildValue`. */
export const fromToday = (getDate) => (captures, span) => getDate(span.context.today, captures);

export const buildDate = fromToday((today, parts) => resolveDate(parts, today));
export const buildDetachedDate = (parts, span) =>
  isDetached(span) ? buildDate(parts, span) : null;
export const buildNextWeekday = fromToday((today, { weekday }) =>
  findWeekdayFrom(addDays(today, 1), [weekday]),
);
export const buildNextWeekDate = fromToday((today, { weekday = 0 }) =>
  addDays(getStartOfWeek(today), 7 + weekday),
);
export const buildNextMonthDate = fromToday((today, { day = 1 }) =>
  getExactDate(getMonthIndex(today) + 1, day),
);
export const buildOffsetDate = fromToday((today, { period, count }) =>
  addPeriods(today, period, count),
);

export const buildEndOfNamedMonth = fromToday((today, { month, year }) =>
  getEndOfMonth(getMonthIndex(resolveDate({ day: 1, month, year }, `${today.slice(0, 7)}-01`))),
);

/** `on the first` is a date. `the first` is not, and `on the second` usually refers to an item. */
export function buildOrdinalWordDate(parts, span) {
  const isDate = getPreviousToken(span)?.key === 'on' && ![2, 3].includes(parts.day);
  return isDate && isAtClauseEnd(span) ? buildDate(parts, span) : null;
}

export function readNumericDate({ key }) {
  const isoMatch = /^(20\d\d)[-/](\d\d)[-/](\d\d)$/.exec(key);
  if (isoMatch) {
    const [year, month, day] = isoMatch.slice(1).map(Number);
    return { year, month, day };
  }
  const match =
    /^(\d\d?)\/(\d\d?)(?:\/(?:20)?(\d\d))?$/.exec(key) ??
    /^(\d\d?)[-.](\d\d?)[-.]20(\d\d)$/.exec(key);
  if (!match) return null;
  return {
    day: Number(match[1]),
    month: Number(match[2]),
    year: match[3] && 2000 + Number(match[3]),
  };
}

export function buildNumericDate({ numericDate }, span) {
  const { day, month, year } = numericDate;
  if (year) return buildDate(numericDate, span);
  if (isAfterReference(span) || isBeforeUnit(span)) return null;
  const hasPrefix = span.startIndex > span.context.phraseStartIndex;
  if (span.tokens[span.startIndex].key === '24/7' && !hasPrefix) return null;
  const mayBeFraction = day < month && month < 10;
  if (mayBeFraction && ['de', 'del', 'of'].includes(getNextToken(span)?.key)) return null;
  return (mayBeFraction ? buildDetachedDate : buildDate)(numericDate, span);
}

export function buildDayFirstDate(parts, span) {
  const mayBeVerb = span.tokens[span.endIndex - 1].text === 'may';
  return mayBeVerb && !isAtClauseEnd(span) ? null : buildDate(parts, span);
}

export const buildBareWeekday = (captures, span) =>
  isWeekdayInContext(span) ? buildNextWeekday(captures, span) : null;

/** `viernes 15` is the 15th of this month or the next, whichever is a Friday. */
export function buildWeekdayWithDay({ weekday, day }, span) {
  const isRangeStart =
    /^\d/.test(span.tokens[span.endIndex + 1]?.key ?? '') &&
    ['a', 'to', '-'].includes(getNextToken(span).key);
  if (isRangeStart || isBeforeUnit(span)) return null;
  const firstDate = resolveDate({ day }, span.context.today);
  if (firstDate === UNREAD) return UNREAD;
  const dates = [firstDate, resolveDate({ day }, addDays(firstDate, 1))];
  const matchingDate = dates.find((date) => getWeekdayIndex(date) === weekday);
  return matchingDate ?? (isAtClauseEnd(span) ? UNREAD : null);
}

export const requireWeekday = ({ weekday, date }) =>
  getWeekdayIndex(date) === weekday ? date : UNREAD;

export function buildOffsetDateTime({ duration }, { context }) {
  const { date, time } = toLocalDateTime(context.nowMs + duration * MINUTE_MS, context.timeZone);
  const [hour, minute] = time.split(':').map(Number);
  return { date, clocks: [{ hour, minute, is24Hour: true }] };
}

export const buildUnqualified = (buildValue) => (captures, span) =>
  isQualified(span) ? UNREAD : buildValue(captures, span);
