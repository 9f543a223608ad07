import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { STEP_COSTS } from './limits.js';
import { getText } from './parseCalendar.js';
import { parseUtcOffset } from './values.js';
import { createDefinedZone, createFixedZone, createIanaZone } from './zones.js';

const MAX_TZID_LENGTH = 200;

const IANA_NAMES_BY_WINDOWS_NAME = new Map(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);
const IANA_NAMES_BY_CITY = new Map(
  Intl.supportedValuesOf('timeZone').map((name) => [
    name.split('/').at(-1).replaceAll('_', ' ').toLowerCase(),
    name,
  ]),
);

function findIanaName(name) {
  if (!/^[a-z]/i.test(name)) return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** Matches IANA and Windows names. Abbreviations such as `BST` and `IST` are ambiguous. */
function findStandardName(tzid) {
  const name = IANA_NAMES_BY_WINDOWS_NAME.get(tzid.toLowerCase()) ?? tzid;
  return name.includes('/') ? findIanaName(name) : null;
}

/**
 * Infers an IANA name from a prefixed one (`/mozilla.org/20070129_1/America/New_York`) or from a
 * Windows display name (`(UTC+01:00) Brussels, Madrid`, `Eastern Time (US & Canada)`).
 */
function inferIanaName(tzid) {
  const segments = tzid.split('/');
  const label = tzid
    .replace(/\([^)]*\)/g, '')
    .trim()
    .toLowerCase();
  return (
    findStandardName(segments.slice(-3).join('/')) ??
    findStandardName(segments.slice(-2).join('/')) ??
    findStandardName(label.replace(/( standard| daylight)? time( \d+)?$/, ' standard time')) ??
    label
      .split(/[,/]/)
      .map((city) => IANA_NAMES_BY_CITY.get(city.trim()))
      .find(Boolean) ??
    null
  );
}

function inferZone(tzid) {
  const name = inferIanaName(tzid) ?? findIanaName(tzid);
  if (name) return createIanaZone(name);
  const offsetMs = parseUtcOffset(/(?:^|UTC|GMT) ?([+-][\d:]+)/i.exec(tzid)?.[1]);
  return offsetMs === null ? null : createFixedZone(offsetMs);
}

/**
 * Returns `resolveZone(tzid)`, which gives a zone or null. A standard name takes precedence over
 * the file's VTIMEZONE, because producers often write only the rules of the current year.
 */
export function createZoneResolver(timeZoneComponents, countSteps) {
  const componentsByTzid = new Map(
    timeZoneComponents.map((component) => [getText(component, 'TZID'), component]),
  );
  const zonesByTzid = new Map();

  function findZone(tzid) {
    countSteps(STEP_COSTS.zoneLookup);
    if (tzid.length > MAX_TZID_LENGTH) return null;
    const standardName = findStandardName(tzid);
    const component = componentsByTzid.get(tzid);
    // TZID is case-sensitive: `Europe/lisbon` may define other rules than `Europe/Lisbon`.
    const differsInCase =
      standardName !== tzid && standardName?.toLowerCase() === tzid.toLowerCase();
    if (standardName && !(component && differsInCase)) return createIanaZone(standardName);
    const definedZone =
      component &&
      createDefinedZone(component, { name: standardName ? null : inferIanaName(tzid), countSteps });
    return definedZone ?? inferZone(tzid);
  }

  return (tzid) => {
    if (!zonesByTzid.has(tzid)) zonesByTzid.set(tzid, findZone(tzid));
    return zonesByTzid.get(tzid);
  };
}
