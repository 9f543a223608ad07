import { MAX_RECURRENCE_INTERVAL, WORKDAY_INDEXES } from '../recurrence/rule.js';
import { resolveDate, WEEKEND_INDEXES } from './calendar.js';
import { UNREAD } from './grammar.js';
import { isAtClauseEnd, isQualified } from './guards.js';
import { PLURAL_WEEKDAYS } from './vocabulary.js';

function buildPeriodic({ period, interval = 1 }) {
  const multipliedInterval = interval * period.multiplier;
  if (multipliedInterval < 1 || multipliedInterval > MAX_RECURRENCE_INTERVAL) return UNREAD;
  return { frequency: period.frequency, interval: multipliedInterval };
}

const buildWeekly = ({ weekdayIndexes, interval = 1 }) =>
  interval >= 1 ? { frequency: 'weekly', interval, weekdayIndexes } : UNREAD;

const buildWorkdays = () => buildWeekly({ weekdayIndexes: WORKDAY_INDEXES });

function addWeekdays({ periodic, weekdayIndexes }) {
  if (periodic.frequency === 'weekly') return { ...periodic, weekdayIndexes };
  return periodic.frequency === 'daily' && periodic.interval === 1
    ? buildWeekly({ weekdayIndexes })
    : null;
}

const listWeekdayRange = ({ first, last }) =>
  Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7);

function buildMonthly({ day }, { context }) {
  const date = resolveDate({ day }, context.today);
  return date === UNREAD ? UNREAD : { recurrence: { frequency: 'monthly' }, date };
}

/** `daily` is a recurrence in `stretch daily`, and not in `daily report`. */
const isAdverbial = (span) => isAtClauseEnd(span) && !isQualified(span);

function buildEnglishPlural(captures, span) {
  const { tokens, startIndex, endIndex } = span;
  if (!/(day|weekend)s$/.test(tokens[endIndex - 1].key)) return null;
  return tokens[startIndex].key === 'on' || isAdverbial(span) ? buildWeekly(captures) : UNREAD;
}

const buildAdverb = ({ adverb }, span) =>
  span.tokens[span.startIndex].key.endsWith('mente') || isAdverbial(span) ? adverb : null;

const createAdverb = (pattern, frequency, interval = 1) => [
  pattern,
  () => ({ frequency, interval }),
];

const prependWeekday = ({ anyWeekday, tail = [] }) => [anyWeekday, ...tail];

/** A list of up to seven weekdays, unrolled into one rule for each index because none may recurse. */
const WEEKDAY_TAIL_RULES = Object.fromEntries(
  [1, 2, 3, 4, 5, 6].map((index) => {
    const tail = index < 6 ? ` <weekdayTail${index + 1}:tail>?` : '';
    return [`weekdayTail${index}`, [[`,|/? y|and|&? el|los? <anyWeekday>${tail}`, prependWeekday]]];
  }),
);

const buildDetachedMonthly = (captures, span) =>
  isAtClauseEnd(span) ? buildMonthly(captures, span) : null;

export const RECURRENCE_RULES = {
  every: ['cada|every|each', 'todos|todas los|las'],
  interval: ['<number>', ['other|second', () => 2]],
  pluralWeekday: ({ key }) => PLURAL_WEEKDAYS.get(key),
  anyWeekday: ['<weekday>', '<pluralWeekday>'],
  ...WEEKDAY_TAIL_RULES,
  weekdayList: [
    ['<anyWeekday> <weekdayTail1:tail>?', prependWeekday],
    ['<weekday:first> -|a|to|through <weekday:last>', listWeekdayRange],
  ],
  workdays: [
    'dia|dias laborable|laborables|laboral|laborales|habil|habiles',
    'dia|dias de? entre semana',
    'weekday|weekdays|workday|workdays',
    'work|working|business day|days',
  ],
  weekdaySet: [
    '<weekdayList>',
    ['<workdays>', () => WORKDAY_INDEXES],
    ['fin|fines de semana', () => WEEKEND_INDEXES],
    ['finde|findes|weekend|weekends', () => WEEKEND_INDEXES],
  ],
  adverb: [
    createAdverb('daily|everyday|diariamente', 'daily'),
    createAdverb('weekly|semanalmente', 'weekly'),
    createAdverb('fortnightly|quincenalmente', 'weekly', 2),
    createAdverb('monthly|mensualmente', 'monthly'),
    createAdverb('quarterly|trimestralmente', 'monthly', 3),
    createAdverb('yearly|annually|anualmente', 'yearly'),
  ],
  periodic: [
    ['<every> <interval>? <period>', buildPeriodic],
    ['once a|per <period>', buildPeriodic],
    ['una vez a|al|por la? <period>', buildPeriodic],
    createAdverb('a diario', 'daily'),
    ['<adverb>', buildAdverb],
  ],
  recurrence: [
    '<periodic>',
    ['<periodic> ,? el|los|on|de? <weekdaySet:weekdayIndexes>', addWeekdays],
    ['<every> <interval>? <weekdaySet:weekdayIndexes>', buildWeekly],
    [
      'los <weekdaySet:weekdayIndexes>',
      (captures, span) => (isQualified(span) ? UNREAD : buildWeekly(captures)),
    ],
    ['on? <weekdaySet:weekdayIndexes>', buildEnglishPlural],
    [
      'en? dias laborables|laborales|habiles',
      (captures, span) => (isQualified(span) ? UNREAD : buildWorkdays()),
    ],
    ['entre semana', buildWorkdays],
    ['de lunes a viernes', buildWorkdays],
    ['monday|mon -|to|through friday|fri', buildWorkdays],
  ],
  recurrencePhrase: [
    ['<recurrence> <dayPartNoun:dayPart>?', ({ recurrence, dayPart }) => ({ recurrence, dayPart })],
    [
      '<every> <dayPartWord:dayPart>',
      ({ dayPart }) => ({ recurrence: { frequency: 'daily' }, dayPart }),
    ],
    ['on? el|los|the? dia|dias? <day> de|of <every> mes|meses|month', buildMonthly],
    ['<every> dia|dias? <day> de|del|of the|cada? mes|month', buildMonthly],
    ['every <digits:day> st|nd|rd|th', buildDetachedMonthly],
    ['cada dia <digits:day>', buildDetachedMonthly],
    ['<every> <calendarDate:date>', ({ date }) => ({ recurrence: { frequency: 'yearly' }, date })],
    [
      'hasta|until|till <date>',
      ({ date }, { context }) => (context.fields.recurrence ? { untilDate: date } : UNREAD),
    ],
  ],
};
