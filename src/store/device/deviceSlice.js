import { createSlice } from '@reduxjs/toolkit';

export const APPEARANCES = ['system', 'light', 'dark'];

/** State of the phone, which outlasts a sign-out. `now` is epoch milliseconds, updated each minute. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { locale: 'en', appearance: 'system', timeZone: 'UTC', now: 0, isOnline: true },
  reducers: { deviceChanged: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectIsOnline: (state) => state.isOnline,
    selectNow: (state) => state.now,
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectAppearance, selectIsOnline, selectNow } = deviceSlice.selectors;
