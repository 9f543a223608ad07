import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsConnected } from '../../store/sync/syncSlice';
import {
  loadRecordings,
  removeDeletedRecording,
  retryFailedUploads,
  storeRecording,
  uploadRecording,
} from '../../store/voice/recordingThunks';
import {
  selectDeletedRecording,
  selectNewlyStoredRecording,
  selectNextUploadId,
} from '../../store/voice/selectors';

/** Dispatches `createAction(value)` whenever `selectValue` returns a new truthy value. */
function useDispatchOnSelection(selectValue, createAction) {
  const dispatch = useDispatch();
  const value = useSelector(selectValue);
  useEffect(() => {
    if (value) dispatch(createAction(value));
  }, [dispatch, createAction, value]);
}

const markNoteStored = (recording) => storeRecording({ ...recording, wasNoteStored: true });

/** Loads the recordings that are on this device, and uploads them while there is a connection. */
export function useUploadQueue() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(loadRecordings());
  }, [dispatch]);
  useDispatchOnSelection(selectNewlyStoredRecording, markNoteStored);
  useDispatchOnSelection(selectDeletedRecording, removeDeletedRecording);
  useDispatchOnSelection(selectIsConnected, retryFailedUploads);
  useDispatchOnSelection(selectNextUploadId, uploadRecording);
}
