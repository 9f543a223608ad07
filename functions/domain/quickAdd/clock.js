/**
 * A clock is a time as typed: `{ hour, minute, is24Hour, dayPart }`. Its `minute` is negative in
 * `quarter to five`. It resolves to minutes from midnight, past 24 hours for a late-night time.
 */

export const DAY_MINUTES = 24 * 60;
const HALF_DAY_MINUTES = 12 * 60;

const convertBareHour = (hour) => (hour <= 7 ? hour + 12 : hour);

/** `convertHour` maps 1 to 12 onto the 24-hour clock. `defaultHour` applies when none is typed. */
export const DAY_PARTS = {
  am: { convertHour: (hour) => hour % 12 },
  pm: { convertHour: (hour) => (hour % 12) + 12 },
  morning: { defaultHour: 9, convertHour: (hour) => hour },
  noon: { defaultHour: 12, convertHour: convertBareHour },
  afternoon: { defaultHour: 16, convertHour: (hour) => (hour % 12) + 12 },
  night: { defaultHour: 20, convertHour: (hour) => (hour < 5 ? hour + 24 : hour + 12) },
  midnight: { defaultHour: 24, convertHour: (hour) => (hour % 12) + 24 },
};

function resolveClock({ hour, minute, is24Hour, dayPart }, defaultDayPart) {
  const convertHour = (dayPart ?? defaultDayPart)?.convertHour;
  const isLiteral = hour === 0 || hour > 12 || (is24Hour && !convertHour);
  return (isLiteral ? hour : (convertHour ?? convertBareHour)(hour)) * 60 + minute;
}

const isAmbiguous = ({ is24Hour, dayPart }) => !is24Hour && !dayPart;

/** Returns the two readings of a 12-hour clock in ascending order. */
function listReadings({ hour, minute }) {
  const minutes = (hour % 12) * 60 + minute;
  return [minutes, minutes + HALF_DAY_MINUTES];
}

function resolveRangeStart(start, end, dayPart) {
  const defaultMinutes = resolveClock(start, dayPart);
  if (!isAmbiguous(start) || isAmbiguous(end)) return defaultMinutes;
  const endMinutes = resolveClock(end, dayPart);
  // `8 to 22` starts in the morning, whereas `8 to 10pm` shares the suffix.
  if (!end.dayPart && defaultMinutes < endMinutes) return defaultMinutes;
  const [earlyMinutes, lateMinutes] = listReadings(start);
  return earlyMinutes < endMinutes && endMinutes <= lateMinutes ? earlyMinutes : lateMinutes;
}

/** Returns `[startMinutes, endMinutes]` for zero to two `clocks`, with null for a missing one. */
export function resolveClocks([start, end], dayPart) {
  if (!start) return [dayPart ? dayPart.defaultHour * 60 : null, null];
  if (!end) return [resolveClock(start, dayPart), null];
  const startMinutes = resolveRangeStart(start, end, dayPart);
  if (!isAmbiguous(end)) return [startMinutes, resolveClock(end, dayPart)];
  const readings = listReadings(end);
  return [
    startMinutes,
    readings.find((minutes) => minutes > startMinutes % DAY_MINUTES) ?? readings[0],
  ];
}

export function formatTime(minutes) {
  const minuteOfDay = (minutes + DAY_MINUTES) % DAY_MINUTES;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
