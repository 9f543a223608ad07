/** Positions the days of `groupItemsByDay` on a timeline. */
import { countDaysBetween } from '../dates.js';
import { DAY_MINUTES } from '../quickAdd/clock.js';
import { getTimesOnDate } from './days.js';

/** A shorter block has no room for its title. */
const MIN_BLOCK_MINUTES = 30;

export const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Gives each `{ start, end }` span the lowest `laneIndex` that is free, in order of start. */
function assignLanes(spans) {
  const laneEnds = [];
  return [...spans]
    .sort((first, second) => first.start - second.start || second.end - first.end)
    .map((span) => {
      const freeIndex = laneEnds.findIndex((end) => end <= span.start);
      const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
      laneEnds[laneIndex] = span.end;
      return { ...span, laneIndex };
    });
}

/** Splits spans that are in order of start into groups that do not overlap each other. */
function groupOverlaps(spans) {
  const groups = [];
  let groupEnd = -Infinity;
  for (const span of spans) {
    if (span.start >= groupEnd) groups.push([]);
    groups.at(-1).push(span);
    groupEnd = Math.max(groupEnd, span.end);
  }
  return groups;
}

export const countLanes = (spans) =>
  spans.reduce((count, { laneIndex }) => Math.max(count, laneIndex + 1), 0);

/** Returns `{ item, start, end, laneIndex, laneCount }` in minutes, with overlaps side by side. */
export function layOutTimedItems({ date, items }) {
  const spans = items
    .filter((item) => !item.isLong)
    .map((item) => {
      const { startTime, endTime } = getTimesOnDate(item, date);
      const start = Math.min(toMinutes(startTime ?? '00:00'), DAY_MINUTES - MIN_BLOCK_MINUTES);
      const end = Math.max(toMinutes(endTime ?? '24:00'), start + MIN_BLOCK_MINUTES);
      return { item, start, end };
    });
  return groupOverlaps(assignLanes(spans)).flatMap((group) => {
    const laneCount = countLanes(group);
    return group.map((span) => ({ ...span, laneCount }));
  });
}

/** Returns `{ item, start, end, laneIndex }` for the all-day rows, in indexes of `days`. */
export function layOutLongItems(days) {
  const items = new Set(days.flatMap((day) => day.items.filter((item) => item.isLong)));
  const getIndex = (date) => countDaysBetween(days[0].date, date);
  return assignLanes(
    [...items].map((item) => ({
      item,
      start: Math.max(0, getIndex(item.firstDate)),
      end: Math.min(days.length, getIndex(item.lastDate) + 1),
    })),
  );
}
