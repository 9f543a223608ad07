import { selectPendingCount, selectRefusedEntries } from '../sync/syncSlice';

/** The count of changes that exist only on this device. */
export const selectUnsentCount = (state) =>
  selectPendingCount(state) + selectRefusedEntries(state).length;
