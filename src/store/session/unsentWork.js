import { selectPendingCount, selectRefusedEntries } from '../sync/syncSlice';
import { selectUnsentRecordingCount } from '../voice/selectors';

/** The count of changes and recordings that exist only on this device. */
export const selectUnsentCount = (state) =>
  selectPendingCount(state) +
  selectRefusedEntries(state).length +
  selectUnsentRecordingCount(state);
