/**
 * Holds `{ positionS, speed, isPlaying, hasError }` and reports each change. The audio is opened by
 * the first `play`, so the position and the speed can be set without a connection.
 */
export function createPlayback({ initialState, onChange, openPlayer }) {
  let state = initialState;
  let player = null;
  let isReady = false;
  let isLoading = false;
  let shouldPlay = false;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange(state);
  }

  function close() {
    player?.close();
    player = null;
    isReady = false;
    shouldPlay = false;
  }

  async function startLoadedPlayer(loadedPlayer) {
    isLoading = false;
    await loadedPlayer.seek(state.positionS);
    if (loadedPlayer !== player) return;
    isReady = true;
    player.setSpeed(state.speed);
    if (shouldPlay) player.play();
  }

  function handleStatus({ isLoaded, isPlaying, hasEnded, hasError, positionS }) {
    if (hasError || hasEnded) {
      close();
      updateState({ isPlaying: false, hasError, positionS: hasEnded ? 0 : state.positionS });
    } else if (isReady) {
      updateState({ isPlaying, positionS: isPlaying ? positionS : state.positionS });
    } else if (isLoaded && isLoading && player) {
      startLoadedPlayer(player);
    }
  }

  return {
    async play() {
      shouldPlay = true;
      if (isReady) player.play();
      if (player) return;
      updateState({ hasError: false });
      player = await openPlayer(handleStatus);
      isLoading = true;
      if (!shouldPlay) close();
    },
    pause() {
      shouldPlay = false;
      player?.pause();
    },
    seek(positionS) {
      updateState({ positionS });
      if (isReady) player.seek(positionS);
    },
    setSpeed(speed) {
      updateState({ speed });
      if (isReady) player.setSpeed(speed);
    },
    close,
  };
}
