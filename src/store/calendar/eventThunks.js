import isEqual from 'fast-deep-equal';
import { findEventOccurrence } from '../../../functions/domain/calendar/occurrences';
import {
  endRuleBefore,
  getSeriesTail,
  hasEarlierOccurrence,
  moveSeries,
} from '../../../functions/domain/calendar/series';
import { toInstant } from '../../../functions/domain/dates';
import { deriveId } from '../../../functions/domain/deriveId';
import {
  applyEdits,
  applyUndoableEdits,
  buildCreateEdit,
  buildUpdateEdit,
  updateDocument,
} from '../documents/edits';
import { selectDocument, selectList } from '../documents/selectors';

/** The fields that a detached occurrence shares with its series until they are edited on it. */
const INHERITED_FIELDS = ['title', 'location', 'reminders', 'reminderChannels'];

const selectEvent = (state, eventId) => selectDocument(state, 'events', eventId);

const selectDetachedEvents = (state, seriesId, minDate = '') =>
  selectList(state, 'events', 'bySeries', seriesId).filter((event) => event.seriesDate >= minDate);

const buildExclusionEdit = (eventId, occurrenceDate) =>
  buildUpdateEdit('events', eventId, { excludedDates: { [occurrenceDate]: true } });

/** Two devices that edit one occurrence derive one ID, and their changes then merge by field. */
const detachOccurrence = (event, occurrenceDate) => (dispatch) => {
  const eventId = deriveId('occurrence', event.id, event.startAt, occurrenceDate);
  const { startAt, endAt } = findEventOccurrence({ ...event, excludedDates: {} }, occurrenceDate);
  const fields = {
    ...event,
    startAt,
    endAt,
    recurrenceRule: null,
    excludedDates: {},
    seriesId: event.id,
    seriesDate: occurrenceDate,
  };
  dispatch(
    applyEdits([
      buildExclusionEdit(event.id, occurrenceDate),
      buildCreateEdit('events', eventId, fields),
    ]),
  );
  return eventId;
};

/** Ends the series before `occurrenceDate`, and returns the ID of a new one that continues it. */
const splitSeries = (event, occurrenceDate) => (dispatch, getState) => {
  if (!hasEarlierOccurrence(event, occurrenceDate)) return event.id;
  const eventId = deriveId('tail', event.id, event.startAt, event.recurrenceRule, occurrenceDate);
  dispatch(
    applyEdits([
      buildUpdateEdit('events', event.id, { recurrenceRule: endRuleBefore(event, occurrenceDate) }),
      buildCreateEdit('events', eventId, { ...event, ...getSeriesTail(event, occurrenceDate) }),
      ...selectDetachedEvents(getState(), event.id, occurrenceDate).map(({ id }) =>
        buildUpdateEdit('events', id, { seriesId: eventId }),
      ),
    ]),
  );
  return eventId;
};

/** Returns `{ fields, shiftDate }` that apply `changes` of one occurrence to its whole series. */
function planSeriesChanges(event, occurrenceDate, changes) {
  const { startAt, endAt, timeZone, ...otherChanges } = changes;
  const isNewSeries = 'recurrenceRule' in changes && !hasEarlierOccurrence(event, occurrenceDate);
  if (isNewSeries || changes.recurrenceRule === null) {
    const occurrence = findEventOccurrence(event, occurrenceDate);
    const interval = { startAt: occurrence.startAt, endAt: occurrence.endAt };
    return { fields: { ...interval, ...changes }, shiftDate: (date) => date };
  }
  if (!startAt) return { fields: changes, shiftDate: (date) => date };
  const { fields, shiftDate } = moveSeries(event, occurrenceDate, { startAt, endAt, timeZone });
  return { fields: { ...fields, ...otherChanges }, shiftDate };
}

/** An update of a map lists the keys that change, with null for each that it removes. */
const diffDateMaps = (oldDates, newDates) =>
  Object.fromEntries(
    Object.keys({ ...oldDates, ...newDates })
      .filter((date) => oldDates[date] !== newDates[date])
      .map((date) => [date, newDates[date] ?? null]),
  );

function buildDetachedEdit(detachedEvent, series, { fields, shiftDate }) {
  const inheritedPairs = INHERITED_FIELDS.filter(
    (field) => field in fields && isEqual(detachedEvent[field], series[field]),
  ).map((field) => [field, fields[field]]);
  return buildUpdateEdit('events', detachedEvent.id, {
    ...Object.fromEntries(inheritedPairs),
    seriesDate: shiftDate(detachedEvent.seriesDate),
  });
}

/** Returns the new date of the edited occurrence. */
const updateSeries = (eventId, occurrenceDate, changes) => (dispatch, getState) => {
  const event = selectEvent(getState(), eventId);
  const plan = planSeriesChanges(event, occurrenceDate, changes);
  const { excludedDates, ...fields } = plan.fields;
  if (excludedDates) fields.excludedDates = diffDateMaps(event.excludedDates, excludedDates);
  const detachedEdits = selectDetachedEvents(getState(), eventId).map((detachedEvent) =>
    buildDetachedEdit(detachedEvent, event, plan),
  );
  dispatch(applyEdits([buildUpdateEdit('events', eventId, fields), ...detachedEdits]));
  return plan.shiftDate(occurrenceDate);
};

/**
 * Applies `changes` of an occurrence. For a series, `scope` is `this`, `following` or `all`.
 * Returns the `{ eventId, occurrenceDate }` of the occurrence afterwards.
 */
export const updateEvent =
  ({ eventId, occurrenceDate, scope }, changes) =>
  (dispatch, getState) => {
    const event = selectEvent(getState(), eventId);
    const isSeries = Boolean(event.recurrenceRule && occurrenceDate);
    if (!isSeries || scope === 'this') {
      const singleId = isSeries ? dispatch(detachOccurrence(event, occurrenceDate)) : eventId;
      dispatch(updateDocument('events', singleId, changes));
      return { eventId: singleId, occurrenceDate: null };
    }
    const seriesId = scope === 'following' ? dispatch(splitSeries(event, occurrenceDate)) : eventId;
    return {
      eventId: seriesId,
      occurrenceDate: dispatch(updateSeries(seriesId, occurrenceDate, changes)),
    };
  };

/** Deletes an event or part of a series, with Undo. The argument is as for `updateEvent`. */
export const deleteEvent =
  ({ eventId, occurrenceDate, scope }) =>
  (dispatch, getState, { clock }) => {
    const event = selectEvent(getState(), eventId);
    if (scope === 'this') {
      const edit = buildExclusionEdit(eventId, occurrenceDate);
      dispatch(applyUndoableEdits([edit], { messageKey: 'event.occurrenceDeleted' }));
      return;
    }
    const trashing = { trashedAt: toInstant(clock.now()) };
    const isShortened = scope === 'following' && hasEarlierOccurrence(event, occurrenceDate);
    const changes = isShortened
      ? { recurrenceRule: endRuleBefore(event, occurrenceDate) }
      : trashing;
    const minDate = scope === 'following' ? occurrenceDate : undefined;
    const detachedEdits = selectDetachedEvents(getState(), eventId, minDate).map(({ id }) =>
      buildUpdateEdit('events', id, trashing),
    );
    dispatch(
      applyUndoableEdits([buildUpdateEdit('events', eventId, changes), ...detachedEdits], {
        messageKey: isShortened ? 'event.followingDeleted' : 'items.events.trashed',
      }),
    );
  };
