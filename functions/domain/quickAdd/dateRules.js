import { addDays, getStartOfWeek, getWeekdayIndex } from '../dates.js';
import { getMonthIndex } from '../recurrence/months.js';
import {
  findWeekdayFrom,
  getEndOfMonth,
  getExactDate,
  getYear,
  WEEKEND_INDEXES,
} from './calendar.js';
import {
  buildBareWeekday,
  buildDate,
  buildDayFirstDate,
  buildDetachedDate,
  buildEndOfNamedMonth,
  buildNextMonthDate,
  buildNextWeekDate,
  buildNextWeekday,
  buildNumericDate,
  buildOffsetDate,
  buildOffsetDateTime,
  buildOrdinalWordDate,
  buildUnqualified,
  buildWeekdayWithDay,
  fromToday,
  readNumericDate,
  requireWeekday,
} from './dateValues.js';
import { getNextToken, getPreviousToken, isBeforeUnit } from './guards.js';
import { MONTHS, WEEKDAYS } from './vocabulary.js';

const FRIDAY_INDEX = 4;

export const DATE_RULES = {
  weekday: ({ key }) => WEEKDAYS.get(key),
  month: ({ key }) => MONTHS.get(key),
  year: ({ key }) => (/^20\d\d$/.test(key) ? Number(key) : null),
  numericDate: readNumericDate,
  day: [['<number:day>', ({ day }) => (day >= 1 && day <= 31 ? day : null)], '<ordinal>'],
  yearSuffix: ['.? ,|de|del|-? <year>'],
  next: ['proximo|proxima|prox|siguiente|next .?'],
  coming: ['que viene|entra', 'proximo|proxima'],
  nextWeek: ['la? <next> semana|week', 'la? semana <coming>'],
  nextMonth: ['<next> mes|month', 'mes <coming>'],
  weekend: ['fin de semana', 'finde|weekend'],
  endOf: ['a? fin|final|finales de|del', 'at? the? end of', 'ultimo dia de|del', 'last day of'],

  nearDate: [
    ['hoy|today mismo?', fromToday((today) => today)],
    [
      'manana|mnn|tomorrow|tmrw|tmr|tomorow|tommorow mismo?',
      fromToday((today) => addDays(today, 1)),
    ],
    ['pasado manana', fromToday((today) => addDays(today, 2))],
    ['day after tomorrow', fromToday((today) => addDays(today, 2))],
  ],
  calendarDate: [
    ['<numericDate>', buildNumericDate],
    ['dia? <day> de|of|-|/? <month> <yearSuffix:year>?', buildDayFirstDate],
    [
      '<month> .? the? <day> <yearSuffix:year>?',
      (parts, span) => (!parts.year && isBeforeUnit(span) ? null : buildDate(parts, span)),
    ],
    ['dia? <day> del|of el? <nextMonth>', buildNextMonthDate],
    [
      'dia? <day> de|of este|this mes|month',
      fromToday((today, { day }) => getExactDate(getMonthIndex(today), day)),
    ],
  ],
  weekdayDate: [
    ['<weekday>', buildBareWeekday],
    ['este|this? <next> <weekday>', buildNextWeekday],
    ['este|this coming? <weekday>', buildNextWeekday],
    ['<weekday> <coming>', buildNextWeekday],
    ['<weekday> de|of? <nextWeek>', buildNextWeekDate],
    ['<nextWeek> ,? el|on? <weekday>', buildNextWeekDate],
    [
      '<weekday> de|of? esta|this semana|week',
      fromToday((today, { weekday }) => addDays(getStartOfWeek(today), weekday)),
    ],
    ['este|this|proximo|next? <weekday> .? ,? the? <calendarDate:date>', requireWeekday],
    ['este|this|proximo|next? <weekday> .? ,? the|dia? <day>', buildWeekdayWithDay],
    [
      '<nearDate:date> ,? <weekday>',
      ({ date, weekday }) => (getWeekdayIndex(date) === weekday ? date : null),
    ],
  ],
  periodDate: [
    ['<nextWeek>', buildNextWeekDate],
    ['<nextMonth>', buildNextMonthDate],
    [
      'este|this|el|the|next proximo? <weekend>',
      fromToday((today) => findWeekdayFrom(today, WEEKEND_INDEXES)),
    ],
    [
      '<endOf> la|esta|the|this semana|week',
      fromToday((today) => findWeekdayFrom(today, [FRIDAY_INDEX])),
    ],
    ['<endOf> este|the|this? mes|month', fromToday((today) => getEndOfMonth(getMonthIndex(today)))],
    ['<endOf> <nextMonth>', fromToday((today) => getEndOfMonth(getMonthIndex(today) + 1))],
    ['<endOf> este|the|this? ano|year', fromToday((today) => `${getYear(today)}-12-31`)],
    ['<endOf> <month> <yearSuffix:year>?', buildEndOfNamedMonth],
    ['<within> <count> <period>', buildOffsetDate],
    [
      '<within> <count> semana|semanas|week|weeks ,? el|on <weekday>',
      fromToday((today, { count, weekday }) => addDays(getStartOfWeek(today), 7 * count + weekday)),
    ],
    ['<count> <period> from now|today', buildOffsetDate],
  ],
  within: ['en|in|within', 'dentro de'],
  duration: [
    '<count> minuto|minutos|minute|minutes|min|mins',
    ['<count> hora|horas|hour|hours|h|hr|hrs', ({ count }) => count * 60],
    ['<count>? hora|horas|hour|hours y|and a? media|half', ({ count = 1 }) => count * 60 + 30],
    ['media|half an? hora|hour', () => 30],
    ['un|a cuarto|quarter de|of an? hora|hour', () => 15],
  ],

  date: [
    'el|the? <calendarDate>',
    'el? <weekdayDate>',
    'el|the? <periodDate>',
    'the? <nearDate>',
    [
      'el dia <day>',
      (parts, span) =>
        isBeforeUnit(span) || getNextToken(span)?.key === 'de' ? null : buildDate(parts, span),
    ],
    ['el|dia <digits:day>', buildDetachedDate],
    ['the <digits:day> st|nd|rd|th', buildDetachedDate],
    ['the <ordinal:day>', buildOrdinalWordDate],
  ],
  datePreposition: [
    'para|on|by|for|before|antes|due|starting|empezando',
    'due|starting on|by|from',
    'antes de|del',
    'a partir de|del',
  ],
  datePhrase: [
    [
      '<datePreposition>? <date> <dayPartNoun:dayPart>?',
      buildUnqualified(({ date, dayPart }) => ({ date, dayPart })),
    ],
    // The date of a time or a recurrence that was just read: `a las 10 del viernes`.
    [
      'de|del|desde|from <date>',
      ({ date }, span) =>
        ['time', 'recurrence'].includes(getPreviousToken(span)?.matchKind) ? { date } : null,
    ],
    [
      'para|for|by? esta|this <dayPartWord:dayPart>',
      buildUnqualified(fromToday((date, { dayPart }) => ({ date, dayPart }))),
    ],
    [
      'for|by? <tonight:dayPart>',
      buildUnqualified(fromToday((date, { dayPart }) => ({ date, dayPart }))),
    ],
    ['<within> <duration>', buildOffsetDateTime],
  ],
};
