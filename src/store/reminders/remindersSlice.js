import { createSlice } from '@reduxjs/toolkit';

/** `permission` is null until it is read. `hasAskedPermission` limits the request to one a launch. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { permission: null, hasAskedPermission: false, hasPushReminders: false },
  reducers: { pushStateChanged: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: {
    selectIsPushBlocked: ({ permission, hasAskedPermission }) =>
      permission === 'denied' || (permission === 'undetermined' && hasAskedPermission),
    selectHasPushReminders: (state) => state.hasPushReminders,
  },
});

export const { pushStateChanged } = remindersSlice.actions;
export const { selectIsPushBlocked, selectHasPushReminders } = remindersSlice.selectors;
