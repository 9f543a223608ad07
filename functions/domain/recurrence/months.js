/** Calendar month arithmetic on dates (`2027-01-14`). A month index is `year * 12 + month - 1`. */
import { toInstant } from '../dates.js';

export const getMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

export const getDayOfMonth = (date) => Number(date.slice(8, 10));

/** Returns `day` of the month, or the month's last day when the month is shorter. */
export function getClampedDate(monthIndex, day) {
  const year = Math.floor(monthIndex / 12);
  const month = monthIndex % 12;
  const epochMs = Math.min(Date.UTC(year, month, day), Date.UTC(year, month + 1, 0));
  return toInstant(epochMs).slice(0, 10);
}

export const addMonths = (date, monthCount) =>
  getClampedDate(getMonthIndex(date) + monthCount, getDayOfMonth(date));
