/**
 * Splits iCalendar text into components. `ICAL.parse` rejects a whole file for one malformed line,
 * so lines are stored as text, and ical.js parses only those that are read.
 */
import ICAL from 'ical.js';
import { appendToGroup } from './appendToGroup.js';
import { createCalendarError } from './limits.js';

/** Declares no value types, so ical.js returns each value as it is written. */
const RAW_DESIGN_SET = { property: {}, param: ICAL.design.icalendar.param, value: {} };

/** These never nest, so one that lacks its END line ends where the next begins. */
const TOP_LEVEL_COMPONENT_NAMES = ['VEVENT', 'VTODO', 'VJOURNAL', 'VFREEBUSY', 'VTIMEZONE'];

const MAX_NESTING_DEPTH = 16;
/** Several times the longest stored field. Unescaping takes memory for each escape. */
const MAX_TEXT_LENGTH = 100_000;
const HTML_DOCUMENT_PATTERN = /^\s*<(!doctype|html)/i;

function unfoldLines(text) {
  const lines = [];
  for (const line of text.trim().split(/[\r\n]+/)) {
    if (line[0] === ' ' || line[0] === '\t') lines[lines.length - 1] += line.slice(1);
    else lines.push(line);
  }
  return lines;
}

/**
 * Returns `{ calendar, events, timeZones }`. Concatenated calendars are merged, and `calendar` is
 * the first VCALENDAR, or null if the events have none. Throws `invalid_feed` or `truncated_feed`.
 */
export function parseCalendar(text) {
  const components = [];
  const stack = [];
  const closeComponent = (name) => {
    const index = stack.findLastIndex((component) => component.name === name);
    if (index >= 0) stack.length = index;
  };

  for (const line of HTML_DOCUMENT_PATTERN.test(text) ? [] : unfoldLines(text)) {
    const separatorIndex = line.search(/[;:]/);
    if (separatorIndex < 0) continue;
    const name = line.slice(0, separatorIndex).trim().toUpperCase();

    if (name === 'BEGIN' || name === 'END') {
      const componentName = line
        .slice(separatorIndex + 1)
        .trim()
        .toUpperCase();
      if (name === 'END') {
        closeComponent(componentName);
        continue;
      }
      if (TOP_LEVEL_COMPONENT_NAMES.includes(componentName)) {
        TOP_LEVEL_COMPONENT_NAMES.forEach(closeComponent);
      }
      if (stack.length === MAX_NESTING_DEPTH) {
        throw createCalendarError('invalid_feed', `Nesting depth exceeds ${MAX_NESTING_DEPTH}`);
      }
      const component = { name: componentName, linesByName: new Map(), children: [] };
      stack.at(-1)?.children.push(component);
      stack.push(component);
      components.push(component);
    } else if (stack.length > 0) {
      appendToGroup(stack.at(-1).linesByName, name, line);
    }
  }

  const listComponents = (name) => components.filter((component) => component.name === name);
  const [calendar = null] = listComponents('VCALENDAR');
  const events = listComponents('VEVENT');
  if (!calendar && events.length === 0) {
    throw createCalendarError('invalid_feed', 'Text has no VCALENDAR or VEVENT component');
  }
  if (stack.length > 0) {
    throw createCalendarError('truncated_feed', 'Text ends before the END line of a component');
  }
  return { calendar, events, timeZones: listComponents('VTIMEZONE') };
}

export const hasProperty = (component, name) => component.linesByName.has(name);

/** Returns `[{ parameters, type, value }]` without the malformed lines. Keys are lower case. */
export function listProperties(component, name) {
  return (component.linesByName.get(name) ?? []).flatMap((line) => {
    try {
      const [, parameters, type, value] = ICAL.parse.property(line, RAW_DESIGN_SET);
      return { parameters, type, value: value.trim() };
    } catch {
      return [];
    }
  });
}

export const unescapeText = (text) =>
  text.replace(/\\([\\;,nN])/g, (_, character) => (/n/i.test(character) ? '\n' : character));

/** Returns the trimmed text of the first `name` property, or null if it is absent or empty. */
export function getText(component, name) {
  const [property] = listProperties(component, name);
  return (property && unescapeText(property.value.slice(0, MAX_TEXT_LENGTH)).trim()) || null;
}
