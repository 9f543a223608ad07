import { addDays } from '../../domain/dates.js';
import { DAY_MS } from '../../domain/durations.js';
import { createCallableError } from '../callables/createCallableError.js';

const loadHolidays = async () => (await import('date-holidays')).default;

/** Returns `[{ code, name, regions: [{ code, name }] }]`, in alphabetical order for `locale`. */
export async function listHolidayCountries({ locale }) {
  const Holidays = await loadHolidays();
  const catalog = new Holidays();
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  const compareNames = (first, second) => first.name.localeCompare(second.name, locale);
  const listRegions = (countryCode) =>
    Object.entries(catalog.getStates(countryCode, locale) ?? {})
      .map(([code, name]) => ({ code, name }))
      .sort(compareNames);
  return Object.keys(catalog.getCountries())
    .map((code) => ({ code, name: countryNames.of(code), regions: listRegions(code) }))
    .sort(compareNames);
}

/** Returns the public holidays of a year as `[{ title, startAt, endAt }]`, with an exclusive end date. */
export async function listHolidays({ countryCode, regionCode, year, locale }) {
  const Holidays = await loadHolidays();
  const catalog = new Holidays();
  const isKnownArea = regionCode
    ? Object.hasOwn(catalog.getStates(countryCode) ?? {}, regionCode)
    : Object.hasOwn(catalog.getCountries(), countryCode);
  if (!isKnownArea) throw createCallableError('invalid_input', { status: 'invalid-argument' });

  const area = { country: countryCode, state: regionCode ?? undefined };
  const holidays = new Holidays(area, { types: ['public'] }).getHolidays(year, locale);
  // The data lists some moved holidays twice, once as their own substitute.
  const isRepeated = ({ substitute, date }) =>
    substitute && holidays.some((other) => !other.substitute && other.date === date);
  return holidays
    .filter((holiday) => !isRepeated(holiday))
    .map(({ name, date, start, end }) => {
      const startAt = date.slice(0, 10);
      const dayCount = Math.max(1, Math.round((end - start) / DAY_MS));
      return { title: name, startAt, endAt: addDays(startAt, dayCount) };
    });
}
