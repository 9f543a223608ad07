import { createWordSet } from '../text/createWordSet.js';
import { listWords } from '../text/listWords.js';
import { isUnsupportedCommand, readCommand } from './readCommand.js';
import { readDetail } from './readDetail.js';
import { readPeriod } from './readPeriod.js';
import { STOP_WORDS } from './stopWords.js';

const TASK_WORDS = createWordSet(`task tasks due deadline deadlines overdue pending tarea tareas
  vence vencen vencia vencio vencimiento vencimientos entregar entregas pendiente pendientes vencida
  vencidas vencido atrasada atrasadas atrasado retrasadas`);
const OVERDUE_PATTERN = /\b(overdue|late|past due|(vencid|atrasad|retrasad)[oa]s?)\b/;
const PRIORITY_PATTERN =
  /\b(?:(urgent(?:es?)?)|(?:high|top) priority|important(?:es?)?|prioritarias|(?:prioridad alta|alta prioridad))\b/;
const TIME_QUESTION_PATTERN = /^(?:when|what time|cuando|a que hora)\b/;
const CALENDAR_WORDS =
  createWordSet(`meeting meetings event events appointment appointments calendar
  calls free busy reunion reuniones reuno evento eventos cita citas calendario llamadas libre ocupado
  ocupada`);
const AGENDA_WORDS = createWordSet('schedule agenda plate');
const DETAIL_WORDS = createWordSet('when where who why it cuando donde quien quienes');
const NEXT_WORDS = createWordSet('next proxima proximo siguiente');

/** Words that a schedule question can hold without being about anything else. */
const SCHEDULE_FILLERS = createWordSet(`show list tell give need got get look looks like up coming
  upcoming planned plan plans scheduled happening going open left still late work focus past time
  before until end rest morning afternoon evening first hey ok whats dime muestra muestrame ensename
  dame lista hacer toca queda quedan tuve tuvimos hubo previsto prevista previstas programado
  programadas planes abiertas proximas proximos antes fin final resto hora manana tarde noche primera
  pinta viene debo dia`);

const SUMMARY_PATTERN =
  /^(?:(?:please|por favor|can you|could you|me|puedes|podrias|and|y|now|ahora) )*(?:resume(?:me)?(?:l[oa])?|resumir(?:me)?(?:l[oa])?)\b|\b(?:summari[sz]e|summary|recap|sum (?:it )?up|brief me|key points|resumen|puntos clave|de que (?:trata|va))\b/;
const OUTCOME_PATTERN =
  /\b(?:agreed?|agreements|action items|acciones|decided?|decisions|discuss(?:ed)?|happened|say|said|acord(?:amos|o|aron)|acuerdos|decidi(?:mos|o|eron)|decisiones|habl(?:amos|o)|dij(?:e|o|imos)|paso)\b/;
const SUMMARY_FILLERS =
  createWordSet(`give create crea write make need want short brief quick most hazme haz dame
  escribe quiero necesito breve called titled titulada`);
const LATEST_WORDS = createWordSet('last latest recent previous ultima ultimo reciente anterior');
const COLLECTION_PATTERNS = Object.entries({
  voiceNotes: /\b(?:voice (?:notes?|memo)|recordings?|audio|notas? de voz|grabacion(?:es)?)\b/,
  meetings: /\b(?:meetings?|minutes|reunion(?:es)?|actas?)\b/,
  notes: /\b(?:notes?|notas?)\b/,
  scripts: /\b(?:script|presentation|guion|presentacion)\b/,
});

const HELP_PATTERN =
  /^(?:hi|hello|hey|help|good (?:morning|afternoon|evening)|what can you do|hola|ayuda|buen[oa]s(?: dias| tardes| noches)?|que (?:puedes|sabes) hacer)$/;
const THANKS_PATTERN = /^(?:(?:ok|great|vale|muchas|many) )?(?:thanks|thank you|gracias)$/;
const CONTINUATION_PATTERN = /^(?:and|what about|how about|y)\b/;
const REFERENCE_PATTERN =
  /\b(?:it|its|that|those|they|them|their|he|him|his|she|her|more|else|eso|esa|ese|ello|ella|ellos|ellas|alli|su|sus|mas)\b/;

function readSummary(text, period) {
  const [collection = null, collectionPattern = ''] =
    COLLECTION_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  const words = listWords(
    text.replace(SUMMARY_PATTERN, '').replace(OUTCOME_PATTERN, '').replace(collectionPattern, ''),
  );
  const subjectWords = words.filter(
    (word) => ![STOP_WORDS, SUMMARY_FILLERS, LATEST_WORDS].some((wordSet) => wordSet.has(word)),
  );
  const isLatest = words.some((word) => LATEST_WORDS.has(word));
  const subject = subjectWords.join(' ');
  if (SUMMARY_PATTERN.test(text)) return { type: 'summary', collection, period, isLatest, subject };
  // "What did we agree in yesterday's meeting?" names an item and no topic.
  const isOutcome = OUTCOME_PATTERN.test(text) && collection && !subject && (period || isLatest);
  return isOutcome ? { type: 'summary', collection, period, isLatest, subject } : null;
}

