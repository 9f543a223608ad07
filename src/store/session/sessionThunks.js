import { deviceChanged, selectIsOnline } from '../device/deviceSlice';
import { loadDeviceSettings, refreshDeviceTime, saveDeviceSettings } from '../device/thunks';
import { createSyncListener } from '../sync/createSyncListener';
import { selectLocale } from './selectors';
import {
  selectSessionStatus,
  selectUid,
  sessionClosed,
  sessionOpened,
  storageFailed,
} from './sessionSlice';

/**
 * Ends the session. With no `reason` the member asked for it, and all their local data is removed.
 * Otherwise their unsent work stays for the next sign-in, unless the account was deleted.
 */
export const closeSession =
  (reason = null) =>
  async (dispatch, getState, { auth, pushService, sync }) => {
    const uid = selectUid(getState());
    if (!uid) return;
    const locale = selectLocale(getState());
    const keepUnsentWork = reason !== null && reason !== 'deleted';
    const closing = sync.close({ keepUnsentWork });
    dispatch(sessionClosed(reason));
    await Promise.all([
      closing,
      dispatch(saveDeviceSettings({ locale })),
      pushService.clearReminders(),
      auth.signOut(),
    ]);
  };

export const openSession =
  (uid) =>
  async (dispatch, getState, { sync }) => {
    const onAccessLost = (status) => dispatch(closeSession(status));
    const engine = sync.open(uid, { ...createSyncListener(dispatch), onAccessLost });
    dispatch(sessionOpened(uid));
    dispatch(saveDeviceSettings());
    engine.setOnline(selectIsOnline(getState()));
    await engine.start().catch(() => dispatch(storageFailed()));
  };

export const retryConnection =
  () =>
  (dispatch, getState, { sync }) =>
    sync.engine?.retryConnection();

const handleAuthChange = (uid) => (dispatch, getState) => {
  const state = getState();
  if (uid === null && selectSessionStatus(state) === 'starting') dispatch(sessionClosed());
  else if (uid === null) dispatch(closeSession('expired'));
  else if (uid !== selectUid(state)) dispatch(openSession(uid));
};

/** Starts the app, and resolves to the function that stops it. */
export const startApp =
  () =>
  async (dispatch, getState, { auth, connectivity, sync }) => {
    dispatch(refreshDeviceTime());
    const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
      dispatch(deviceChanged({ isOnline }));
      sync.engine?.setOnline(isOnline);
    });
    // Firebase Auth contacts the server before it reports a user, so the stored UID opens the app first.
    const storedUid = await dispatch(loadDeviceSettings());
    if (storedUid) dispatch(openSession(storedUid));
    const unsubscribeFromAuth = auth.subscribe((uid) => dispatch(handleAuthChange(uid)));

    return function stopApp() {
      unsubscribeFromConnectivity();
      unsubscribeFromAuth();
      return sync.engine?.stop();
    };
  };
