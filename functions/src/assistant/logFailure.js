import { logger } from 'firebase-functions/logger';

/** Logs a failure that has a fallback. The error's message is left out, because it can hold content. */
export function logFailure(operation, error) {
  // A server that offers no such model is configured that way.
  if (error.code === 'unsupported') return;
  logger.warn(`${operation} failed`, { code: error.code ?? error.name });
}
