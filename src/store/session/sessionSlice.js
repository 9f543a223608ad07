import { createSlice } from '@reduxjs/toolkit';

/**
 * `status` is `starting`, `signedOut`, `signedIn` or `storageError`.
 * `signOutReason` is set when the member did not sign out themselves.
 * `chosenLocale` is a language chosen while signed out, until it is saved to the profile.
 */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', uid: null, signOutReason: null, chosenLocale: null },
  reducers: {
    sessionOpened: (state, { payload: uid }) => ({
      ...state,
      status: 'signedIn',
      uid,
      signOutReason: null,
    }),
    sessionClosed: (state, { payload: signOutReason = null }) => ({
      ...state,
      status: 'signedOut',
      uid: null,
      signOutReason,
    }),
    storageFailed: (state) => ({ ...state, status: 'storageError' }),
    localeChosen: (state, { payload: chosenLocale }) => ({ ...state, chosenLocale }),
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectUid: (state) => state.uid,
    selectSignOutReason: (state) => state.signOutReason,
  },
});

export const { sessionOpened, sessionClosed, storageFailed, localeChosen } = sessionSlice.actions;
export const { selectSessionStatus, selectUid, selectSignOutReason } = sessionSlice.selectors;
