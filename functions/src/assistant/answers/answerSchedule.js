import { buildCitation } from '../../../domain/assistant/citations.js';
import { listFreeDays } from '../../../domain/assistant/listFreeDays.js';
import { createWindow } from '../../../domain/calendar/occurrences.js';
import { addDays, isDateOnly, toLocalDateTime } from '../../../domain/dates.js';
import { listAgreements } from '../../../domain/meetings/entries.js';
import {
  hasSubject,
  listCalendar,
  listCompletedTasks,
  listProjectTasks,
  listTaggedTasks,
  listTasks,
  listUndatedTasks,
} from './listSchedule.js';

const MAX_ENTRY_COUNT = 30;
const MAX_AGREEMENT_COUNT = 5;
const DEFAULT_DAY_COUNT = 7;
export const NEXT_ITEM_DAY_COUNT = 90;

const holdsDate = ({ startDate, endDate }, date) => startDate <= date && date < endDate;

/** A question about tasks alone needs no period: it is then about all the open ones. */
function resolvePeriod({ period, scope, isNextOnly }, today) {
  if (period || (scope === 'tasks' && !isNextOnly)) return period;
  return {
    startDate: today,
    endDate: addDays(today, isNextOnly ? NEXT_ITEM_DAY_COUNT : DEFAULT_DAY_COUNT),
  };
}

/** Resolves to `{ documents, hasMore }` for each list of tasks that answers the request. */
async function loadTaskLists(context, request, period) {
  const { intent, localTime } = request;
  const { today } = localTime;
  const loadOverdue = () => listTasks(context, request, { startDate: null, endDate: today });
  if (intent.isCompleted) {
    const window = createWindow(period.startDate, period.endDate, localTime.timeZone);
    return [await listCompletedTasks(context, request, window)];
  }
  if (intent.isUndatedOnly) return [await listUndatedTasks(context, request)];
  if (intent.isOverdueOnly) return [await loadOverdue()];
  if (!period)
    return Promise.all([listTasks(context, request, {}), listUndatedTasks(context, request)]);
  // What is overdue is still due in a period that holds today.
  if (intent.isNextOnly || !holdsDate(period, today)) {
    return [await listTasks(context, request, period)];
  }
  return Promise.all([loadOverdue(), listTasks(context, request, { ...period, startDate: today })]);
}

async function loadLists(context, request, period) {
  const { intent, localTime } = request;
  const [taskLists, calendarLists] = await Promise.all([
    intent.scope === 'calendar' ? [] : loadTaskLists(context, request, period),
    intent.scope === 'tasks'
      ? {}
      : listCalendar(
          context,
          request,
          createWindow(period.startDate, period.endDate, localTime.timeZone),
        ),
  ]);
  return [...Object.entries(calendarLists), ...taskLists.map((list) => ['tasks', list])];
}

function buildEntry(collection, document, localTime) {
  const citation = buildCitation({ collection, document }, localTime);
  citation.date = document.completedAt ?? citation.date;
  const { date, time } = citation.date ? toLocalDateTime(citation.date, localTime.timeZone) : {};
  const isOverdue = collection === 'tasks' && !citation.isDone && date < localTime.today;
  return {
    document,
    citation: { ...citation, isOverdue, occurrenceDate: document.occurrenceDate ?? null },
    // Overdue and undated tasks come last, so that they never crowd out the period itself.
    sortKey: `${Number(isOverdue || !date)} ${date ?? '~'} ${time ?? ''}`,
  };
}

function getCountName({ collection, isOverdue, isDone }) {
  if (isDone) return 'completed';
  return isOverdue ? 'overdue' : collection;
}

function listAgreementStatements(entries) {
  return entries
    .flatMap(({ document }, index) =>
      listAgreements(document).map(({ text }) => ({
        text,
        section: 'agreements',
        citationIndexes: [index],
      })),
    )
    .slice(0, MAX_AGREEMENT_COUNT);
}

/** `lists` holds `[collection, { documents, hasMore }]` pairs. */
function buildScheduleAnswer({ intent, localTime }, period, lists) {
  const allEntries = lists
    .flatMap(([collection, { documents }]) =>
      documents
        .filter((document) => hasSubject(document, intent.subject))
        .filter(({ priority }) => !priority || (intent.priorities?.includes(priority) ?? true))
        .map((document) => buildEntry(collection, document, localTime)),
    )
    .sort((first, second) =>
      first.sortKey < second.sortKey ? -1 : Number(first.sortKey > second.sortKey),
    );

  const { now } = localTime;
  const isUpcoming = ({ citation: { collection, date } }) =>
    isDateOnly(date) ? collection !== 'events' : date >= now;
  const hasBegun = ({ citation: { date } }) => date <= (isDateOnly(date) ? localTime.today : now);
  const periodEntries = intent.isCompleted ? allEntries.filter(hasBegun) : allEntries;
  const entries = intent.isNextOnly ? periodEntries.filter(isUpcoming).slice(0, 1) : periodEntries;
  const shownEntries = entries.slice(0, MAX_ENTRY_COUNT);
  const counts = { meetings: 0, events: 0, tasks: 0, overdue: 0, completed: 0 };
  for (const { citation } of entries) counts[getCountName(citation)] += 1;
  const statements = intent.isSummary ? listAgreementStatements(shownEntries) : [];
  const hasMore = !intent.isNextOnly && lists.some(([, list]) => list.hasMore);
  // An item that was not read could fill any gap.
  const freeDays =
    intent.isFreeTime && !hasMore
      ? listFreeDays(
          entries.map(({ document }) => document),
          period,
          localTime,
        )
      : [];

  return {
    schedule: {
      period,
      counts,
      hasMore,
      freeDays,
    },
    citations: shownEntries.map(({ citation }) => citation),
    statements,
    sourceItems: statements.map(({ citationIndexes: [index] }) => ({
      collection: 'meetings',
      id: shownEntries[index].document.id,
    })),
  };
}

/** Answers from the member's tasks, meetings and events. No model takes part, so no date is invented. */
export async function answerSchedule(context, request) {
  const period = resolvePeriod(request.intent, request.localTime.today);
  return buildScheduleAnswer(request, period, await loadLists(context, request, period));
}

/** Resolves to the open tasks of the project or tag in `intent.detail`, or to null if there is neither. */
export async function answerNamedTasks(context, request) {
  const { today, timeZone } = request.localTime;
  const { detail, isOverdueOnly, isUndatedOnly } = request.intent;
  const { field, subject, period } = detail;
  const list =
    (await listProjectTasks(context, request, subject)) ??
    (field === 'tasks' ? await listTaggedTasks(context, request, subject) : null);
  if (!list) return null;
  function hasRequestedDate({ dueAt }) {
    if (!dueAt) return !period && !isOverdueOnly;
    const { date } = toLocalDateTime(dueAt, timeZone);
    if (isUndatedOnly || (isOverdueOnly && date >= today)) return false;
    return (
      !period || (date < period.endDate && (date >= period.startDate || holdsDate(period, today)))
    );
  }
  const documents = list.documents.filter(hasRequestedDate);
  return buildScheduleAnswer(request, period, [['tasks', { ...list, documents }]]);
}
