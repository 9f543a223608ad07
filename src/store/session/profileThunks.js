import { saveDeviceSettings } from '../device/thunks';
import { updateDocument } from '../documents/edits';
import { selectProfile } from './selectors';
import { localeChosen, selectUid } from './sessionSlice';

export const updateProfile = (changes) => (dispatch, getState) => {
  dispatch(updateDocument('profile', selectUid(getState()), changes));
};

export const setLocale = (locale) => (dispatch, getState) => {
  const hasProfile = selectProfile(getState()) !== null;
  dispatch(localeChosen(hasProfile ? null : locale));
  if (hasProfile) dispatch(updateProfile({ locale }));
  dispatch(saveDeviceSettings({ locale }));
};

/** Saves the language chosen on the Welcome screen, once the profile has arrived. */
export const applyChosenLocale = () => (dispatch, getState) => {
  const { chosenLocale } = getState().session;
  if (chosenLocale && selectProfile(getState())) dispatch(setLocale(chosenLocale));
};
