const formatInstant = (instant) => instant.replace(/[-:]|\.\d+/g, '');

/** Returns a calendar of one-hour events `{ uid, title, startAt, lines }`. */
export function buildFeed(events, calendarLines = []) {
  const eventLines = events.flatMap(({ uid, title, startAt, lines = [] }) => [
    'BEGIN:VEVENT',
    ...(uid ? [`UID:${uid}`] : []),
    `DTSTAMP:${formatInstant(new Date().toISOString())}`,
    `SUMMARY:${title}`,
    ...(startAt ? [`DTSTART:${formatInstant(startAt)}`] : []),
    'DURATION:PT1H',
    ...lines,
    'END:VEVENT',
  ]);
  const header = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Pauta//Tests//EN'];
  return [...header, ...calendarLines, ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}
