import { appendToGroup } from './appendToGroup.js';
import { getText } from './parseCalendar.js';

const getModificationTime = ({ component }) =>
  getText(component, 'LAST-MODIFIED') ?? getText(component, 'DTSTAMP') ?? '';

/** Returns the latest of the revisions `events`: by SEQUENCE, modification time, then position. */
export const selectLatestRevision = (events) =>
  events.reduce((latest, event) => {
    if (event.sequence !== latest.sequence)
      return event.sequence > latest.sequence ? event : latest;
    return getModificationTime(event) >= getModificationTime(latest) ? event : latest;
  });

const getContentKey = ({ component, start }) =>
  JSON.stringify([getText(component, 'SUMMARY'), start.wallMs]);

/**
 * Returns the current masters among those that share a UID. A higher SEQUENCE supersedes a lower
 * one. With equal SEQUENCE, another title or start is a separate event with a reused UID.
 */
function selectMasters(masters) {
  if (masters.length < 2) return masters;
  const { sequence } = selectLatestRevision(masters);
  const revisionsByContent = new Map();
  for (const master of masters) {
    if (master.sequence === sequence)
      appendToGroup(revisionsByContent, getContentKey(master), master);
  }
  return [...revisionsByContent.values()].map(selectLatestRevision);
}

/**
 * Groups `events` into `[{ key, master, overrides }]`. `master` is null if the feed has only
 * overrides. `key` is unique, and includes the content where the UID is missing or reused.
 */
export function groupSeries(events) {
  const seriesList = [];
  const eventsByUid = new Map();
  const countsByContent = new Map();

  for (const event of events) {
    if (event.uid) {
      appendToGroup(eventsByUid, event.uid, event);
      continue;
    }
    const contentKey = getContentKey(event);
    const index = countsByContent.get(contentKey) ?? 0;
    countsByContent.set(contentKey, index + 1);
    seriesList.push({ key: [null, contentKey, index], master: event, overrides: [] });
  }

  for (const [uid, group] of eventsByUid) {
    const masters = selectMasters(group.filter((event) => !event.recurrenceId));
    const overrides = group.filter((event) => event.recurrenceId);
    const overriddenMaster = masters.find(isRecurring) ?? masters[0] ?? null;
    for (const master of masters.length > 0 ? masters : [null]) {
      seriesList.push({
        key: masters.length > 1 ? [uid, getContentKey(master)] : [uid],
        master,
        overrides: master === overriddenMaster ? overrides : [],
      });
    }
  }
  return seriesList;
}

export const isRecurring = ({ rules, additionalDates }) =>
  rules.length > 0 || additionalDates.length > 0;
