import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useRequest } from '../../../hooks/useRequest';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { showToast } from '../../../store/toasts/toastsSlice';
import { getPlaybackUri } from '../../../store/voice/recordingThunks';
import { createPlayback } from './createPlayback';

/** Returns the state and the controls of a voice note's player, positioned at `startS`. */
export function usePlayback({ id, durationS }, startS = 0) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { openPlayer, recorder } = useServices();
  const [state, setState] = useState({
    positionS: startS,
    speed: 1,
    isPlaying: false,
    hasError: false,
  });
  const [playback] = useState(() =>
    createPlayback({
      initialState: state,
      onChange: setState,
      openPlayer: async (onStatus) => openPlayer(await dispatch(getPlaybackUri(id)), onStatus),
    }),
  );
  const request = useRequest(playback.play);
  useEffect(() => playback.close, [playback]);

  return {
    ...state,
    isOpening: request.isPending,
    errorMessage: request.errorMessage ?? (state.hasError ? t('voice.playbackFailed') : null),
    play() {
      // Playback would change the audio session under the recorder.
      if (recorder.isBusy()) dispatch(showToast({ messageKey: 'voice.playbackWhileRecording' }));
      else request.run();
    },
    pause: playback.pause,
    seek: (positionS) => playback.seek(Math.min(Math.max(positionS, 0), durationS)),
    setSpeed: playback.setSpeed,
  };
}
