import { fetch } from 'undici';
import { SECOND_MS } from '../../domain/durations.js';
import { createGuardedAgent } from './createGuardedAgent.js';
import { RequestError } from './RequestError.js';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
const DEFAULT_MAX_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Counts the bytes after decompression. */
async function readBody(response, maxByteCount) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) {
      throw new RequestError('response_too_large', `Body exceeds ${maxByteCount} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function buildAuthorizationHeaders(url, credentials, policy) {
  if (!credentials) return {};
  if (url.protocol !== 'https:' && !policy.allowsLoopback) {
    throw new RequestError('insecure_url', 'Credentials require HTTPS');
  }
  const token = Buffer.from(`${credentials.username}:${credentials.password}`).toString('base64');
  return { authorization: `Basic ${token}` };
}

async function followRedirects(policy, firstUrl, { headers, getCredentials, ...options }) {
  let url = new URL(firstUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    if (!['http:', 'https:'].includes(url.protocol)) {
      throw new RequestError('address_blocked', `Protocol ${url.protocol} is not HTTP or HTTPS`);
    }
    const response = await fetch(url, {
      ...options,
      redirect: 'manual',
      headers: {
        ...headers,
        'user-agent': policy.userAgent,
        ...buildAuthorizationHeaders(url, getCredentials?.(url), policy),
      },
    });
    const location = response.headers.get('location');
    if (!REDIRECT_STATUSES.includes(response.status) || !location) return response;
    await response.body?.cancel();
    url = new URL(location, url);
  }
  throw new RequestError('too_many_redirects', `More than ${MAX_REDIRECT_COUNT} redirects`);
}

/** The message of a fetch error can hold the URL, which is a secret, so only its code is kept. */
function toRequestError(error) {
  const cause = error.cause ?? error;
  if (cause instanceof RequestError) return cause;
  if (cause.code === 'ENOTFOUND') return new RequestError('host_not_found', 'DNS lookup failed');
  const isTlsError = /CERT|SSL|TLS|UNABLE_TO_VERIFY/.test(cause.code);
  return new RequestError(
    isTlsError ? 'invalid_certificate' : 'no_response',
    `Request failed with ${cause.code ?? cause.name}`,
  );
}

/**
 * Sends a request to a URL from a user, and resolves to `{ url, status, headers, body }`, where
 * `url` is the last of the redirects and `body` is a Buffer. Rejects with a `RequestError`.
 *
 * A redirect keeps the method and the body. `getCredentials(url)` runs for each URL, and returns
 * the `{ username, password }` to send there, if any. `timeoutMs` covers the whole exchange.
 */
export async function sendSafeRequest(
  policy,
  url,
  { timeoutMs = DEFAULT_TIMEOUT_MS, maxByteCount = DEFAULT_MAX_BYTE_COUNT, ...options } = {},
) {
  const dispatcher = createGuardedAgent(policy);
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await followRedirects(policy, url, { ...options, dispatcher, signal });
    const { status, headers } = response;
    return { url: response.url, status, headers, body: await readBody(response, maxByteCount) };
  } catch (error) {
    throw toRequestError(error);
  } finally {
    await dispatcher.destroy();
  }
}
