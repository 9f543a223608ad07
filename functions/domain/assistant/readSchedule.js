import { addDays } from '../dates.js';
import { createWordSet } from '../text/createWordSet.js';
import { listWords } from '../text/listWords.js';
import { readTaskFilters } from './readTaskFilters.js';
import { STOP_WORDS } from './stopWords.js';

const RECENT_DAY_COUNT = 7;

const TASK_WORDS = createWordSet(`task tasks due deadline deadlines pending tarea tareas
  vence vencen vencia vencio vencimiento vencimientos entregar entregas pendiente pendientes`);
const TIME_QUESTION_PATTERN = /^(?:when|what time|cuando|a que hora)\b/;
const CALENDAR_WORDS =
  createWordSet(`meeting meetings event events appointment appointments calendar
  calls free busy available reunion reuniones reuno evento eventos cita citas calendario llamadas libre ocupado
  ocupada disponible`);
const AGENDA_WORDS = createWordSet('schedule agenda plate');
const DETAIL_WORDS = createWordSet('when where who why it cuando donde quien quienes');
const NEXT_WORDS = createWordSet('next proxima proximo siguiente');

/** Words that a schedule question can hold without being about anything else. */
const SCHEDULE_FILLERS = createWordSet(`show list tell give need got get look looks like up coming
  upcoming planned plan plans scheduled happening going open left still work focus past time
  before until end rest morning afternoon evening first hey ok whats dime muestra muestrame ensename
  dame lista hacer toca queda quedan tuve tuvimos hubo previsto prevista previstas programado
  programadas planes abiertas proximas proximos antes fin final resto hora manana tarde noche primera
  pinta viene debo dia start starts starting
  empiezo empieza slot slots hueco huecos tiempo nada`);

const KNOWN_WORD_SETS = [
  STOP_WORDS,
  SCHEDULE_FILLERS,
  TASK_WORDS,
  CALENDAR_WORDS,
  AGENDA_WORDS,
  NEXT_WORDS,
];

export const CONTINUATION_PATTERN = /^(?:and|what about|how about|y)\b/;
const FREE_TIME_PATTERN = /\b(?:free|available|libre|disponible|huecos?)\b/;
const OWN_TIME_PATTERN = /\b(?:i|my|me|time|slots?|estoy|tengo|mi|tiempo|huecos?)\b/;
/** "Is that urgent?" and "What did he do?" are about something or someone in the conversation. */
const THIRD_PERSON_PATTERN =
  /^(?:(?:is|was) (?:it|that)|es|eso)\b|\b(?:is|was|did|does|has) (?:he|she)\b/;
const ACTIVITY_PATTERN =
  /^(?:what (?:did (?:i|we) (?:do|work on)|have (?:i|we) (?:done|been doing))|que (?:hice|hicimos|(?:he|hemos) hecho)|en que (?:trabaje|he trabajado))\b/;
const WHAT_IS_NEXT_PATTERN =
  /^(?:what (?:s |is |do i have )?(?:up )?next|que (?:tengo|toca|viene) (?:ahora|despues|luego)|que es lo (?:proximo|siguiente))$/;
const WHERE_TO_START_PATTERN =
  /^(?:what should i (?:do|work on|focus on)(?: first| next| now)?|where (?:do|should) i start|por donde empiezo|que (?:hago|deberia hacer)(?: primero| ahora)?)$/;

const EMPTY_SCHEDULE = {
  type: 'schedule',
  scope: 'all',
  period: null,
  isNextOnly: false,
  isFreeTime: false,
  subject: '',
};

const isKnown = (word) => KNOWN_WORD_SETS.some((wordSet) => wordSet.has(word));

const getDaysUpTo = (today, dayCount) => ({
  startDate: addDays(today, 1 - dayCount),
  endDate: addDays(today, 1),
});

