import { listWindowPeriodKeys } from '../../../functions/domain/calendar/periodKeys';
import { selectIndex } from '../documents/selectors';
import { getValue } from '../documents/shardedMap';

export const selectEventIndex = (state) => selectIndex(state, 'events', 'byPeriod');

/** Returns each document of a `byPeriod` index that can occur in `window`, and some near it, once. */
export function listWindowCandidates(periodIndex, window) {
  const lists = listWindowPeriodKeys(window).map((key) => getValue(periodIndex, key) ?? []);
  return [...new Set(lists.flat())];
}
