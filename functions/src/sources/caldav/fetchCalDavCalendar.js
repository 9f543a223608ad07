import { createCalDavClient, getElementText } from './createCalDavClient.js';

const EMPTY_CALENDAR = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR';

/** An object that was stored truncated would fail the whole calendar. */
const isCompleteObject = (text) => /END:VCALENDAR\s*$/i.test(text);

/** Resolves to `{ text, version }`, or to null if the calendar still has `knownVersion`. */
export async function fetchCalDavCalendar(httpPolicy, connection, { knownVersion, window }) {
  const client = createCalDavClient(httpPolicy, connection);
  const [{ props }] = await client.findProperties(connection.url, ['cs:getctag', 'd:sync-token']);
  const version = getElementText(props.getctag) ?? getElementText(props.syncToken);
  if (version && version === knownVersion) return null;

  const objects = await client.fetchEventObjects(connection.url, window);
  return { text: [EMPTY_CALENDAR, ...objects.filter(isCompleteObject)].join('\r\n'), version };
}
