import { MAX_TITLE_LENGTH } from '../../../functions/domain/fields';
import { parseQuickAdd } from '../../../functions/domain/parseQuickAdd';

/** Returns `{ title, schedule }` of a spoken action. "By Friday" counts from the day of the recording. */
export function parseActionText({ createdAt, lang }, text, timeZone) {
  const { title, date, time, recurrenceRule } = parseQuickAdd(text, {
    now: createdAt,
    timeZone,
    locale: lang,
  });
  return {
    title: (title || text).slice(0, MAX_TITLE_LENGTH),
    schedule: { date, time, recurrenceRule },
  };
}
