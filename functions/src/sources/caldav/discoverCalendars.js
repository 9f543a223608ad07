import { createCalDavClient, createNotCalDavError, getElementText } from './createCalDavClient.js';

const CALENDAR_PROPERTIES = [
  'd:resourcetype',
  'd:displayname',
  'c:supported-calendar-component-set',
];
const ENTRY_PROPERTIES = [
  ...CALENDAR_PROPERTIES,
  'd:current-user-principal',
  'c:calendar-home-set',
];

/** These errors mean that the URL is not the CalDAV service, which can be elsewhere on the host. */
const WRONG_PATH_CODES = ['not_caldav', 'not_found', 'forbidden', 'http_error', 'unrelated_host'];

/** A calendar that declares no component types accepts all of them. */
function isEventCalendar({ props }) {
  const componentNames = [props.supportedCalendarComponentSet?.comp ?? []]
    .flat()
    .map((component) => component._attributes?.name);
  return (
    Boolean(props.resourcetype?.calendar) &&
    (componentNames.length === 0 || componentNames.includes('VEVENT'))
  );
}

/** Returns the URL in the first `href` of a property of `resource`, or null. */
function getLinkedUrl(resource, propertyName) {
  const href = getElementText([resource.props[propertyName]?.href].flat()[0]);
  return href && new URL(href.trim(), resource.url).href;
}

async function findHomeUrl(client, resource) {
  const homeUrl = getLinkedUrl(resource, 'calendarHomeSet');
  const principalUrl = getLinkedUrl(resource, 'currentUserPrincipal');
  if (homeUrl || !principalUrl) return homeUrl;
  const [principal] = await client.findProperties(principalUrl, ['c:calendar-home-set']);
  return getLinkedUrl(principal, 'calendarHomeSet');
}

async function listCalendarsFrom(client, url) {
  const [resource] = await client.findProperties(url, ENTRY_PROPERTIES);
  if (isEventCalendar(resource)) return [resource];
  const homeUrl = await findHomeUrl(client, resource);
  if (!homeUrl) throw createNotCalDavError();
  return (await client.findProperties(homeUrl, CALENDAR_PROPERTIES, 1)).filter(isEventCalendar);
}

/**
 * Resolves to the event calendars of `account` as `{ url, name }` (RFC 6764 and RFC 4791).
 * `account.serverUrl` is a host, a principal or a calendar, which is then the only result.
 */
export async function discoverCalendars(httpPolicy, account) {
  const client = createCalDavClient(httpPolicy, account);
  const entryUrls = ['', '/.well-known/caldav', '/'].map(
    (path) => new URL(path, account.serverUrl).href,
  );
  const errors = [];
  for (const entryUrl of new Set(entryUrls)) {
    try {
      const calendars = await listCalendarsFrom(client, entryUrl);
      return calendars.map(({ url, props }) => ({
        url,
        name: getElementText(props.displayname)?.trim() || new URL(url).hostname,
      }));
    } catch (error) {
      if (!WRONG_PATH_CODES.includes(error.code)) throw error;
      errors.push(error);
    }
  }
  throw errors.find(({ code }) => code === 'unrelated_host') ?? createNotCalDavError();
}
