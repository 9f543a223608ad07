import { compareByField } from '../../utils/sortedArrays';

export const SYNC_INDEXES = {
  conflictCopies: {
    byDocument: {
      getKeys: (copy) => ['all', copy.documentId],
      compare: compareByField('createdAt', 'desc'),
    },
  },
};
