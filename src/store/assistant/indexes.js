import { compareByField } from '../../utils/sortedArrays';

export const ASSISTANT_INDEXES = {
  chatMessages: {
    newestFirst: { getKeys: () => ['all'], compare: compareByField('createdAt', 'desc') },
  },
};
