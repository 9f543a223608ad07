import { unescape as decodePercentEncoding } from 'node:querystring';
import { sendSafeRequest } from '../http/sendSafeRequest.js';
import { decodeCalendar } from '../icalendar/decodeCalendar.js';
import { createCalendarError } from '../icalendar/limits.js';
import { assertSuccessStatus } from './sourceErrors.js';

const NOT_MODIFIED_STATUS = 304;

/** Moves the `user:password@` of `address` into credentials for its origin alone. */
function separateCredentials(address) {
  const url = new URL(address);
  const credentials = url.username && {
    username: decodePercentEncoding(url.username),
    password: decodePercentEncoding(url.password),
  };
  Object.assign(url, { username: '', password: '' });
  return { url, getCredentials: ({ origin }) => (origin === url.origin ? credentials : null) };
}

function decodeBody({ headers, body }) {
  const charset = /charset="?([\w-]+)/i.exec(headers.get('content-type'))?.[1];
  try {
    return decodeCalendar(body, charset);
  } catch {
    throw createCalendarError('invalid_encoding', `Body is not valid ${charset ?? 'utf-8'}`);
  }
}

/** Resolves to `{ text, version }`, or to null if the feed still has `knownVersion`. */
export async function fetchSubscription(httpPolicy, connection, { knownVersion }) {
  const { url, getCredentials } = separateCredentials(connection.url);
  const headers = { accept: 'text/calendar, */*', ...knownVersion };
  const response = await sendSafeRequest(httpPolicy, url, { headers, getCredentials });
  if (knownVersion && response.status === NOT_MODIFIED_STATUS) return null;
  assertSuccessStatus(response);

  // The version is the headers that make the next request conditional.
  const conditionalHeaders = [
    ['if-none-match', response.headers.get('etag')],
    ['if-modified-since', response.headers.get('last-modified')],
  ];
  const version = Object.fromEntries(conditionalHeaders.filter(([, value]) => value));
  return { text: decodeBody(response), version };
}
