import { DAY_PARTS } from './clock.js';
import {
  isAfterPhrase,
  isAfterReference,
  isAtClauseEnd,
  isBeforeUnit,
  isBesideDate,
  isDetached,
  isQualified,
} from './guards.js';

/** Without a preposition, `2h` and `1h30` are durations and `2-3` is a quantity. */
const MIN_UNPREFIXED_HOUR = 8;

function createClock(hour, minute, hasLeadingZero = false) {
  if (hour > 23 || minute > 59) return null;
  return { hour, minute, is24Hour: hasLeadingZero || hour === 0 || hour > 12 };
}

function readDigitalClock({ key }) {
  const match = /^(\d\d?)(?:([:.h])(\d\d))?$/.exec(key);
  const clock = match && createClock(Number(match[1]), Number(match[3] ?? 0), key[0] === '0');
  return clock && { ...clock, separator: match[2] };
}

/** `isExplicit` marks a clock whose words cannot be anything but a time. */
const addMinutes =
  (sign) =>
  ({ hour, minutes }) =>
    hour.separator ? null : { ...hour, minute: sign * minutes, isExplicit: true };

const addDayPart = ({ clock, dayPart }) =>
  dayPart === DAY_PARTS.am && clock.hour > 12 ? null : { ...clock, dayPart, isExplicit: true };

const isUnmistakable = ({ isExplicit, separator }) => isExplicit || separator === ':';

/** Builds a single time or a range if one clock is unmistakable or `isTime(span, clocks)` holds. */
const buildTime =
  (isTime) =>
  ({ clock, endClock }, span) => {
    if (endClock && !isUnmistakable(endClock) && isBeforeUnit(span)) return null;
    const clocks = endClock ? [clock, endClock] : [clock];
    return clocks.some(isUnmistakable) || isTime(span, clocks) ? { clocks } : null;
  };

const buildUncountedTime = buildTime((span) => !isBeforeUnit(span));
const buildDetachedTime = buildTime((span) => isDetached(span) && !isAfterReference(span));

/** A price has cents, such as 9.99, where a time has a multiple of five minutes. */
const buildEnglishTime = buildTime(
  (span, [clock]) => clock.minute % 5 === 0 && (clock.hasHourSuffix || isDetached(span)),
);

function buildUnprefixedTime({ clock }, span) {
  const { hour, minute, separator, dayPart, hasHourSuffix, hasOClock } = clock;
  if (isQualified(span)) return null;
  const keys = span.tokens.slice(span.startIndex, span.endIndex).map(({ key }) => key);
  // `noon` and `midnight` also modify nouns.
  if (keys.length === 1 && dayPart && !isDetached(span)) return null;
  // The number in `sala 3 por la tarde` is not an hour.
  const isBeforeAdverbial = ['por', 'en', 'in', 'at', 'a'].includes(keys[1]);
  if (isBeforeAdverbial && !separator && !isAfterPhrase(span)) return null;
  if (dayPart || hasOClock) return { clocks: [clock] };
  if (isAfterReference(span)) return null;
  const isPlausibleHour = hour >= MIN_UNPREFIXED_HOUR;
  const isTime =
    (separator === ':' && (isPlausibleHour || minute % 5 === 0)) ||
    (separator && (separator === 'h' || hasHourSuffix) && isPlausibleHour) ||
    (separator === '.' && minute % 15 === 0 && isBesideDate(span) && !isBeforeUnit(span)) ||
    (hasHourSuffix && isPlausibleHour && isBesideDate(span)) ||
    (hour > 12 && keys.at(-1) === 'h');
  return isTime ? { clocks: [clock] } : null;
}

const buildUnprefixedRange = buildTime((span, [start, end]) => {
  const isNumeric = /^\d/.test(span.tokens[span.startIndex].key);
  if (!isNumeric || isAfterReference(span) || isBeforeUnit(span)) return false;
  const isWorkingHours = start.hour >= MIN_UNPREFIXED_HOUR && end.hour > start.hour;
  if (end.hasHourSuffix) return isWorkingHours;
  return isBesideDate(span) || (isWorkingHours && isAtClauseEnd(span) && !isQualified(span));
});

