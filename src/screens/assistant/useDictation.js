import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import {
  discardDictation,
  removeAbandonedDictation,
  startDictation,
  transcribeDictation,
} from '../../store/assistant/dictationThunks';
import { describeError } from '../../utils/describeError';

const IDLE_STATE = { phase: 'idle', durationS: 0, failureReason: null };

/**
 * Records a short message and passes its text to `onText`. `phase` is `idle`, `recording` or
 * `transcribing`. Leaving the screen discards the recording, and leaving the app finishes it.
 */
export function useDictation(onText) {
  const dispatch = useDispatch();
  const { recorder } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  // The current dictation, or null. A step that finds another value here has been cancelled.
  const sessionRef = useRef(null);

  function endSession(session, failureReason = null) {
    if (sessionRef.current !== session) return;
    sessionRef.current = null;
    setState({ ...IDLE_STATE, failureReason });
  }

  async function transcribeRecording(session, { fileName }) {
    session.isRecording = false;
    setState({ ...IDLE_STATE, phase: 'transcribing' });
    try {
      const text = await dispatch(transcribeDictation(fileName));
      if (sessionRef.current === session) onText(text);
      endSession(session);
    } catch (error) {
      endSession(session, describeError(error).reason);
    }
  }

  async function start() {
    if (sessionRef.current) return;
    const session = { isRecording: false };
    sessionRef.current = session;
    const failureReason = await dispatch(
      startDictation((recording) => transcribeRecording(session, recording)),
    );
    if (failureReason) {
      endSession(session, failureReason);
    } else if (sessionRef.current === session) {
      session.isRecording = true;
      setState({ ...IDLE_STATE, phase: 'recording' });
    } else {
      await dispatch(discardDictation());
    }
  }

  async function finish() {
    const session = sessionRef.current;
    if (!session?.isRecording) return;
    session.isRecording = false;
    const recording = await recorder.stop();
    if (recording) await transcribeRecording(session, recording);
  }

  const cancel = useCallback(() => {
    // The recorder is shared with voice notes, so only a dictation's own recording is stopped.
    if (sessionRef.current?.isRecording) dispatch(discardDictation());
    sessionRef.current = null;
    setState(IDLE_STATE);
  }, [dispatch]);

  useFocusEffect(useCallback(() => cancel, [cancel]));
  useAppStateChange((isActive) => !isActive && finish());
  useEffect(() => {
    dispatch(removeAbandonedDictation());
    return recorder.subscribe(({ durationS }) => {
      const wholeDurationS = Math.floor(durationS);
      if (!sessionRef.current?.isRecording) return;
      setState((current) =>
        current.durationS === wholeDurationS ? current : { ...current, durationS: wholeDurationS },
      );
    });
  }, [dispatch, recorder]);

  return { ...state, start, finish, cancel, clearFailure: () => setState(IDLE_STATE) };
}
