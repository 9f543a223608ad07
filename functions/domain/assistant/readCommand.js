import { MAX_TITLE_LENGTH } from '../fields.js';
import { readAttendeeNames } from '../meetings/resolveAttendees.js';
import { parseQuickAdd } from '../parseQuickAdd.js';
import { NUMBERS } from '../quickAdd/vocabulary.js';
import { MAX_DESCRIPTION_LENGTH } from '../tasks/collections.js';

const DEFAULT_DURATION_MINUTES = 60;
const DAY_MINUTES = 24 * 60;

const WORD_END = '(?![\\p{L}\\p{N}])';
const COURTESY =
  "(?:(?:please|por favor|(?:can|could|would) you|(?:me )?(?:puedes|podr[ií]as)|i (?:want|need) to|i['’]d like to|let['’]s|quiero|necesito|hey|ok|okay|oye|vale|and|y|also|tambi[eé]n|now|ahora)[, ]+)*";
const CREATE_VERB =
  '(?:create|add|make|set up|set|new|cr[eé]a(?:r|me)?|a[nñ][aá]d(?:e|ir|eme)|agrega(?:r)?|ap[uú]nta(?:r|me)?|an[oó]ta(?:r|me)?|pon(?:er|me)?|haz|nuev[ao])';
const ADD_VERB = '(?:add|put|a[nñ][aá]d(?:e|ir|eme)|agrega(?:r)?|pon(?:er)?)';
const SCHEDULE_VERB =
  '(?:schedule|book|arrange|organi[sz]e|programa(?:r|me)?|agenda(?:r|me)?|convoca(?:r)?|organiza(?:r)?|fija(?:r)?|monta(?:r)?)';
const ARTICLE = '(?:(?:me )?(?:an?|una?|another|otra) )';
const NEW = '(?:(?:new|nuev[ao]) )?';
const MEETING_NOUN = '(?:meeting|call|reuni[oó]n|llamada|videollamada)';
const QUESTION_WORD =
  '(?:what|when|where|who|why|how|which|if|of|qué|cu[aá]l|cu[aá]ndo|cu[aá]nto|d[oó]nde|qui[eé]n|c[oó]mo|lo que)';

/** Each pattern captures the text that describes the new item. */
const createPattern = (source) => new RegExp(`^[\\s¿¡]*${COURTESY}${source}`, 'isu');

const TASK_PATTERNS = [
  `${CREATE_VERB} ${ARTICLE}?(?:la )?${NEW}(?:task|to-?do|reminder|tarea|recordatorio)${WORD_END}(.*)`,
  `(?:remind me|don['’]?t (?:let me )?forget|recu[eé]rdame|recordarme|av[ií]same) (?!${QUESTION_WORD}${WORD_END})(.*)`,
  `(?:add|put|a[nñ]ade|a[nñ]adir|agrega) (.+?) (?:to|on|a) (?:my|the|mis?|las?) (?:tasks?|to-?do|list|tareas|lista)(?: list| de tareas)?${WORD_END}(.*)`,
  `${ADD_VERB} (.+ (?:to|in|al|en el) (?:.+ )?(?:project|proyecto)${WORD_END}.*)`,
  '(?:task|to-?do|tarea): (.*)',
  '(?:ap[uú]nta(?:me)?|an[oó]ta(?:me)?) (?!una reuni[oó]n)(.*)',
].map(createPattern);

/** A statement of something to do is a command only when it has a date and asks nothing. */
const OBLIGATION_PATTERN = createPattern(
  `(?:i (?:need|have) to|tengo que|hay que) (?!.*(?:\\?|\\b(?:know|see|saber|ver)\\b))(.*)`,
);

const MEETING_PATTERNS = [
  `(?:${CREATE_VERB}|${SCHEDULE_VERB}|plan) ${ARTICLE}?${NEW}(${MEETING_NOUN}${WORD_END}.*)`,
  `${CREATE_VERB} ${ARTICLE}${NEW}((?:\\S+ ){1,3}meeting${WORD_END}.*)`,
  `${SCHEDULE_VERB} ${ARTICLE}${NEW}(.*)`,
  '(?:schedule|book|programa|convoca) (?:the|la|el) (.*)',
].map(createPattern);

/** "Meeting with Jon" is a command only when it has a time, is not past and asks nothing. */
const VERBLESS_MEETING_PATTERN = createPattern(
  `(?!.*(?:\\?|\\b(?:what|yesterday|last|qué|ayer)${WORD_END}))((?:${MEETING_NOUN}|meet|reunirme|quedar) (?:.+ )?(?:with|con) .*)`,
);

