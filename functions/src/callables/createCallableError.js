import { HttpsError } from 'firebase-functions/https';

/** The app shows its translation `errors.<reason>`, interpolated with `values`. */
export function createCallableError(reason, { status = 'failed-precondition', values = {} } = {}) {
  return new HttpsError(status, reason, { reason, values });
}
