import { toLocalDateTime } from './dates.js';
import { buildTitle } from './quickAdd/buildTitle.js';
import { UNREAD } from './quickAdd/grammar.js';
import { findPhrase } from './quickAdd/phrases.js';
import { resolveSchedule } from './quickAdd/resolveSchedule.js';
import { tokenize } from './quickAdd/tokenize.js';
import { MAX_TAG_COUNT } from './tasks/collections.js';
import { hasTag } from './tasks/tags.js';

/** A longer text is all title: it is parsed on each keystroke, and no title of that size is valid. */
const MAX_PARSED_LENGTH = 2000;

/** Adds a phrase's `value` to `fields`. Returns false when the phrase has to stay in the title. */
function addFields(fields, value) {
  if (value === UNREAD) return false;
  if (value.tag) {
    if (hasTag(fields.tags, value.tag)) return true;
    if (fields.tags.length === MAX_TAG_COUNT) return false;
    fields.tags.push(value.tag);
    return true;
  }
  const entries = Object.entries(value).filter(([, fieldValue]) => fieldValue !== undefined);
  if (entries.some(([name]) => name in fields)) return false;
  Object.assign(fields, Object.fromEntries(entries));
  return true;
}

/**
 * Reads the phrases of docs/quick-add.md from Spanish or English `text`. The rest is the title.
 *
 * `now` is a Date, an instant or epoch milliseconds. `date`, `time` and `endTime` are on the wall
 * clock of `timeZone`, and an `endTime` that is not after `time` is on the next day.
 * `matches` lists what was read as `{ kind, start, end }`, with offsets into `text` and a `kind` of
 * `date`, `time`, `recurrence`, `tag` or `priority`. Pass one in `ignoredRanges` to keep it as text.
 * With `matchKinds`, a phrase of any other kind stays in the title.
 */
export function parseQuickAdd(text, { now, timeZone, locale, ignoredRanges = [], matchKinds }) {
  const tokens = tokenize(text);
  for (const token of tokens) {
    token.isIgnored = ignoredRanges.some(
      ({ start, end }) => start < token.end && token.start < end,
    );
  }
  const nowMs = new Date(now).getTime();
  const { date: today, time: currentTime } = toLocalDateTime(nowMs, timeZone);
  const fields = { tags: [] };
  const context = { nowMs, today, currentTime, timeZone, language: locale.slice(0, 2), fields };
  const matches = [];

  let index = 0;
  while (index < tokens.length && text.length <= MAX_PARSED_LENGTH) {
    const phrase = findPhrase(tokens, index, context);
    const isReadable = phrase && (matchKinds?.includes(phrase.kind) ?? true);
    if (isReadable && addFields(fields, phrase.value)) {
      const phraseTokens = tokens.slice(index, phrase.endIndex);
      for (const token of phraseTokens) token.matchKind = phrase.kind;
      matches.push({ kind: phrase.kind, start: tokens[index].start, end: phraseTokens.at(-1).end });
    }
    index = phrase?.endIndex ?? index + 1;
  }

  return {
    title: buildTitle(tokens),
    ...resolveSchedule(fields, context),
    tags: fields.tags,
    priority: fields.priority ?? null,
    matches,
  };
}