/** It has no subject and no filter, because every item of the period takes time. */
const buildFreeTimeSchedule = (period) => ({
  ...EMPTY_SCHEDULE,
  scope: 'calendar',
  period,
  isFreeTime: true,
});

/** Reads the set phrases that have no word for a task or for the calendar. */
function readIdiom(text, { period, today }) {
  if (!period && WHAT_IS_NEXT_PATTERN.test(text)) return { ...EMPTY_SCHEDULE, isNextOnly: true };
  const dayPeriod = period ?? getDaysUpTo(today, 1);
  if (WHERE_TO_START_PATTERN.test(text)) return { ...EMPTY_SCHEDULE, period: dayPeriod };
  const isActivity =
    ACTIVITY_PATTERN.test(text) && listWords(text.replace(ACTIVITY_PATTERN, '')).every(isKnown);
  return isActivity ? { ...EMPTY_SCHEDULE, period: dayPeriod, isCompleted: true } : null;
}

function readWording(text, { period, today, previousIntent }) {
  if (THIRD_PERSON_PATTERN.test(text)) return null;
  const { remainder, ...filters } = readTaskFilters(text);
  const [head, personText = ''] = remainder.split(/\b(?:with|con)\b/);
  const words = listWords(head);
  const hasWord = (wordSet) => words.some((word) => wordSet.has(word));
  // "When is the budget meeting tomorrow?" names an item of the schedule by a word of its own.
  const canNameItem = period && hasWord(CALENDAR_WORDS) && TIME_QUESTION_PATTERN.test(head);
  if (!canNameItem && !words.every(isKnown)) return null;

  // "When is Jon free?" is about a calendar that the member cannot see.
  const isFreeTime = FREE_TIME_PATTERN.test(head);
  if (isFreeTime && !(OWN_TIME_PATTERN.test(head) && words.every(isKnown))) return null;
  if (isFreeTime) return buildFreeTimeSchedule(period ?? getDaysUpTo(today, 1));

  const asksForTasks = hasWord(TASK_WORDS) || /\b(to do|(que|por) hacer)\b/.test(head);
  const asksForCalendar = hasWord(CALENDAR_WORDS);
  const isNextOnly = !period && hasWord(NEXT_WORDS);
  // "When is it due?" is about one item of the conversation.
  if (!period && !isNextOnly && hasWord(DETAIL_WORDS)) return null;
  if (!period && !asksForTasks && !asksForCalendar && !hasWord(AGENDA_WORDS)) return null;

  const inherited =
    previousIntent?.type === 'schedule' && CONTINUATION_PATTERN.test(text) ? previousIntent : {};
  const isPeriodOnly = !asksForTasks && !asksForCalendar;
  if (isPeriodOnly && inherited.isFreeTime)
    return buildFreeTimeSchedule(period ?? inherited.period);
  const namedScope = asksForTasks ? 'tasks' : 'calendar';
  return {
    ...EMPTY_SCHEDULE,
    ...filters,
    scope:
      asksForTasks === asksForCalendar ? (isPeriodOnly && inherited.scope) || 'all' : namedScope,
    period:
      period ??
      inherited.period ??
      (filters.isCompleted ? getDaysUpTo(today, RECENT_DAY_COUNT) : null),
    isOverdueOnly: !period && filters.isOverdueOnly,
    isCompleted: filters.isCompleted || Boolean(isPeriodOnly && inherited.isCompleted),
    isNextOnly,
    subject: [...words, ...listWords(personText)].filter((word) => !isKnown(word)).join(' '),
  };
}

/**
 * Reads a question about the member's schedule from its folded `text`, less the words of its
 * `options.period`. Returns null, or the fields of `EMPTY_SCHEDULE` and any of `readTaskFilters`.
 * `scope` is `tasks`, `calendar` or `all`. With `isCompleted`, only what has been done counts.
 */
export const readSchedule = (text, options) =>
  readIdiom(text, options) ?? readWording(text, options);
