import { createSelector } from '@reduxjs/toolkit';
import { toLocalDateTime } from '../../../functions/domain/dates';
import { selectNow } from '../device/deviceSlice';
import { selectDocument } from '../documents/selectors';
import { selectUid } from './sessionSlice';

export function selectProfile(state) {
  const uid = selectUid(state);
  return uid ? selectDocument(state, 'profile', uid) : null;
}

export const selectLocale = (state) => selectProfile(state)?.locale ?? state.device.locale;

/** The phone's time zone, unless the member has pinned one. */
export function selectTimeZone(state) {
  const profile = selectProfile(state);
  return profile?.preferences.isTimeZonePinned ? profile.timeZone : state.device.timeZone;
}

export const selectLocalNow = createSelector([selectNow, selectTimeZone], toLocalDateTime);

export const selectToday = (state) => selectLocalNow(state).date;
