import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from './createMemoryStorage.js';

/** The basic device services, with `setOnline` and `clock.skewMs` for a test to control. */
export function createTestDevice(overrides = {}) {
  const listeners = new Set();
  let isOnline = true;
  const clock = { skewMs: 0, now: () => Date.now() + clock.skewMs };
  return {
    storage: createMemoryStorage(),
    clock,
    createId: randomUUID,
    connectivity: {
      subscribe(onChange) {
        listeners.add(onChange);
        onChange(isOnline);
        return () => listeners.delete(onChange);
      },
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach((onChange) => onChange(isOnline));
    },
    localization: { getLanguageCodes: () => ['en'], getTimeZone: () => 'Europe/Madrid' },
    haptics: { playImpact() {}, playSuccess() {} },
    ...overrides,
  };
}
