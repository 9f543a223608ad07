import { addDays, getStartOfWeek, getWeekdayIndex, toLocalDateTime } from '../dates.js';
import { parseQuickAdd } from '../parseQuickAdd.js';
import { MONTHS, NUMBERS, WEEKDAYS } from '../quickAdd/vocabulary.js';
import { addMonths, getClampedDate, getMonthIndex } from '../recurrence/months.js';
import { foldText } from '../search/foldText.js';
import { collapseWhitespace } from '../text/collapseWhitespace.js';

const SATURDAY_INDEX = 5;
const MAX_DAY_COUNT = 366;

/** A date with no year that is further ahead than this means last year's. */
const MAX_LEAD_MONTH_COUNT = 9;

const PAST_PATTERN =
  /\b(did|was|were|had|last|happened|tuve|tuvimos|tenia|hubo|hice|finished|completed|hecho|termine|terminado|agreed|decided|acordo|decidio|pasad[oa]|vencio|vencia|acordamos|decidimos|summari[sz]e|resume|resumeme)\b/;
const DEADLINE_PATTERN = /\b(by|before|until|hasta|antes)\b/;

// Abbreviations such as `sat` and `mar` are also words.
const WEEKDAY = [...WEEKDAYS.keys()]
  .filter((word) => word.length > 5 || word === 'lunes')
  .join('|');
const MONTH = [...MONTHS.keys()].filter((word) => word.length > 3 || word === 'may').join('|');
const COUNT = `(\\d{1,3}|${[...NUMBERS.keys()].join('|')})`;
const NEXT_WEEK = '(?:(?:next|proxima) (?:week|semana)|semana (?:que viene|proxima))';
const LAST_WEEK = '(?:(?:last|past|ultima) (?:week|semana)|semana pasada)';

const getDays = (startDate, dayCount = 1) => ({ startDate, endDate: addDays(startDate, dayCount) });
const getWeek = (today, offset) => getDays(addDays(getStartOfWeek(today), 7 * offset), 7);
const getWeekend = (today, offset) =>
  getDays(addDays(getWeek(today, offset).startDate, SATURDAY_INDEX), 2);
const getMonth = (monthIndex) => ({
  startDate: getClampedDate(monthIndex, 1),
  endDate: getClampedDate(monthIndex + 1, 1),
});
const getWeekday = (today, offset, word) =>
  getDays(addDays(getWeek(today, offset).startDate, WEEKDAYS.get(word)));

function countDays(count, unit) {
  const dayCount = (NUMBERS.get(count) ?? Number(count)) * (unit.startsWith('d') ? 1 : 7);
  return Math.min(Math.max(dayCount, 1), MAX_DAY_COUNT);
}

/** A bare weekday can be today. With `next` or `last` it cannot. */
function getNearestWeekday({ today, isPast }, prefix, word, suffix) {
  const direction = isPast ? -1 : 1;
  const dayCount = (direction * (WEEKDAYS.get(word) - getWeekdayIndex(today)) + 7) % 7;
  return getDays(addDays(today, direction * (dayCount || (prefix || suffix ? 7 : 0))));
}

function getNamedMonth({ today, isPast }, word) {
  const offset = (MONTHS.get(word) - 1 - (getMonthIndex(today) % 12) + 12) % 12;
  return getMonth(getMonthIndex(today) + (isPast && offset > 0 ? offset - 12 : offset));
}

