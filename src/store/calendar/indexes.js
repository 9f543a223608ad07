import { listEventPeriodKeys } from '../../../functions/domain/calendar/periodKeys';
import { compareByField } from '../../utils/sortedArrays';

export const CALENDAR_INDEXES = {
  events: {
    byPeriod: { getKeys: listEventPeriodKeys, compare: compareByField('startAt') },
    bySeries: {
      getKeys: (event) => (event.seriesId ? [event.seriesId] : []),
      compare: compareByField('seriesDate'),
    },
  },
};
