import { createSlice } from '@reduxjs/toolkit';
import { COLLECTION_NAMES } from '../../../functions/domain/collectionRegistry';
import { selectIsOnline } from '../device/deviceSlice';

/** A collection has no status until it has been read from the device's storage. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { statusByCollection: {}, pendingCount: 0, refusedEntries: [], isReachable: true },
  reducers: {
    syncChanged: (state, { payload }) => Object.assign(state, payload),
    collectionStatusChanged(state, { payload: { collection, status } }) {
      state.statusByCollection[collection] = status;
    },
  },
  selectors: {
    selectPendingCount: (state) => state.pendingCount,
    selectRefusedEntries: (state) => state.refusedEntries,
  },
});

export const { syncChanged, collectionStatusChanged } = syncSlice.actions;
export const { selectPendingCount, selectRefusedEntries } = syncSlice.selectors;

export const selectIsConnected = (state) => selectIsOnline(state) && state.sync.isReachable;

/** Whether more documents of `collection` are on their way, from storage or from the first sync. */
export function selectIsLoading(state, collection) {
  const status = state.sync.statusByCollection[collection];
  return status === undefined || (status === 'partial' && selectIsConnected(state));
}

/** The profile is left out because it has no first sync, and so stays `partial`. */
export const selectIsAnyLoading = (state) =>
  COLLECTION_NAMES.some(
    (collection) => collection !== 'profile' && selectIsLoading(state, collection),
  );
