import { compareByField } from '../../utils/sortedArrays';

export const SCRIPT_INDEXES = {
  scripts: { byRecency: { getKeys: () => ['all'], compare: compareByField('updatedAt', 'desc') } },
};
