import { createSlice } from '@reduxjs/toolkit';

/** Holds the latest toast: `{ messageKey, values, undoEdits }`. */
export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: { latestToast: null },
  reducers: {
    showToast(state, { payload }) {
      state.latestToast = payload;
    },
  },
  selectors: { selectLatestToast: (state) => state.latestToast },
});

export const { showToast } = toastsSlice.actions;
export const { selectLatestToast } = toastsSlice.selectors;
