import { LOCALES } from '../../../functions/domain/members/collections';
import { deviceChanged } from './deviceSlice';

const SETTINGS_KEY = 'pauta/v1/device';

/** Loads `{ locale, appearance }`, and resolves to the UID of the member who is signed in, or null. */
export const loadDeviceSettings =
  () =>
  async (dispatch, getState, { storage, localization }) => {
    const phoneLocale =
      localization.getLanguageCodes().find((code) => LOCALES.includes(code)) ?? 'en';
    const storedSettings = await storage
      .getItem(SETTINGS_KEY)
      .then(JSON.parse)
      .catch(() => null);
    const { uid = null, ...settings } = storedSettings ?? {};
    dispatch(deviceChanged({ locale: phoneLocale, ...settings }));
    return uid;
  };

/** A failed write only loses these settings: Firebase Auth restores the session by itself. */
export const saveDeviceSettings =
  (changes = {}) =>
  (dispatch, getState, { storage }) => {
    dispatch(deviceChanged(changes));
    const { device, session } = getState();
    const settings = { locale: device.locale, appearance: device.appearance, uid: session.uid };
    return storage.setItem(SETTINGS_KEY, JSON.stringify(settings)).catch(() => {});
  };

export const refreshDeviceTime =
  () =>
  (dispatch, getState, { clock, localization }) => {
    dispatch(deviceChanged({ now: clock.now(), timeZone: localization.getTimeZone() }));
  };
