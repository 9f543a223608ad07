import { deriveId } from '../../domain/deriveId.js';
import { expandSeries } from '../icalendar/expandSeries.js';
import { groupSeries } from '../icalendar/groupSeries.js';
import { assertFeedLength, assertOccurrenceCount, createStepCounter } from '../icalendar/limits.js';
import { getText } from '../icalendar/parseCalendar.js';
import { readCalendar } from '../icalendar/readCalendar.js';
import { formatInterval } from '../icalendar/readEvent.js';
import { createIanaZone } from '../icalendar/zones.js';

/** An occurrence of zero length overlaps the window that contains its start. */
const overlapsRange = ({ startMs, endMs }, [fromMs, toMs]) =>
  startMs < toMs && (endMs > fromMs || startMs >= fromMs);

/**
 * Returns the occurrences in `icsText` (a subscription, or one or more CalDAV objects) that overlap
 * `[windowStart, windowEnd)`, ordered by start:
 * `[{ occurrenceKey, uid, title, location, allDay, start, end, timeZone }]`.
 *
 * Floating times and all-day dates are read in `timeZone`. Cancelled occurrences and events with
 * no valid start are omitted. `occurrenceKey` is unique in the feed, URL-safe, and does not
 * depend on the window. It survives an edit or a move if the event has a unique UID.
 *
 * Throws an error whose `code` is `invalid_feed`, `truncated_feed`, or one of those in
 * `icalendar/limits.js`: `feed_too_large`, `too_many_occurrences` or `feed_too_complex`.
 */
export function expandCalendarFeed(icsText, { windowStart, windowEnd, timeZone }) {
  assertFeedLength(icsText.length);
  const countSteps = createStepCounter();
  const floatingZone = createIanaZone(timeZone);
  const { events } = readCalendar(icsText, { floatingZone, countSteps });

  const timedRange = [windowStart.getTime(), windowEnd.getTime()];
  const allDayRange = timedRange.map(floatingZone.toWallMs);
  const [fromMs, toMs] = timedRange;
  const occurrences = [];
  for (const series of groupSeries(events.filter((event) => event.start))) {
    for (const occurrence of expandSeries(series, { fromMs, toMs, countSteps })) {
      const { event, interval } = occurrence;
      if (event.isCancelled) continue;
      if (!overlapsRange(interval, interval.allDay ? allDayRange : timedRange)) continue;
      occurrences.push({ ...occurrence, seriesKey: series.key });
      assertOccurrenceCount(occurrences.length);
    }
  }

  const fieldsByEvent = new Map();
  return occurrences
    .sort((first, second) => first.interval.startMs - second.interval.startMs)
    .map(({ event, instanceId, interval, seriesKey }) => {
      if (!fieldsByEvent.has(event)) fieldsByEvent.set(event, readSharedFields(event, seriesKey));
      const { seriesId, ...fields } = fieldsByEvent.get(event);
      return {
        occurrenceKey: instanceId === null ? seriesId : `${seriesId}_${instanceId}`,
        ...fields,
        ...formatInterval(interval),
      };
    });
}

/** Returns the fields that all occurrences of `event` share. */
function readSharedFields({ component, uid, timeZone }, seriesKey) {
  return {
    seriesId: deriveId(...seriesKey),
    uid,
    title: getText(component, 'SUMMARY'),
    location: getText(component, 'LOCATION'),
    timeZone,
  };
}
