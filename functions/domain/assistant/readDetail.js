import { createWordSet } from '../text/createWordSet.js';
import { STOP_WORDS } from './stopWords.js';

const CALENDAR_NOUNS = createWordSet('meeting event appointment reunion evento cita');

/** The first pattern that matches folded text names the field. It captures the name of the item. */
const FIELD_PATTERNS = Object.entries({
  due: [
    'when (?:is|s) (.+) due',
    '(?:what|when) (?:is|s) the (?:deadline|due date) (?:for|of) (.+)',
    '(?:cuando vence|para cuando es|cual es (?:el plazo|la fecha limite) (?:del?|para)) (.+)',
  ],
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
  agenda: [
    '(?:what (?:is|s|was)(?: on)?|show|show me) the agenda (?:for|of) (.+)',
    '(?:cual (?:es|era)|que hay en|muestrame) el orden del dia (?:del?|para) (.+)',
  ],
  missingSignatures: [
    'who (?:has not|hasn t|still (?:has|needs) to) sign(?:ed)? (.+?)(?: yet)?',
    '(?:a )?quien(?:es)? (?:(?:le )?faltan? por firmar|no han? firmado)(?: todavia| aun)? (.+)',
  ],
  signatures: ['who (?:has |s )?signed (.+)', 'quien(?:es)? (?:han? firmado|firmo|firmaron) (.+)'],
  agreements: [
    'what (?:did we (?:agree|decide)(?: on| to)?|was (?:agreed|decided)|(?:are|were) the (?:agreements|decisions)) (?:in|at|from|of) (.+)',
    '(?:que (?:acordamos|decidimos|se acordo|se decidio)|cuales (?:son|fueron) los acuerdos) (?:en|del?) (.+)',
  ],
  sharedAgreements: [
    'what (?:(?:did|have) (?:we|i) (?:agreed?|decided?)(?: on)?|(?:was|has been) (?:agreed|decided)) with (.+)',
    '(?:que (?:acordamos|acorde|decidimos|hemos acordado|se (?:acordo|decidio|ha acordado))|en que (?:quedamos|quede)) con (.+)',
  ],
  actionItems: [
    'what (?:are|were) the action items (?:in|at|from|of) (.+)',
    '(?:cuales son las acciones|que acciones (?:hay|salieron)) (?:en|del?) (.+)',
  ],
  ownActionItems: [
    '(?:(?:what are|show|show me|list) )?my (?:open )?action items',
    '(?:what|which) action items (?:do i have|are assigned to me)',
    'do i have (?:any )?(?:open |pending )?action items',
    '(?:(?:cuales son|muestrame|dime) )?mis acciones(?: pendientes)?',
    '(?:que acciones tengo|tengo (?:acciones|alguna accion))(?: pendientes?| asignadas?)?',
  ],
  assignedActionItems: [
    'what does (.+) (?:have|need) to do',
    'what (?:are|were) (.+) s (?:open )?(?:action items|tasks)',
    '(?:what|which)(?: action items| tasks)? (?:is|s|are) assigned to (.+)',
    'que (?:acciones |tareas )?tiene (?:que hacer |pendientes? |asignad[oa]s? )(.+)',
    'que (?:acciones|tareas) tiene (.+)',
  ],
  tasks: [
    '(?:what|which|how many|show|show me|list)(?: tasks| s| is| are| do| i| have| my| the| open| still)* (?:tasks?|left|due|pending|to do)(?: are| is| do| i| have| there| left| open| to)* (?:in|for|on|tagged|with the tag) (.+)',
    '(?:que|cuantas|muestrame|dime)(?: me| mis| las| tareas| tengo| hay)* (?:tasks|tareas|quedan?|faltan?|vencen?|tengo pendiente|tengo que hacer)(?: tengo| hay| quedan| pendientes| por hacer)* (?:en|del?|(?:con|tienen) la etiqueta) (.+)',
  ],
  project: [
    '(?:what (?:is|s)(?: there)?|what do i have) in (.+)',
    '(?:what (?:is|s) the )?(?:status|progress) (?:of|on) (.+)',
    'how (?:is|s) (.+) (?:going|doing|coming along)',
    '(?:que (?:hay|tengo) en|como (?:va|vamos con|llevo)|(?:cual es el )?estado del?) (.+)',
    '(?:show me|show|muestrame) (.+)',
  ],
}).flatMap(([field, sources]) => sources.map((source) => [field, new RegExp(`^${source}$`)]));

/** Words that say what kind of item is meant, and so need not be in its name. */
const KIND_WORDS = createWordSet('minutes acta project proyecto next proxima proximo');
/** These are kind words only for a project. In "board meeting", the word is the name. */
const BOARD_WORDS = createWordSet('board tablero');

/** Returns the words of folded `words` that identify an item. */
export const listNameWords = (words) =>
  words.filter((word) => ![STOP_WORDS, CALENDAR_NOUNS, KIND_WORDS].some((set) => set.has(word)));

export const listProjectNameWords = (words) =>
  listNameWords(words).filter((word) => !BOARD_WORDS.has(word));

export const isTaskListField = (field) => ['tasks', 'project'].includes(field);

const MEETING_FIELDS = [
  'time',
  'location',
  'attendees',
  'agenda',
  'signatures',
  'missingSignatures',
  'agreements',
  'actionItems',
];
const POSITION_PATTERN =
  /^(?:(?:to|at|in|a|en|my|our|the|mi|la|nuestra) )*(?:(next|proxima|siguiente)|last|latest|ultima) (?:meeting|reunion)\b/;
const PRESENT_TENSE_PATTERN =
  /\b(?:is|s|do|does|will|es|sera|tengo|tenemos|empieza|vienen?|van?)\b/;
const LAST_MET_PATTERN =
  /^(?:when did (?:i|we) last (?:meet|see)|cuando (?:me reuni|nos reunimos)(?: por ultima vez)? con) (.+?)(?: por ultima vez)?$/;

/**
 * Reads a question about one field of a named item, from its folded `text`. Returns
 * `{ field, subject, position, isPast, hasCalendarNoun }` or null. `position` is `next` or
 * `last` for such a meeting, or null. Only those and `ownActionItems` can have an empty `subject`.
 */
export function readDetail(question) {
  const text = question.replace(LAST_MET_PATTERN, 'when was my last meeting with $1');
  const [field, pattern] = FIELD_PATTERNS.find(([, candidate]) => candidate.test(text)) ?? [];
  if (!field) return null;
  const name = text.match(pattern)[1] ?? '';
  const positionMatch = MEETING_FIELDS.includes(field) && name.match(POSITION_PATTERN);
  const position = positionMatch ? (positionMatch[1] ? 'next' : 'last') : null;
  // The schedule answers when the next meeting is.
  if (field === 'time' && position === 'next') return null;
  const words = (position ? name.replace(POSITION_PATTERN, '') : name).split(' ').filter(Boolean);
  const subject = (isTaskListField(field) ? listProjectNameWords : listNameWords)(words).join(' ');
  // "My last meeting with him" is about someone in the conversation.
  if (!subject && words.some((word) => ['with', 'con'].includes(word))) return null;
  if (!subject && !position && field !== 'ownActionItems') return null;
  return {
    field,
    subject,
    position,
    isPast: !PRESENT_TENSE_PATTERN.test(text),
    hasCalendarNoun: words.some((word) => CALENDAR_NOUNS.has(word)),
  };
}
