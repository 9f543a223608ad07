import { toInstant } from '../../../domain/dates.js';
import { RequestError } from '../../http/RequestError.js';
import { sendSafeRequest } from '../../http/sendSafeRequest.js';
import { assertSuccessStatus } from '../sourceErrors.js';
import { isRelatedHost } from './isRelatedHost.js';

export const createNotCalDavError = () =>
  new RequestError('not_caldav', 'Response is not a valid CalDAV response');

/** Returns the text of an XML element as tsdav parses it, or null. */
export const getElementText = (element) =>
  typeof element === 'string' ? element : (element?._cdata ?? null);

/** Runs tsdav's requests through the SSRF-safe client. Each method rejects with a `RequestError`. */
export function createCalDavClient(httpPolicy, { serverUrl, username, password }) {
  const accountHostname = new URL(serverUrl).hostname;
  let lastResponseUrl;

  function getCredentials({ hostname }) {
    if (isRelatedHost(hostname, accountHostname)) return { username, password };
    throw new RequestError('unrelated_host', 'Server refers to another host', { host: hostname });
  }

  async function fetchSafely(url, { method, headers, body }) {
    const request = { method, headers, body, getCredentials };
    const response = await sendSafeRequest(httpPolicy, url, request);
    assertSuccessStatus(response);
    lastResponseUrl = response.url;
    return new Response(response.body, { status: response.status, headers: [...response.headers] });
  }

  return {
    /** Resolves to `{ url, props }` for the resource at `url` and, with `depth` 1, its children. */
    async findProperties(url, propertyNames, depth = 0) {
      const { propfind } = await import('tsdav');
      const props = Object.fromEntries(propertyNames.map((name) => [name, {}]));
      const responses = await propfind({ url, props, depth: String(depth), fetch: fetchSafely });
      if (!responses[0]?.props) throw createNotCalDavError();
      return responses.map((response) => ({
        url: new URL(response.href ?? '', lastResponseUrl).href,
        props: response.props,
      }));
    },

    /** Resolves to the iCalendar text of each object with an event in the window. */
    async fetchEventObjects(url, { windowStart, windowEnd }) {
      const { fetchCalendarObjects, urlEquals } = await import('tsdav');
      const objects = await fetchCalendarObjects({
        calendar: { url },
        timeRange: { start: toInstant(windowStart), end: toInstant(windowEnd) },
        // The default filter drops an object whose URL lacks `.ics`.
        urlFilter: (objectUrl) => !urlEquals(objectUrl, url),
        fetch: fetchSafely,
      }).catch((error) => {
        throw error instanceof RequestError ? error : createNotCalDavError();
      });
      return objects.map(({ data }) => data);
    },
  };
}