/** Requests to change an item, or to create one of a kind that has no confirm card. */
const UNSUPPORTED_PATTERNS = [
  `${CREATE_VERB} ${ARTICLE}${NEW}(?:note|project|event|script|nota|proyecto|evento|gui[oó]n)${WORD_END}`,
  '(?:reschedule|postpone|delete|rename|aplaza|posp[oó]n|reprograma|borra|elimina|renombra) [^?]+$',
  '(?:cancel|remove|cancela|quita) (?:the|my|el|la|mi) [^?]+$',
  '(?:complete|finish|close|completa|termina|cierra) (?:the|my|la|mi) (?:task|tarea) [^?]+$',
  '(?:send|write|env[ií]a|manda|escribe)(?:le)? (?:an?|the|una?|las?) (?:e-?mail|message|invitations?|correo|mensaje|invitaci[oó]n(?:es)?) ',
  '(?:invite|invita a|assign|asigna) [^?]+ (?:to|al?) [^?]+$',
  `${ADD_VERB} [^?]+ (?:to the|a la) (?:[^?]+ )?(?:meeting|agenda|note|reuni[oó]n|nota)${WORD_END}`,
  '(?:move|change (?:the|my)|mueve|cambia) [^?]+ (?:to|al?|para) [^?]+$',
  '(?:mark|marca) [^?]+ (?:as|como) (?:done|completed?|hech[ao]|completad[ao])',
].map(createPattern);

const TITLE_PREFIX_PATTERN =
  /^(?!(?:to|for|para) (?:(?:the|el) )?(?:project|proyecto) )(?:to|for|about|that says|that|called|named|titled|para|de|que diga|que|titulada|llamada(?! (?:al?|con|de) ))(?: |$)/i;
const DURATION_PATTERN =
  /\b(?:(?:for|de|durante) )?(?<!(?:in|en|las?|at) |[:.\d])(half an|media|an?|\d{1,3}|una|dos|tres|one|two|three)[ -](hours?|horas?|minutes?|minutos|mins?)\b/i;
const GENERIC_HEAD_PATTERN = new RegExp(
  `^${MEETING_NOUN}(?:[:,]| (?:about|to discuss|to|on|for|re|regarding|called|sobre|para hablar del?|para|acerca del?))(?: (?:the|el|la|los|las))? (?=.)`,
  'iu',
);

function matchCommand(text, patterns) {
  const match = patterns.map((pattern) => text.match(pattern)).find(Boolean);
  return match
    ?.slice(1)
    .join('')
    .replace(/^[\s:,.–—-]+/, '')
    .replace(/[\s.?]+$/, '')
    .replace(/,? (?:please|por favor)$/i, '');
}

export const isAddCommand = (text) => createPattern(`${ADD_VERB} `).test(text.normalize('NFC'));

export const removeTitlePrefix = (text) => text.replace(TITLE_PREFIX_PATTERN, '');

export const toTitle = (text) =>
  (text.charAt(0).toUpperCase() + text.slice(1)).slice(0, MAX_TITLE_LENGTH).trim();

function readTask(text, options) {
  const { title, date, time, recurrenceRule, tags, priority } = parseQuickAdd(text, options);
  const fullTitle = removeTitlePrefix(title);
  // Text that does not fit in the title is kept whole.
  const description =
    fullTitle.length > MAX_TITLE_LENGTH ? fullTitle.slice(0, MAX_DESCRIPTION_LENGTH) : '';
  return { title: toTitle(fullTitle), description, date, time, recurrenceRule, tags, priority };
}

function readDurationMinutes([, countText, unit]) {
  const word = countText.toLowerCase();
  const count = /^(half|media)/.test(word) ? 0.5 : (NUMBERS.get(word) ?? (Number(word) || 1));
  return Math.ceil(/^h/i.test(unit) ? count * 60 : count);
}

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function readMeeting(text, options) {
  const durationMatch = text.match(DURATION_PATTERN);
  const { title, date, time, endTime } = parseQuickAdd(text.replace(DURATION_PATTERN, ''), options);
  const rangeMinutes =
    endTime && (toMinutes(endTime) - toMinutes(time) + DAY_MINUTES) % DAY_MINUTES;
  const { names, subject } = readAttendeeNames(title);
  const isGeneric = new RegExp(`^${MEETING_NOUN}$`, 'iu').test(subject);
  return {
    title: toTitle(isGeneric ? title : subject.replace(GENERIC_HEAD_PATTERN, '')),
    date,
    time,
    durationMinutes:
      rangeMinutes ||
      (durationMatch ? readDurationMinutes(durationMatch) : DEFAULT_DURATION_MINUTES),
    attendeeNames: names,
  };
}

/**
 * Reads a request to create something. Returns `{ collection, fields }` or null.
 * `options` is that of `parseQuickAdd`.
 */
export function readCommand(text, options) {
  const line = text.normalize('NFC').replace(/\s+/g, ' ');
  const taskText = matchCommand(line, TASK_PATTERNS);
  if (taskText !== undefined) return { collection: 'tasks', fields: readTask(taskText, options) };
  const meetingText = matchCommand(line, MEETING_PATTERNS);
  if (meetingText !== undefined)
    return { collection: 'meetings', fields: readMeeting(meetingText, options) };
  const verblessText = matchCommand(line, [VERBLESS_MEETING_PATTERN]);
  const meeting = verblessText && readMeeting(verblessText, options);
  if (meeting?.time) return { collection: 'meetings', fields: meeting };
  const obligationText = matchCommand(line, [OBLIGATION_PATTERN]);
  const fields = obligationText && readTask(obligationText, options);
  return fields?.date ? { collection: 'tasks', fields } : null;
}

export const isUnsupportedCommand = (text) =>
  UNSUPPORTED_PATTERNS.some((pattern) => pattern.test(text.normalize('NFC')));
