import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { closeRecorder, receiveRecorderStatus } from '../../store/voice/recorderThunks';
import { selectRecordings } from '../../store/voice/voiceSlice';
import { EndedRecordingDialog } from './recorder/EndedRecordingDialog';
import { RecordingPill } from './recorder/RecordingPill';
import { RecoverySheet } from './recorder/RecoverySheet';
import { useRecorderNotices } from './useRecorderNotices';
import { useUploadQueue } from './useUploadQueue';

/** Owns the recorder and the upload queue above the navigator, so both go on from any screen. */
export function VoiceHost() {
  const dispatch = useDispatch();
  const { recorder } = useServices();
  const recordings = useSelector(selectRecordings);
  // Signing out empties the store before this unmounts.
  const recordingsRef = useRef(recordings);
  useUploadQueue();
  useRecorderNotices();

  useEffect(() => {
    recordingsRef.current = recordings;
  }, [recordings]);

  useEffect(() => {
    const unsubscribe = recorder.subscribe((status) => dispatch(receiveRecorderStatus(status)));
    return () => {
      unsubscribe();
      dispatch(closeRecorder(Object.values(recordingsRef.current)));
    };
  }, [dispatch, recorder]);

  return (
    <>
      <RecordingPill />
      <RecoverySheet />
      <EndedRecordingDialog />
    </>
  );
}
