import { MINUTE_MS, SECOND_MS } from '../../functions/domain/durations';

/** Exponential backoff with jitter, in milliseconds: about one second after the first failure. */
export function getRetryDelay(failureCount) {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MINUTE_MS) * (0.5 + Math.random() / 2);
}
