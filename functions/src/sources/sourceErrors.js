import { RequestError } from '../http/RequestError.js';

const CODES_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  410: 'not_found',
};

export function assertSuccessStatus({ status }) {
  if (status >= 200 && status < 300) return;
  const code = CODES_BY_STATUS[status] ?? 'http_error';
  throw new RequestError(code, `Response has status ${status}`, { status });
}

/**
 * Returns `{ reason, values }` for the translation `errors.<reason>`, or null if `error` is not
 * a failure of the calendar or of its server.
 */
export function describeSourceError(error) {
  const isSourceError = ['RequestError', 'CalendarError'].includes(error.name);
  return isSourceError ? { reason: `sources.${error.code}`, values: error.values ?? {} } : null;
}
