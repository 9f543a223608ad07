import { DAY_MS } from '../../../functions/domain/durations';
import { selectIsConnected } from '../sync/syncSlice';

const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** Resolves to the result of the callable `name`. A stored result serves for 30 days, and offline. */
const callWithCache =
  (name, data) =>
  async (dispatch, getState, { callFunction, clock, sync: { memberStorage } }) => {
    const key = ['holidays', name, ...Object.values(data)].join('/');
    const stored = (await memberStorage.readValues([key])).get(key);
    const isFresh = stored && clock.now() - stored.storedAt < MAX_CACHE_AGE_MS;
    if (stored && (isFresh || !selectIsConnected(getState()))) return stored.result;
    try {
      const result = await callFunction(name, data);
      memberStorage.writeValues([[key, { result, storedAt: clock.now() }]]);
      return result;
    } catch (error) {
      if (!stored) throw error;
      return stored.result;
    }
  };

export const loadHolidayCountries = (locale) => callWithCache('listHolidayCountries', { locale });

export const loadHolidays = ({ countryCode, regionCode, year, locale }) =>
  callWithCache('listHolidays', { countryCode, regionCode, year, locale });