export const TIME_RULES = {
  dayPartNoun: [
    ['morning', () => DAY_PARTS.morning],
    ['afternoon', () => DAY_PARTS.afternoon],
    ['evening|night', () => DAY_PARTS.night],
  ],
  dayPartWord: [
    '<dayPartNoun>',
    ['manana|mananas|mornings', () => DAY_PARTS.morning],
    ['tarde|tardes|afternoons', () => DAY_PARTS.afternoon],
    ['noche|noches|evenings|nights', () => DAY_PARTS.night],
  ],
  tonight: [['tonight', () => DAY_PARTS.night]],
  namedHour: [
    ['mediodia|noon|midday', () => DAY_PARTS.noon],
    ['medio dia', () => DAY_PARTS.noon],
    ['medianoche|midnight', () => DAY_PARTS.midnight],
  ],
  dayPart: [
    'por|en|in la|las|the <dayPartWord>',
    ['at night', () => DAY_PARTS.night],
    ['a primera hora', () => DAY_PARTS.morning],
  ],
  clockSuffix: [
    ['am', () => DAY_PARTS.am],
    ['pm', () => DAY_PARTS.pm],
    ['de la madrugada', () => DAY_PARTS.am],
    'de la <dayPartWord>',
    'del|de? la? <namedHour>',
    '<dayPart>',
  ],

  digitalClock: readDigitalClock,
  hour: ['<digitalClock>', ['<numberWord>', ({ numberWord }) => createClock(numberWord, 0)]],
  minutes: [
    ['media|half', () => 30],
    ['a|un? cuarto|quarter', () => 15],
    ['<numberWord>', ({ numberWord }) => (numberWord % 5 === 0 ? numberWord : null)],
  ],
  spanishMinutes: [
    '<minutes>',
    [
      '<digits>',
      ({ digits }, span) =>
        digits % 5 === 0 && digits < 60 && !isBeforeUnit(span) ? digits : null,
    ],
  ],
  plainClock: [
    '<hour>',
    ['<hour> h|hs|hrs|horas', ({ hour }) => ({ ...hour, hasHourSuffix: true })],
    ['<hour> oclock', ({ hour }) => ({ ...hour, hasOClock: true, isExplicit: true })],
    ['<hour> en? punto|sharp', ({ hour }) => ({ ...hour, isExplicit: true })],
    ['<hour> y <spanishMinutes:minutes>', addMinutes(1)],
    ['<hour> menos <spanishMinutes:minutes>', addMinutes(-1)],
    ['<hour> -? <minutes>', addMinutes(1)],
    ['<minutes> past|after <hour>', addMinutes(1)],
    ['<minutes> to <hour>', addMinutes(-1)],
    ['half <hour>', ({ hour }) => addMinutes(1)({ hour, minutes: 30 })],
  ],
  clock: [
    '<plainClock>',
    ['<plainClock:clock> <clockSuffix:dayPart>', addDayPart],
    ['<namedHour:dayPart>', ({ dayPart }) => addDayPart({ clock: createClock(12, 0), dayPart })],
  ],
  rangeEnd: ['-|a|hasta|to|until|till la|las? <clock>'],
  spanishAt: ['a|sobre|hacia|para la|las', 'a eso de la|las', 'antes de la|las'],

  time: [
    ['<spanishAt> <clock> <rangeEnd:endClock>?', buildUncountedTime],
    ['at|@ around|about? <clock>', buildEnglishTime],
    ['at|@ <clock> <rangeEnd:endClock>', buildDetachedTime],
    // `by 5` and `around 10` are usually amounts.
    ['by|before|around <clock>', buildTime((span) => isAfterPhrase(span) && isAtClauseEnd(span))],
    ['a|al|para|antes el|del? <namedHour:dayPart>', ({ dayPart }) => ({ dayPart })],
    ['de|desde|from la|las? <clock> <rangeEnd:endClock>', buildDetachedTime],
    ['entre|between la|las? <clock> y|and la|las? <clock:endClock>', buildDetachedTime],
    ['<clock> <rangeEnd:endClock>', buildUnprefixedRange],
    ['<clock>', buildUnprefixedTime],
  ],
  timePhrase: ['<time>', ['<dayPart> <time>?', ({ dayPart, time }) => ({ ...time, dayPart })]],
};
