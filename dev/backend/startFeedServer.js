import { once } from 'node:events';
import { createServer } from 'node:http';
import { addDays, toInstant } from '../../functions/domain/dates.js';

/** Each text is `{ en, es }`. An event is `[days from today, floating start, minutes, title]`. */
export const SAMPLE_FEEDS = {
  work: {
    name: { en: 'Work calendar', es: 'Calendario del trabajo' },
    events: [
      [1, '0900', 30, { en: 'Team stand-up', es: 'Reunión diaria' }],
      [2, '1300', 60, { en: 'Lunch with the auditors', es: 'Comida con los auditores' }],
      [8, '1000', 90, { en: 'Quarterly review', es: 'Revisión trimestral' }],
    ],
  },
  travel: {
    name: { en: 'Travel', es: 'Viajes' },
    events: [
      [3, '0730', 80, { en: 'Flight to Lisbon', es: 'Vuelo a Lisboa' }],
      [4, '1900', 80, { en: 'Flight to Madrid', es: 'Vuelo a Madrid' }],
    ],
  },
};

function renderFeed({ name, events }, locale) {
  const eventLines = events.flatMap(([dayCount, time, minuteCount, title]) => [
    'BEGIN:VEVENT',
    `UID:${dayCount}-${time}@example.com`,
    `SUMMARY:${title[locale]}`,
    `DTSTART:${addDays(toInstant(Date.now()), dayCount).replaceAll('-', '')}T${time}00`,
    `DURATION:PT${minuteCount}M`,
    'END:VEVENT',
  ]);
  const nameLine = `X-WR-CALNAME:${name[locale]}`;
  return ['BEGIN:VCALENDAR', nameLine, ...eventLines, 'END:VCALENDAR'].join('\r\n');
}

/** Serves each of `SAMPLE_FEEDS` at `/{locale}/{name}.ics`. */
export async function startFeedServer({ ports }) {
  const server = createServer((request, response) => {
    const [, locale, feedName] = /^\/(en|es)\/(\w+)\.ics$/.exec(request.url) ?? [];
    if (!Object.hasOwn(SAMPLE_FEEDS, feedName)) return response.writeHead(404).end();
    response.setHeader('Content-Type', 'text/calendar');
    response.end(renderFeed(SAMPLE_FEEDS[feedName], locale));
  });
  await once(server.listen(ports.feeds, '127.0.0.1'), 'listening');
  return async function stopFeedServer() {
    server.close();
  };
}
