import { documentsChanged } from '../documents/documentsReducer';
import { applyChosenLocale } from '../session/profileThunks';
import { showToast } from '../toasts/toastsSlice';
import { collectionStatusChanged, syncChanged } from './syncSlice';

function getConflictMessageKey(conflicts) {
  if (conflicts.some((conflict) => conflict.isRestoredToTrash)) return 'sync.restoredToTrash';
  if (conflicts.some((conflict) => conflict.losingText)) return 'sync.textConflict';
  return conflicts.every((conflict) => conflict.isEditLatest)
    ? 'sync.conflictWon'
    : 'sync.conflictLost';
}

/** Turns the sync engine's events into actions. */
export function createSyncListener(dispatch) {
  return {
    onDocuments(changes) {
      dispatch(documentsChanged(changes));
      dispatch(applyChosenLocale());
    },
    onCollectionStatus: (collection, status) =>
      dispatch(collectionStatusChanged({ collection, status })),
    onOutbox: (outboxState) => dispatch(syncChanged(outboxState)),
    onReachability: (isReachable) => dispatch(syncChanged({ isReachable })),
    onConflicts: (conflicts) =>
      dispatch(showToast({ messageKey: getConflictMessageKey(conflicts) })),
    onRefusal: () => dispatch(showToast({ messageKey: 'sync.refusedToast' })),
    onStorageFailure: () => dispatch(showToast({ messageKey: 'sync.storageFull' })),
  };
}
