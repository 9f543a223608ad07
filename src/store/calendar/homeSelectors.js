import { createSelector } from '@reduxjs/toolkit';
import { addDays, getStartOfWeek, toInstant } from '../../../functions/domain/dates';
import { MINUTE_MS } from '../../../functions/domain/durations';
import { selectNow } from '../device/deviceSlice';
import { selectToday } from '../session/selectors';
import { listCalendarDays, selectCalendarData } from './calendarSelectors';

/** An item about to start takes the card from one in progress. */
const IMMINENT_MS = 15 * MINUTE_MS;

const isAppointment = (item) => item.collection !== 'tasks';

/** The current week, and the Monday after it, which is tomorrow on a Sunday. */
export const selectHomeDays = createSelector([selectCalendarData, selectToday], (data, today) => {
  const startDate = getStartOfWeek(today);
  return listCalendarDays(data, { startDate, endDate: addDays(startDate, 8) });
});

/** Returns the events and meetings of the first `dayCount` days from today that have not ended. */
function listRemainingItems(days, today, now, dayCount) {
  const instant = toInstant(now);
  return days
    .filter(({ date }) => date >= today && date < addDays(today, dayCount))
    .flatMap(({ items }) => items)
    .filter((item) => isAppointment(item) && (item.startTime === null || item.endAt > instant));
}

/** The timed event or meeting that is in progress or starts next, today or tomorrow, or null. */
export const selectNextItem = createSelector(
  [selectHomeDays, selectToday, selectNow],
  (days, today, now) => {
    const items = listRemainingItems(days, today, now, 2).filter((item) => !item.isLong);
    const imminentItem = items.find(({ startAt }) => {
      const waitMs = Date.parse(startAt) - now;
      return waitMs > 0 && waitMs <= IMMINENT_MS;
    });
    const currentItem = items.filter(({ startAt }) => Date.parse(startAt) <= now).at(-1);
    return imminentItem ?? currentItem ?? items[0] ?? null;
  },
);

/** The rest of today's events and meetings, without the one on the next-event card. */
export const selectTodayItems = createSelector(
  [selectHomeDays, selectToday, selectNow, selectNextItem],
  (days, today, now, nextItem) =>
    listRemainingItems(days, today, now, 1).filter((item) => item !== nextItem),
);
