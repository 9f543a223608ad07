import { compareByField } from '../../utils/sortedArrays';
import { ASSISTANT_INDEXES } from '../assistant/indexes';
import { CALENDAR_INDEXES } from '../calendar/indexes';
import { MEETING_INDEXES } from '../meetings/indexes';
import { NOTE_INDEXES } from '../notes/indexes';
import { SCRIPT_INDEXES } from '../scripts/indexes';
import { SOURCE_INDEXES } from '../sources/indexes';
import { SYNC_INDEXES } from '../sync/indexes';
import { TASK_INDEXES } from '../tasks/indexes';
import { VOICE_INDEXES } from '../voice/indexes';

/**
 * The sorted lists that the store maintains, by collection and index name.
 * An index is `{ getKeys(document), compare(first, second) }`, and leaves out trashed documents.
 */
const INDEXES_BY_COLLECTION = {
  ...TASK_INDEXES,
  ...CALENDAR_INDEXES,
  ...SOURCE_INDEXES,
  ...MEETING_INDEXES,
  ...NOTE_INDEXES,
  ...VOICE_INDEXES,
  ...SCRIPT_INDEXES,
  ...ASSISTANT_INDEXES,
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
