import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  FIRST_HOLIDAY_YEAR,
  LAST_HOLIDAY_YEAR,
} from '../../../../functions/domain/calendar/holidays';
import { addMonths } from '../../../../functions/domain/recurrence/months';
import { useTranslation } from '../../../hooks/useTranslation';
import { loadHolidays } from '../../../store/calendar/holidayThunks';
import {
  selectHolidayArea,
  selectShowsHolidays,
} from '../../../store/calendar/preferenceSelectors';
import { selectIsConnected } from '../../../store/sync/syncSlice';

const NO_HOLIDAYS = [];

/** Covers the pages on each side of the current one, with their leading and trailing weeks. */
const MARGIN_MONTH_COUNT = 2;

function useHolidayYear(year) {
  const dispatch = useDispatch();
  const { locale } = useTranslation();
  const { countryCode, regionCode } = useSelector(selectHolidayArea) ?? {};
  const isConnected = useSelector(selectIsConnected);
  const isShown =
    useSelector(selectShowsHolidays) && year >= FIRST_HOLIDAY_YEAR && year <= LAST_HOLIDAY_YEAR;
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const areaKey = `${countryCode}/${regionCode}`;

  useEffect(() => {
    if (!isShown) return undefined;
    let isCurrent = true;
    dispatch(loadHolidays({ countryCode, regionCode, year, locale })).then(
      (holidays) => isCurrent && setResult({ areaKey, holidays }),
      () => isCurrent && setResult({ areaKey, holidays: NO_HOLIDAYS, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [
    dispatch,
    isShown,
    areaKey,
    countryCode,
    regionCode,
    year,
    locale,
    isConnected,
    attemptCount,
  ]);

  const { holidays = NO_HOLIDAYS, hasFailed = false } =
    isShown && result?.areaKey === areaKey ? result : {};
  return { holidays, hasFailed, retry: () => setAttemptCount(attemptCount + 1) };
}

/** Returns the member's `holidays` around `date`, whether loading them `hasFailed`, and `retry`. */
export function useHolidays(date) {
  const [firstYear, lastYear] = [-MARGIN_MONTH_COUNT, MARGIN_MONTH_COUNT].map((monthCount) =>
    Number(addMonths(date, monthCount).slice(0, 4)),
  );
  // Each of two consecutive years keeps its own hook, so crossing into a year reloads only that one.
  const years = [firstYear, lastYear];
  const even = useHolidayYear(years.find((year) => year % 2 === 0));
  const odd = useHolidayYear(years.find((year) => year % 2 === 1));
  return {
    holidays: useMemo(() => [...even.holidays, ...odd.holidays], [even.holidays, odd.holidays]),
    hasFailed: even.hasFailed || odd.hasFailed,
    retry: () => [even, odd].forEach((year) => year.retry()),
  };
}
