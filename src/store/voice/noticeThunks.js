/** The recorder's notifications. They need a permission that recording does not, so failures are ignored. */
import { i18n } from '../../i18n';
import { selectLocale } from '../session/selectors';

/** `name` is a key of `voice.notices`. */
export const getNoticeId = (name) => `recorder-${name}`;

export const prepareNotices =
  () =>
  (dispatch, getState, { recorderNotices }) => {
    const channelName = i18n.t('voice.title', { locale: selectLocale(getState()) });
    return recorderNotices.prepare({ channelName }).catch(() => {});
  };

/** `options` is `{ delayS, data }`. */
export const scheduleNotice =
  (name, options) =>
  (dispatch, getState, { recorderNotices }) => {
    const { title, body } = i18n.t(`voice.notices.${name}`, { locale: selectLocale(getState()) });
    recorderNotices.schedule({ ...options, id: getNoticeId(name), title, body }).catch(() => {});
  };

export const cancelNotice =
  (name) =>
  (dispatch, getState, { recorderNotices }) => {
    recorderNotices.cancel(getNoticeId(name)).catch(() => {});
  };

/** Removes the notices that are true only during a recording. */
export const cancelProgressNotices = () => (dispatch) => {
  dispatch(cancelNotice('warning'));
  dispatch(cancelNotice('interrupted'));
};
