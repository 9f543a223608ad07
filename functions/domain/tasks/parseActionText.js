import { MAX_TITLE_LENGTH } from '../fields.js';
import { parseQuickAdd } from '../parseQuickAdd.js';

/** An action item has a due date, and no field for any other phrase. */
export const ACTION_ITEM_MATCH_KINDS = ['date', 'time'];

/**
 * Returns `{ title, schedule, matches }` of a typed or spoken action. `options` is that of
 * `parseQuickAdd`. A `text` that is only a date is also the title.
 */
export function parseActionText(text, options) {
  const { title, date, time, recurrenceRule, matches } = parseQuickAdd(text, options);
  return {
    title: (title || text).slice(0, MAX_TITLE_LENGTH),
    schedule: { date, time, recurrenceRule },
    matches,
  };
}