/** The first rule that matches wins. Each gets `{ today, isPast }` and the captured groups. */
const PERIOD_RULES = [
  [`(${WEEKDAY}) (?:de la |of )?${NEXT_WEEK}`, ({ today }, word) => getWeekday(today, 1, word)],
  [`(${WEEKDAY}) (?:de la |of )?${LAST_WEEK}`, ({ today }, word) => getWeekday(today, -1, word)],
  [`(?:(next|last|proximo|pasado) )?(${WEEKDAY})( que viene| pasado)?`, getNearestWeekday],
  ['last weekend|fin de semana pasado', ({ today }) => getWeekend(today, -1)],
  ['(?:next |proximo )?(?:weekend|fin de semana|finde)', ({ today }) => getWeekend(today, 0)],
  [
    `(?:next|proxim[oa]s) ${COUNT} (days|dias|weeks|semanas)`,
    ({ today }, count, unit) => getDays(today, countDays(count, unit)),
  ],
  [
    `(?:last|past|ultim[oa]s) ${COUNT} (days|dias|weeks|semanas)`,
    ({ today }, count, unit) =>
      getDays(addDays(today, 1 - countDays(count, unit)), countDays(count, unit)),
  ],
  [NEXT_WEEK, ({ today }) => getWeek(today, 1)],
  [LAST_WEEK, ({ today }) => getWeek(today, -1)],
  ['week|semana', ({ today }) => getWeek(today, 0)],
  [
    '(?:next|proximo) (?:month|mes)|mes que viene',
    ({ today }) => getMonth(getMonthIndex(today) + 1),
  ],
  ['last month|mes pasado', ({ today }) => getMonth(getMonthIndex(today) - 1)],
  ['month|mes', ({ today }) => getMonth(getMonthIndex(today))],
  [`(?:in|en|de|for|para) (${MONTH})`, getNamedMonth],
  ['day after tomorrow|pasado manana', ({ today }) => getDays(addDays(today, 2))],
  ['day before yesterday|anteayer|antes de ayer', ({ today }) => getDays(addDays(today, -2))],
  ['yesterday|ayer', ({ today }) => getDays(addDays(today, -1))],
  ['today|hoy', ({ today }) => getDays(today)],
  ['tomorrow|(?<!(?:la|esta) )manana', ({ today }) => getDays(addDays(today, 1))],
  [
    'tonight|(?:this|esta) (?:morning|afternoon|evening|manana|tarde|noche)',
    ({ today }) => getDays(today),
  ],
  ['(?:my|the|mi|el|del) (?:day|dia|jornada)', ({ today }) => getDays(today)],
].map(([source, getPeriod]) => ({ pattern: new RegExp(`\\b(?:${source})\\b`), getPeriod }));

function readCalendarDate(text, { today, isPast }, options) {
  // Quick add leaves a date after `del` or `of` in the title, as a description.
  const parsed = parseQuickAdd(
    text.replace(/\bdel\b/g, 'el').replace(/\bof (?=\d)/, 'on '),
    options,
  );
  if (!/\d/.test(text) || !parsed.matches.some(({ kind }) => kind === 'date')) return null;
  const latestDate = isPast ? today : addMonths(today, MAX_LEAD_MONTH_COUNT);
  const hasMonth = new RegExp(`\\b(${[...MONTHS.keys()].join('|')})\\b|\\d/\\d`).test(text);
  const isLastOccurrence = parsed.date > latestDate && !/\d{4}/.test(text);
  const date = isLastOccurrence ? addMonths(parsed.date, hasMonth ? -12 : -1) : parsed.date;
  return { period: getDays(date), remainder: parsed.title };
}

function readNamedPeriod(text, context) {
  const rule = PERIOD_RULES.find(({ pattern }) => pattern.test(text));
  if (!rule) return null;
  const period = rule.getPeriod(context, ...text.match(rule.pattern).slice(1));
  return { period, remainder: text.replace(rule.pattern, ' ') };
}

/**
 * Finds the days that a question is about. Returns `{ period, remainder }`, where `period` is
 * `{ startDate, endDate }` with an exclusive end, or null, and `remainder` is the other text, folded.
 */
export function readPeriod(question, options) {
  const text = collapseWhitespace(foldText(question).replace(/[?!']/g, ' '));
  const today = toLocalDateTime(options.now, options.timeZone).date;
  const context = { today, isPast: PAST_PATTERN.test(text.replace('pasado manana', '')) };
  const isDayCount = /\b(next|last|past|proxim[oa]s|ultim[oa]s) \d/.test(text);
  const result =
    (!isDayCount && readCalendarDate(text, context, options)) || readNamedPeriod(text, context);
  if (!result) return { period: null, remainder: text };
  const isDeadline = DEADLINE_PATTERN.test(result.remainder) && result.period.startDate > today;
  return isDeadline ? { ...result, period: { ...result.period, startDate: today } } : result;
}
