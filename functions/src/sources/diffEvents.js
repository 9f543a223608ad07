import isEqual from 'fast-deep-equal';
import { appendToGroup } from '../icalendar/appendToGroup.js';

const getContentKey = ({ title, startAt, endAt }) => JSON.stringify([title, startAt, endAt]);

/**
 * Returns the `{ type, documentId, fields }` changes that turn `storedEvents` into `events`. Both
 * map a document ID to fields. Some feeds change every UID on each download, so an event with a
 * new ID reuses an unmatched document that has the same title and times.
 */
export function diffEvents(storedEvents, events) {
  const unmatchedIdsByContent = new Map();
  for (const [documentId, fields] of storedEvents) {
    if (!events.has(documentId))
      appendToGroup(unmatchedIdsByContent, getContentKey(fields), documentId);
  }

  const changes = [];
  for (const [id, fields] of events) {
    const storedId = storedEvents.has(id)
      ? id
      : unmatchedIdsByContent.get(getContentKey(fields))?.shift();
    if (!storedId) changes.push({ type: 'create', documentId: id, fields });
    else if (!isEqual(storedEvents.get(storedId), fields))
      changes.push({ type: 'update', documentId: storedId, fields });
  }
  const deletedIds = [...unmatchedIdsByContent.values()].flat();
  return [...changes, ...deletedIds.map((documentId) => ({ type: 'delete', documentId }))];
}
