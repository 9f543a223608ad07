import { COLLECTION_REGISTRY } from '../../domain/collectionRegistry.js';
import { getStartDateRange } from '../../domain/reminders/listReminders.js';
import { getDefaultReminders } from '../../domain/reminders/preferences.js';
import { INBOX_PROJECT_ID } from '../../domain/tasks/collections.js';
import { queryReadable } from '../sync/queryReadable.js';

/** Returns the input of `listReminders` for the email reminders of `member` in `range`. */
export async function readWorkspace(context, member, range) {
  const { startDate, endDate } = getStartDateRange(range);
  const filterByRange = (field) => (query) =>
    query.where(field, '>=', startDate).where(field, '<', endDate);

  async function readDocuments(collection, refineQuery = (query) => query) {
    const { defaults } = COLLECTION_REGISTRY[collection];
    const { docs } = await refineQuery(queryReadable(context, member, collection)).get();
    return docs
      .map((snapshot) => ({ ...defaults, ...snapshot.data(), id: snapshot.id }))
      .filter(({ trashedAt }) => !trashedAt);
  }

  const workspace = {
    profile: member,
    timeZone: member.timeZone,
    meetings: await readDocuments('meetings', filterByRange('startAt')),
  };
  if (!getDefaultReminders(member.preferences).reminderChannels.includes('email')) {
    // Only an item that names the email channel can remind by email.
    const events = await readDocuments('events', (query) =>
      query.where('reminderChannels', 'array-contains', 'email'),
    );
    return { ...workspace, events, tasks: [], sources: [] };
  }

  const [rangeEvents, series, tasks, projects, sources] = await Promise.all([
    readDocuments('events', filterByRange('startAt')),
    readDocuments('events', (query) => query.where('recurrenceRule', '>', '')),
    readDocuments('tasks', filterByRange('dueAt')),
    readDocuments('projects'),
    readDocuments('calendarSources'),
  ]);
  const activeProjectIds = new Set([
    INBOX_PROJECT_ID,
    ...projects.filter(({ archived }) => !archived).map(({ id }) => id),
  ]);
  return {
    ...workspace,
    events: [...rangeEvents.filter(({ recurrenceRule }) => !recurrenceRule), ...series],
    tasks: tasks.filter(({ projectId }) => activeProjectIds.has(projectId)),
    sources,
  };
}
