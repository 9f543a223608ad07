import { compareByField } from '../../utils/sortedArrays';
import { SYNC_INDEXES } from '../sync/indexes';
import { TASK_INDEXES } from '../tasks/indexes';

/**
 * The sorted lists that the store maintains, by collection and index name.
 * An index is `{ getKeys(document), compare(first, second) }`, and leaves out trashed documents.
 */
const INDEXES_BY_COLLECTION = {
  ...TASK_INDEXES,
  ...SYNC_INDEXES,
};

const TRASH_INDEX = {
  getKeys: () => ['all'],
  compare: compareByField('trashedAt', 'desc'),
  holdsTrash: true,
};

export const getIndexDefinitions = (collection) => ({
  ...INDEXES_BY_COLLECTION[collection],
  trash: TRASH_INDEX,
});
