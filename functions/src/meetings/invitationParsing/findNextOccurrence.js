import { DAY_MS } from '../../../domain/durations.js';
import { expandSeries } from '../../icalendar/expandSeries.js';
import { assertOccurrenceCount } from '../../icalendar/limits.js';
import { getEpochMs } from '../../icalendar/readEvent.js';

/** Long enough for a yearly series that skips a year. */
const LOOKAHEAD_MS = 2 * 366 * DAY_MS;

/**
 * Returns the first occurrence of `series` that has not ended at `nowMs`, or else its last one, as
 * `expandSeries` yields it. Returns undefined if every occurrence is cancelled.
 */
export function findNextOccurrence(series, { nowMs, floatingZone, countSteps }) {
  function listOccurrences(fromMs, toMs) {
    const occurrences = [];
    for (const occurrence of expandSeries(series, { fromMs, toMs, countSteps })) {
      if (!occurrence.event.isCancelled) occurrences.push(occurrence);
      assertOccurrenceCount(occurrences.length);
    }
    return occurrences.sort((first, second) => first.interval.startMs - second.interval.startMs);
  }
  const isUpcoming = ({ interval: { allDay, endMs } }) =>
    endMs > (allDay ? floatingZone.toWallMs(nowMs) : nowMs);
  const startMs = getEpochMs(series.master.start);
  const fromMs = Math.max(nowMs, startMs);
  return (
    listOccurrences(fromMs, fromMs + LOOKAHEAD_MS).find(isUpcoming) ??
    listOccurrences(startMs, fromMs).at(-1)
  );
}