function readPriorities(text) {
  const match = text.match(PRIORITY_PATTERN);
  if (!match) return null;
  return match[1] ? ['urgent'] : ['high', 'urgent'];
}

function readSchedule(text, period, previousIntent) {
  const [head, personText = ''] = text.replace(PRIORITY_PATTERN, 'tasks').split(/\b(?:with|con)\b/);
  const words = listWords(head);
  const hasWord = (wordSet) => words.some((word) => wordSet.has(word));
  const knownWords = [
    STOP_WORDS,
    SCHEDULE_FILLERS,
    TASK_WORDS,
    CALENDAR_WORDS,
    AGENDA_WORDS,
    NEXT_WORDS,
  ];
  const isKnown = (word) => knownWords.some((wordSet) => wordSet.has(word));
  // "When is the budget meeting tomorrow?" names an item of the schedule by a word of its own.
  const canNameItem = period && hasWord(CALENDAR_WORDS) && TIME_QUESTION_PATTERN.test(head);
  if (!canNameItem && !words.every(isKnown)) return null;

  const asksForTasks = hasWord(TASK_WORDS) || /\b(to do|(que|por) hacer)\b/.test(head);
  const asksForCalendar = hasWord(CALENDAR_WORDS);
  const isNextOnly = !period && hasWord(NEXT_WORDS);
  // "When is it due?" is about one item of the conversation.
  if (!period && !isNextOnly && hasWord(DETAIL_WORDS)) return null;
  const inherited =
    previousIntent?.type === 'schedule' && CONTINUATION_PATTERN.test(text) ? previousIntent : {};
  if (!period && !asksForTasks && !asksForCalendar && !hasWord(AGENDA_WORDS)) return null;

  const namedScope = asksForTasks ? 'tasks' : 'calendar';
  return {
    type: 'schedule',
    scope:
      asksForTasks === asksForCalendar ? (!asksForTasks && inherited.scope) || 'all' : namedScope,
    period: period ?? inherited.period ?? null,
    isOverdueOnly: !period && OVERDUE_PATTERN.test(head),
    isNextOnly,
    priorities: readPriorities(text),
    subject: [...words, ...listWords(personText)].filter((word) => !isKnown(word)).join(' '),
  };
}

/** Only a list of tasks takes a period. In any other question those words can be part of a title. */
function readPeriodDetail(text, remainderText, period) {
  const taskDetail = readDetail(remainderText.replace(/\b(?:this|esta|este) /, ''));
  if (taskDetail?.field === 'tasks') return { ...taskDetail, period };
  const detail = readDetail(text);
  return detail && { ...detail, period: null };
}

/**
 * Classifies a member's message. `options` is that of `parseQuickAdd`, with the `previousIntent` of
 * the conversation if there is one. The result has a `type`:
 *
 * - `command`: `{ collection, fields }` of an item to propose
 * - `schedule`: `{ scope, period, isOverdueOnly, isNextOnly, priorities, subject }`; `scope` is `tasks`,
 *   `calendar` or `all`
 * - `summary`: `{ collection, period, isLatest, subject }` of the item to summarize
 * - `notice`: `{ notice }`, a fixed reply
 * - `question`: `{ isFollowUp, detail }`; `detail` is a `readDetail` result with a `period`, or null
 */
export function readIntent(message, { previousIntent, ...options }) {
  const command = readCommand(message, options);
  if (command) return { type: 'command', ...command };

  const text = listWords(message).join(' ');
  if (HELP_PATTERN.test(text)) return { type: 'notice', notice: 'help' };
  if (isUnsupportedCommand(message)) return { type: 'notice', notice: 'unsupported_command' };
  if (THANKS_PATTERN.test(text)) return { type: 'notice', notice: 'thanks' };

  const { period, remainder } = readPeriod(message, options);
  const remainderText = listWords(remainder).join(' ');
  const summary = readSummary(remainderText, period);
  const isPeriodSummary = summary?.period && !summary.collection;
  const schedule =
    (!summary || isPeriodSummary) &&
    readSchedule(summary ? summary.subject : remainderText, period, previousIntent);
  if (schedule) return { ...schedule, isSummary: Boolean(summary) };
  const isFollowUp = CONTINUATION_PATTERN.test(text) || REFERENCE_PATTERN.test(text);
  return (
    summary ?? {
      type: 'question',
      isFollowUp,
      detail: readPeriodDetail(text, remainderText, period),
    }
  );
}
