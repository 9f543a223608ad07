import { toLocalDateTime } from '../dates.js';
import { createWordSet } from '../text/createWordSet.js';
import { listWords } from '../text/listWords.js';
import { isUnsupportedCommand, readCommand } from './readCommand.js';
import { isTaskListField, readDetail } from './readDetail.js';
import { readListName } from './readListName.js';
import { readPeriod } from './readPeriod.js';
import { CONTINUATION_PATTERN, readSchedule } from './readSchedule.js';
import { readTaskFilters } from './readTaskFilters.js';
import { STOP_WORDS } from './stopWords.js';

const SUMMARY_PATTERN =
  /^(?:(?:please|por favor|can you|could you|me|puedes|podrias|and|y|now|ahora) )*(?:resume(?:me)?(?:l[oa])?|resumir(?:me)?(?:l[oa])?)\b|\b(?:summari[sz]e|summary|recap|sum (?:it )?up|brief me|key points|resumen|puntos clave|de que (?:trata|va))\b/;
const OUTCOME_PATTERN =
  /\b(?:agreed?|agreements|action items|acciones|decided?|decisions|discuss(?:ed)?|happened|say|said|acord(?:amos|o|aron)|acuerdos|decidi(?:mos|o|eron)|decisiones|habl(?:amos|o)|dij(?:e|o|imos)|paso)\b/;
/** "What did we agree for Friday?" is not about Friday's meetings. */
const AGREEMENT_PATTERN =
  /^(?!.*\b(?:for|about|by|para|sobre)\b).*\b(?:agree|deci[ds]|acord|acuerdos)/;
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
  const source = collection ?? (period && AGREEMENT_PATTERN.test(text) ? 'meetings' : null);
  const isOutcome = OUTCOME_PATTERN.test(text) && source && !subject && (period || isLatest);
  return isOutcome ? { type: 'summary', collection: source, period, isLatest, subject } : null;
}

/**
 * Only a list of tasks takes a filter, and only that or the next or last meeting takes a period. In
 * any other question those words can be part of a title.
 */
function readPeriodDetail(text, remainderText, period) {
  const taskText = remainderText.replace(/\b(?:this|esta|este) /, '');
  const { remainder, ...filters } = readTaskFilters(taskText);
  const [taskDetail, filteredDetail] = [taskText, remainder].map(readDetail);
  // A filter word inside the name belongs to the name.
  const isFiltered = filteredDetail?.field === 'tasks' && !/\btasks\b/.test(filteredDetail.subject);
  if (isFiltered && !filters.isCompleted)
    return { ...filters, detail: { ...filteredDetail, period } };
  if (isTaskListField(taskDetail?.field) || taskDetail?.position)
    return { detail: { ...taskDetail, period } };
  const detail = readDetail(text);
  return { detail: detail && { ...detail, period: null } };
}

/**
 * Classifies a member's message. `options` is that of `parseQuickAdd`, with the `previousIntent` of
 * the conversation if there is one. The result has a `type`:
 *
 * - `command`: `{ collection, fields }` of an item to propose
 * - `schedule`: the result of `readSchedule`, with `isSummary`
 * - `list`: `{ name }`, a result of `readListName`
 * - `summary`: `{ collection, period, isLatest, subject }` of the item to summarize
 * - `notice`: `{ notice }`, a fixed reply
 * - `question`: `{ isFollowUp, detail }`; `detail` is a `readDetail` result with a `period`, or null. One
 *   about the tasks of a project or tag can also have the fields of `readTaskFilters`
 */
export function readIntent(message, { previousIntent, ...options }) {
  const command = readCommand(message, options);
  if (command) return { type: 'command', ...command };

  const text = listWords(message).join(' ');
  if (HELP_PATTERN.test(text)) return { type: 'notice', notice: 'help' };
  if (isUnsupportedCommand(message)) return { type: 'notice', notice: 'unsupported_command' };
  if (THANKS_PATTERN.test(text)) return { type: 'notice', notice: 'thanks' };

  const listName = readListName(text);
  if (listName) return { type: 'list', name: listName };

  const { period, remainder } = readPeriod(message, options);
  const remainderText = listWords(remainder).join(' ');
  const isFollowUp = CONTINUATION_PATTERN.test(text) || REFERENCE_PATTERN.test(text);
  const question = {
    type: 'question',
    isFollowUp,
    ...readPeriodDetail(text, remainderText, period),
  };
  const summary = readSummary(remainderText, period);
  // "Where is my next meeting?" would otherwise read as the schedule.
  if (!summary && question.detail?.position) return question;
  const isPeriodSummary = summary?.period && !summary.collection;
  const { date: today } = toLocalDateTime(options.now, options.timeZone);
  const schedule =
    (!summary || isPeriodSummary) &&
    readSchedule(summary ? summary.subject : remainderText, { period, today, previousIntent });
  if (schedule) return { ...schedule, isSummary: Boolean(summary) };
  return summary ?? question;
}
