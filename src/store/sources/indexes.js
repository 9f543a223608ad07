import { compareByField } from '../../utils/sortedArrays';

export const SOURCE_INDEXES = {
  calendarSources: { byCreation: { getKeys: () => ['all'], compare: compareByField('createdAt') } },
};
