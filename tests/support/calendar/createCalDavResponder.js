import escapeHtml from 'escape-html';
import { createResponder } from './startHttpServer.js';

const NAMESPACES =
  'xmlns:d="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav" xmlns:cs="http://calendarserver.org/ns/"';

const renderResponse = ([href, properties]) =>
  `<d:response><d:href>${href}</d:href><d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 200 OK</d:status></d:propstat></d:response>`;

const renderCalendar = ({ name, componentName = 'VEVENT', ctag = 1 }) =>
  `<d:resourcetype><d:collection/><c:calendar/></d:resourcetype><d:displayname>${escapeHtml(name)}</d:displayname><cs:getctag>${ctag}</cs:getctag><c:supported-calendar-component-set><c:comp name="${componentName}"/></c:supported-calendar-component-set>`;

/** Returns the `[href, properties]` pairs that answer a request, or undefined for an unknown path. */
function listResources({ calendars, homeUrl = '/dav/home/' }, { method, url }) {
  const calendarEntries = calendars.map((calendar, index) => [`/dav/home/${index}/`, calendar]);
  const calendar = new Map(calendarEntries).get(url);
  if (calendar && method === 'REPORT') {
    return (calendar.objects ?? []).map((text, index) => [
      `${url}object-${index}`,
      `<c:calendar-data>${escapeHtml(text)}</c:calendar-data>`,
    ]);
  }
  if (calendar) return [[url, renderCalendar(calendar)]];
  const principalLink = '<d:href>/dav/principal/</d:href>';
  return {
    '/dav/': [[url, `<d:current-user-principal>${principalLink}</d:current-user-principal>`]],
    '/dav/principal/': [
      [url, `<c:calendar-home-set><d:href>${homeUrl}</d:href></c:calendar-home-set>`],
    ],
    '/dav/home/': [
      [url, '<d:resourcetype><d:collection/></d:resourcetype>'],
      ...calendarEntries.map(([href, entry]) => [href, renderCalendar(entry)]),
    ],
  }[url];
}

function selectResponder(account, request) {
  if (request.url === '/') return createResponder('<!doctype html><title>Files</title>');
  if (request.url === '/.well-known/caldav')
    return createResponder('', { status: 301, headers: { location: '/dav/' } });
  const token = Buffer.from(`${account.username}:${account.password}`).toString('base64');
  if (request.headers.authorization !== `Basic ${token}`) {
    return createResponder('', {
      status: 401,
      headers: { 'www-authenticate': 'Basic realm="dav"' },
    });
  }
  const resources = listResources(account, request);
  if (!resources) return createResponder('', { status: 404 });
  return createResponder(
    `<d:multistatus ${NAMESPACES}>${resources.map(renderResponse).join('')}</d:multistatus>`,
    { status: 207, headers: { 'content-type': 'application/xml' } },
  );
}

/**
 * A small CalDAV stand-in for `account`: `{ username, password, homeUrl, calendars }`, where a calendar
 * is `{ name, componentName, ctag, objects }`. tests/integration/ uses a real server.
 */
export const createCalDavResponder = (account) => (request, response) =>
  selectResponder(account, request)(request, response);
