/** A zone is `{ name, toEpochMs, toWallMs }`. `name` is its IANA name, or null. */
import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from '../../domain/durations.js';
import { expandRecurrenceRule } from './expandRecurrenceRule.js';
import { STEP_COSTS } from './limits.js';
import { getText, listProperties } from './parseCalendar.js';
import { parseRecurrenceRule } from './parseRecurrenceRule.js';
import { floorToDay, parseDateTime, parseUtcOffset } from './values.js';

const TRANSITION_LOOKAHEAD_MS = 50 * 365 * DAY_MS;

function createZone(name, computeOffsetMs) {
  const offsetsByMidnight = new Map();
  function getMidnightOffsetMs(midnightMs) {
    if (!offsetsByMidnight.has(midnightMs)) {
      offsetsByMidnight.set(midnightMs, computeOffsetMs(midnightMs));
    }
    return offsetsByMidnight.get(midnightMs);
  }

  /** Computing an offset is slow, so only a day with a transition computes one per call. */
  function getOffsetMs(epochMs) {
    const midnightMs = floorToDay(epochMs);
    const offsetMs = getMidnightOffsetMs(midnightMs);
    const hasTransition = offsetMs !== getMidnightOffsetMs(midnightMs + DAY_MS);
    return hasTransition ? computeOffsetMs(epochMs) : offsetMs;
  }

  return {
    name,
    toWallMs: (epochMs) => epochMs + getOffsetMs(epochMs),
    /** A repeated or skipped wall-clock time uses the offset from before the transition. */
    toEpochMs(wallMs) {
      const [beforeMs, afterMs] = [getOffsetMs(wallMs - DAY_MS), getOffsetMs(wallMs + DAY_MS)];
      if (beforeMs === afterMs) return wallMs - beforeMs;
      const isValid = (offsetMs) => getOffsetMs(wallMs - offsetMs) === offsetMs;
      return wallMs - (isValid(afterMs) && !isValid(beforeMs) ? afterMs : beforeMs);
    },
  };
}

export const createFixedZone = (offsetMs, name = null) => ({
  name,
  toWallMs: (epochMs) => epochMs + offsetMs,
  toEpochMs: (wallMs) => wallMs - offsetMs,
});

export const UTC_ZONE = createFixedZone(0, 'UTC');

export const createIanaZone = (name) =>
  createZone(name, (epochMs) => Math.round(tzOffset(name, new Date(epochMs)) * MINUTE_MS));

/** Reads a STANDARD or DAYLIGHT component. Returns null if a required property is invalid. */
function readObservance(component) {
  const start = parseDateTime(getText(component, 'DTSTART') ?? '');
  const offsetToMs = parseUtcOffset(getText(component, 'TZOFFSETTO'));
  if (!start || offsetToMs === null) return null;
  const additionalStarts = listProperties(component, 'RDATE').flatMap(({ value }) =>
    value.split(',').flatMap((text) => parseDateTime(text) ?? []),
  );
  return {
    starts: [start, ...additionalStarts].map(({ wallMs }) => wallMs),
    rule: parseRecurrenceRule(getText(component, 'RRULE') ?? ''),
    offsetFromMs: parseUtcOffset(getText(component, 'TZOFFSETFROM')) ?? offsetToMs,
    offsetToMs,
  };
}

function listTransitions({ starts, rule, offsetFromMs, offsetToMs }, horizonMs, countSteps) {
  const [startMs] = starts;
  const untilMs = rule?.until ? rule.until.wallMs + DAY_MS : Infinity;
  const range = { startMs, fromMs: startMs, toMs: Math.min(horizonMs, untilMs), countSteps };
  return [...starts, ...(rule ? expandRecurrenceRule(rule, range) : [])].map((wallMs) => ({
    epochMs: wallMs - offsetFromMs,
    offsetFromMs,
    offsetToMs,
  }));
}

/** Returns the zone that a VTIMEZONE component defines, or null if it has no valid observance. */
export function createDefinedZone(component, { name, countSteps }) {
  const observances = component.children.flatMap((child) => readObservance(child) ?? []);
  if (observances.length === 0) return null;
  let horizonMs = -Infinity;
  let transitions;

  return createZone(name, (epochMs) => {
    if (epochMs + DAY_MS > horizonMs) {
      horizonMs = epochMs + TRANSITION_LOOKAHEAD_MS;
      transitions = observances
        .flatMap((observance) => listTransitions(observance, horizonMs, countSteps))
        .sort((first, second) => first.epochMs - second.epochMs);
    }
    const index = transitions.findLastIndex((transition) => transition.epochMs <= epochMs);
    countSteps((transitions.length - index) * STEP_COSTS.transitionScan);
    return index >= 0 ? transitions[index].offsetToMs : transitions[0].offsetFromMs;
  });
}
