import { createZoneResolver } from './createZoneResolver.js';
import { getText, parseCalendar } from './parseCalendar.js';
import { readEvent } from './readEvent.js';

/** Returns the METHOD and the events of iCalendar `text`. Floating times are in `floatingZone`. */
export function readCalendar(text, { floatingZone, countSteps }) {
  const { calendar, events, timeZones } = parseCalendar(text);
  const resolveZone = createZoneResolver(timeZones, countSteps);
  return {
    method: (calendar && getText(calendar, 'METHOD')?.toUpperCase()) ?? null,
    events: events.map((component) => readEvent(component, { resolveZone, floatingZone })),
  };
}
