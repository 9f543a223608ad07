import { selectProfile } from '../session/selectors';

const selectPreferences = (state) => selectProfile(state)?.preferences ?? {};

/** Returns `{ countryCode, regionCode, name }`, or null until the member chooses a country. */
export const selectHolidayArea = (state) => selectPreferences(state).holidayArea ?? null;

export const selectShowsHolidays = (state) =>
  selectHolidayArea(state) !== null && selectPreferences(state).showsHolidays !== false;

export const selectIsTimeZonePinned = (state) => selectPreferences(state).isTimeZonePinned === true;
