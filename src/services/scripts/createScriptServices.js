import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

const KEEP_AWAKE_TAG = 'presentation';

/** Neither call rejects: a device that refuses either setting can still present. */
export function createScriptServices() {
  return {
    display: {
      /** Keeps the screen awake and lets it rotate. */
      startPresenting: () =>
        Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG), unlockAsync()]),
      stopPresenting: () =>
        Promise.allSettled([
          deactivateKeepAwake(KEEP_AWAKE_TAG),
          lockAsync(OrientationLock.PORTRAIT_UP),
        ]),
    },
  };
}
