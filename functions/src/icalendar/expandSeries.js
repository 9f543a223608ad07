import { DAY_MS } from '../../domain/durations.js';
import { appendToGroup } from './appendToGroup.js';
import { alignToSeries, createRecurrenceSet } from './createRecurrenceSet.js';
import { isRecurring, selectLatestRevision } from './groupSeries.js';
import { applyDefaultZone, computeInterval, getEpochMs } from './readEvent.js';

/** Returns a Map from instance ID to the latest override of that instance. */
function indexOverrides({ master, overrides }) {
  const revisionsById = new Map();
  for (const override of overrides) {
    const recurrenceId = master
      ? alignToSeries(override.recurrenceId, master.start)
      : applyDefaultZone(override.recurrenceId, override.start.zone);
    appendToGroup(revisionsById, getEpochMs(recurrenceId), override);
  }
  return new Map([...revisionsById].map(([id, events]) => [id, selectLatestRevision(events)]));
}

/** Tests whether a later revision of `master` removed the instance that `override` replaces. */
function isObsoleteOverride(override, id, master, recurrenceSet) {
  if (recurrenceSet.isExcluded(id)) return override.sequence <= master.sequence;
  // An override with a rule of its own is a copy of an earlier master.
  return (
    isRecurring(override) && override.sequence < master.sequence && !recurrenceSet.hasInstance(id)
  );
}

/**
 * Splits a series at each RANGE=THISANDFUTURE override. The instances with an ID in
 * `[firstId, lastId]` take the properties of `event` and move by `shiftMs` on the clock of `zone`.
 */
function listSegments(master, overridesById) {
  const { zone: seriesZone, isDate } = master.start;
  const segments = [{ event: master, firstId: -Infinity, shiftMs: 0 }];
  const rangeOverrides = [...overridesById].filter(([, event]) => event.isRangeOverride);
  for (const [firstId, event] of rangeOverrides.sort(([first], [second]) => first - second)) {
    const zone = event.start.isDate === isDate ? seriesZone : event.start.zone;
    const shiftMs = zone.toWallMs(getEpochMs(event.start)) - seriesZone.toWallMs(firstId);
    segments.push({ event, firstId, shiftMs, zone });
  }
  return segments.map((segment, index) => ({
    ...segment,
    lastId: (segments[index + 1]?.firstId ?? Infinity) - 1,
  }));
}

/**
 * Yields `{ event, instanceId, interval }` for every occurrence of `series` that overlaps
 * `[fromMs, toMs]`, and for some outside it: the caller filters. `event` is the master or the
 * override that applies. `instanceId` is null for an event that does not recur.
 */
export function* expandSeries(series, { fromMs, toMs, countSteps }) {
  const { master } = series;
  const overridesById = indexOverrides(series);
  const recurrenceSet = master && createRecurrenceSet(master, countSteps);

  for (const [id, event] of overridesById) {
    if (master && isObsoleteOverride(event, id, master, recurrenceSet)) continue;
    yield { event, instanceId: id, interval: computeInterval(event.start, event.duration) };
  }
  if (!master) return;

  for (const { event, firstId, lastId, shiftMs, zone } of listSegments(master, overridesById)) {
    if (event.isCancelled) continue;
    // One day covers the UTC offset of an all-day or shifted occurrence.
    const marginMs = Math.abs(event.duration.nominalMs + event.duration.exactMs) + DAY_MS;
    const instances = recurrenceSet.listInstances(
      Math.max(firstId, fromMs - shiftMs - marginMs),
      Math.min(lastId, toMs - shiftMs + marginMs),
    );
    for (const { id, start, duration } of instances) {
      if (id < firstId || overridesById.has(id)) continue;
      const shiftedStart =
        event === master
          ? start
          : { ...event.start, zone, wallMs: master.start.zone.toWallMs(id) + shiftMs };
      yield {
        event,
        instanceId: isRecurring(master) ? id : null,
        interval: computeInterval(shiftedStart, duration ?? event.duration),
      };
    }
  }
}
