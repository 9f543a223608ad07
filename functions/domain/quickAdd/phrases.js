import { MAX_TAG_LENGTH, TASK_PRIORITIES } from '../tasks/collections.js';
import { DATE_RULES } from './dateRules.js';
import { compileGrammar, createMatcher, UNREAD } from './grammar.js';
import { NUMBER_RULES } from './numberRules.js';
import { RECURRENCE_RULES } from './recurrenceRules.js';
import { TIME_RULES } from './timeRules.js';
import { PRIORITY_INDEXES } from './vocabulary.js';

/** A tag has a letter, because `#123` is a reference. */
function readTag({ text }) {
  if (!text.startsWith('#')) return null;
  const tag = text.slice(1).normalize('NFC');
  const isTag = tag.length <= MAX_TAG_LENGTH && !/[#"“”«»[\]]/.test(tag) && /[^\d/-]/.test(tag);
  return isTag ? { tag } : null;
}

function readPriority({ key }) {
  const priority = key.startsWith('!') && TASK_PRIORITIES[PRIORITY_INDEXES.get(key.slice(1))];
  return priority ? { priority } : null;
}

/** Phrases that contain a date or a time but mean something else, or that no result can express. */
const UNREAD_PATTERNS = [
  'at once',
  'hoy en|por dia|hoy',
  'este|this mar|sun',
  'el|on? <weekday> ,|/|y|and|& <weekdayList>',
  'el? <weekday> pasado|santo|anterior',
  'el? <weekday> de la semana pasada',
  'on? <weekday> of? last week',
  '<datePreposition>? <date> o|or|y|and|al|to|- <date>',
  '<datePreposition>? el|the? <digits> st|nd|rd|th? o|or|y|and|al <calendarDate>',
  '<within>? <number> <workdays>',
  '<within> <count> <period> y|and a? medio|media|half',
  '<within> <count> <period> antes|despues|before|after',
  'on|el|los|every|cada? the? first|third|fourth|last|primer|segundo|tercer|ultimo? <weekday> de|del|of the|cada|every|each? mes|month',
  'on|el? the? <endOf> cada|every|each <period>',
  '<recurrence> excepto|menos|salvo|except|but el|los|on? <weekdaySet>',
  '<time> utc|gmt|cet|cest|bst|est|edt|et|cst|pst|pdt|pt',
];

const GRAMMAR = compileGrammar({
  ...NUMBER_RULES,
  ...DATE_RULES,
  ...TIME_RULES,
  ...RECURRENCE_RULES,
  tagPhrase: readTag,
  priorityPhrase: readPriority,
  unreadPhrase: UNREAD_PATTERNS.map((pattern) => [pattern, () => UNREAD]),
});

/** The rule of a kind is named `<kind>Phrase`. Between phrases of one length, the first kind wins. */
const PHRASE_KINDS = ['tag', 'priority', 'recurrence', 'unread', 'date', 'time'];

/**
 * Returns the longest `{ kind, value, endIndex }` that starts at `startIndex`, or null.
 * `value` is `UNREAD` or the fields that the phrase sets.
 */
export function findPhrase(tokens, startIndex, context) {
  const { isWordStart, key } = tokens[startIndex];
  if (!isWordStart || !/^[a-z\d#!@]/.test(key)) return null;
  const matchRule = createMatcher(GRAMMAR, tokens, { ...context, phraseStartIndex: startIndex });
  let longestPhrase = null;
  for (const kind of PHRASE_KINDS) {
    for (const { value, endIndex } of matchRule(`${kind}Phrase`, startIndex)) {
      if (tokens[endIndex - 1].isWordEnd && endIndex > (longestPhrase?.endIndex ?? startIndex)) {
        longestPhrase = { kind, value, endIndex };
      }
    }
  }
  return longestPhrase;
}
