import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listCalendarDays, selectCalendarData } from '../../store/calendar/calendarSelectors';

/** Returns `{ date, items }` for each day from `startDate` to before `endDate`. */
export function useCalendarDays({ startDate, endDate }, holidays) {
  const data = useSelector(selectCalendarData);
  return useMemo(
    () => listCalendarDays(data, { startDate, endDate }, holidays),
    [data, startDate, endDate, holidays],
  );
}
