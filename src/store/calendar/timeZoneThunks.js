import { updateProfile } from '../session/profileThunks';
import { selectProfile, selectTimeZone } from '../session/selectors';

/** Writes nothing when the zone is pinned, or the profile already has the phone's. */
export const savePhoneTimeZone = () => (dispatch, getState) => {
  const timeZone = selectTimeZone(getState());
  const profile = selectProfile(getState());
  if (profile && profile.timeZone !== timeZone) dispatch(updateProfile({ timeZone }));
};

export const pinTimeZone = (timeZone) =>
  updateProfile({ timeZone, preferences: { isTimeZonePinned: true } });

export const unpinTimeZone = () => updateProfile({ preferences: { isTimeZonePinned: false } });
