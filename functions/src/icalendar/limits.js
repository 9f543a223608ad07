const MAX_FEED_LENGTH = 20 * 1024 * 1024;
const MAX_OCCURRENCE_COUNT = 50_000;

/**
 * The time limit. It counts steps (one step is one day or time tested against a rule) instead of
 * milliseconds, so that a feed gets the same result on a busy server as on an idle one.
 */
const MAX_STEP_COUNT = 10_000_000;

/** The cost of other operations, in steps. */
export const STEP_COSTS = { period: 4, occurrence: 10, zoneLookup: 2000, transitionScan: 0.05 };

export const createCalendarError = (code, message) =>
  Object.assign(new Error(message), { name: 'CalendarError', code });

export function assertFeedLength(length) {
  if (length <= MAX_FEED_LENGTH) return;
  throw createCalendarError('feed_too_large', `Feed length ${length} exceeds ${MAX_FEED_LENGTH}`);
}

export function assertOccurrenceCount(occurrenceCount, maxCount = MAX_OCCURRENCE_COUNT) {
  if (occurrenceCount <= maxCount) return;
  throw createCalendarError(
    'too_many_occurrences',
    `Feed has more than ${maxCount} occurrences in the window`,
  );
}

/** Returns `countSteps(stepCount)`, which throws once the total exceeds the limit. */
export function createStepCounter() {
  let totalStepCount = 0;
  return (stepCount) => {
    totalStepCount += stepCount;
    if (totalStepCount <= MAX_STEP_COUNT) return;
    throw createCalendarError('feed_too_complex', `Expansion exceeds ${MAX_STEP_COUNT} steps`);
  };
}
