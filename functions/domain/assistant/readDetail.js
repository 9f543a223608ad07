import { createWordSet } from '../text/createWordSet.js';
import { STOP_WORDS } from './stopWords.js';

const CALENDAR_NOUNS = createWordSet('meeting event appointment reunion evento cita');

/** The first pattern that matches folded text names the field. It captures the name of the item. */
const FIELD_PATTERNS = Object.entries({
  time: [
    '(?:when|what time|what day) (?:is|s|was|do (?:i|we) have) (.+)',
    '(?:when|what time) does (.+) (?:start|begin)',
    '(?:cuando|a que hora|que dia) (?:es|era|fue|sera|tengo|tenemos|empieza) (.+)',
  ],
  location: ['where (?:is|s|was) (.+)', 'donde (?:es|era|fue|sera|tengo|tenemos) (.+)'],
  attendees: [
    'who (?:(?:is|s|was) (?:coming|going|invited|attending|in|at)|attends|attended|will (?:attend|be)) (.+)',
    'quien(?:es)? (?:vienen?|van?|asisten?|asistio|asistieron|estuvo|estuvieron) (.+)',
  ],
  signatures: ['who (?:has |s )?signed (.+)', 'quien(?:es)? (?:han? firmado|firmo|firmaron) (.+)'],
  agreements: [
    'what (?:did we (?:agree|decide)(?: on| to)?|was (?:agreed|decided)|(?:are|were) the (?:agreements|decisions)) (?:in|at|from|of) (.+)',
    '(?:que (?:acordamos|decidimos|se acordo|se decidio)|cuales (?:son|fueron) los acuerdos) (?:en|del?) (.+)',
  ],
  actionItems: [
    'what (?:are|were) the action items (?:in|at|from|of) (.+)',
    '(?:cuales son las acciones|que acciones (?:hay|salieron)) (?:en|del?) (.+)',
  ],
  ownActionItems: [
    '(?:(?:what are|show|show me|list) )?my (?:open )?action items',
    'what action items do i have',
    '(?:(?:cuales son|muestrame|dime) )?mis acciones(?: pendientes)?',
    'que acciones tengo(?: pendientes| asignadas)?',
  ],
  tasks: [
    '(?:what|which|show|show me|list)(?: s| is| are| do| i| have| my| the| open| still)* (?:tasks?|left|due|pending|to do)(?: are| is| do| i| have| there| left| open| to)* (?:in|for|on|tagged|with the tag) (.+)',
    '(?:que|muestrame|dime)(?: me| mis| las)* (?:tareas|quedan?|faltan?|vencen?|tengo pendiente|tengo que hacer)(?: tengo| hay| quedan| pendientes| por hacer)* (?:en|del?|(?:con|tienen) la etiqueta) (.+)',
  ],
}).flatMap(([field, sources]) => sources.map((source) => [field, new RegExp(`^${source}$`)]));

/** Words that say what kind of item is meant, and so need not be in its name. */
const KIND_WORDS = createWordSet(
  'minutes acta project proyecto board tablero next proxima proximo',
);

/** Returns the words of folded `words` that identify an item. */
export const listNameWords = (words) =>
  words.filter((word) => ![STOP_WORDS, CALENDAR_NOUNS, KIND_WORDS].some((set) => set.has(word)));

/**
 * Reads a question about one field of a named item, from its folded `text`. Returns
 * `{ field, subject, hasCalendarNoun }` or null. Only `ownActionItems` has an empty `subject`.
 */
export function readDetail(text) {
  const [field, pattern] = FIELD_PATTERNS.find(([, candidate]) => candidate.test(text)) ?? [];
  if (!field) return null;
  const words = text.match(pattern)[1]?.split(' ') ?? [];
  const subject = listNameWords(words).join(' ');
  if (!subject && field !== 'ownActionItems') return null;
  return { field, subject, hasCalendarNoun: words.some((word) => CALENDAR_NOUNS.has(word)) };
}
