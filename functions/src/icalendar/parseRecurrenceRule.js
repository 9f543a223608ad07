import { parseDateTime } from './values.js';

const FREQUENCIES = ['SECONDLY', 'MINUTELY', 'HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];

/** In the order of `Date.prototype.getUTCDay`. */
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const INTEGER_LIST_PARTS = [
  { name: 'BYSECOND', field: 'seconds', min: 0, max: 60 },
  { name: 'BYMINUTE', field: 'minutes', min: 0, max: 59 },
  { name: 'BYHOUR', field: 'hours', min: 0, max: 23 },
  { name: 'BYMONTHDAY', field: 'monthDays', min: -31, max: 31 },
  { name: 'BYYEARDAY', field: 'yearDays', min: -366, max: 366 },
  { name: 'BYWEEKNO', field: 'weekNumbers', min: -53, max: 53 },
  { name: 'BYMONTH', field: 'months', min: 1, max: 12 },
  { name: 'BYSETPOS', field: 'setPositions', min: -366, max: 366 },
];

const splitList = (text) => [...new Set(text.split(',').filter(Boolean))];

/** Producers write `COUNT=-1`, `COUNT=0` and `INTERVAL=0` to mean that the part is absent. */
const parsePositiveInteger = (text) => (/^0*[1-9]\d{0,8}$/.test(text) ? Number(text) : null);

function parseWeekday(text) {
  const match = /^([+-]?\d\d?)?(SU|MO|TU|WE|TH|FR|SA)$/.exec(text);
  return match && { ordinal: Number(match[1] ?? 0), weekday: WEEKDAY_CODES.indexOf(match[2]) };
}

/**
 * Returns the rule in an RRULE value, or null if it is invalid or not Gregorian. Unknown parts are
 * ignored. The field of an absent BY part is undefined.
 */
export function parseRecurrenceRule(text) {
  const partTexts = text
    .toUpperCase()
    .replace(/[\s\\]/g, '')
    .split(/[;:]/);
  const parts = Object.fromEntries(partTexts.map((partText) => partText.split('=')));
  if (!FREQUENCIES.includes(parts.FREQ)) return null;
  if (parts.RSCALE && parts.RSCALE !== 'GREGORIAN') return null;

  const rule = {
    frequency: parts.FREQ,
    interval: parsePositiveInteger(parts.INTERVAL) ?? 1,
    count: parsePositiveInteger(parts.COUNT),
    until: parts.UNTIL ? parseDateTime(parts.UNTIL) : undefined,
    weekStart: parseWeekday(parts.WKST)?.weekday ?? WEEKDAY_CODES.indexOf('MO'),
    weekdays: parts.BYDAY ? splitList(parts.BYDAY).map(parseWeekday) : undefined,
  };
  if (rule.until === null || rule.weekdays?.includes(null)) return null;

  for (const { name, field, min, max } of INTEGER_LIST_PARTS) {
    if (!parts[name]) continue;
    const values = [...new Set(splitList(parts[name]).map(Number))];
    if (!values.every((value) => Number.isInteger(value) && value >= min && value <= max)) {
      return null;
    }
    rule[field] = values.sort((first, second) => first - second);
  }
  return rule;
}
