import { MINUTE_MS } from '../../../functions/domain/durations';
import { callFunction } from '../callFunction';
import { updateDocument } from '../documents/edits';

/** Each of these calls can wait for another server, and then store thousands of events. */
const CALL_OPTIONS = { timeout: 5 * MINUTE_MS };

export const discoverCalendars = (account) =>
  callFunction('discoverCalDavCalendars', account, CALL_OPTIONS);

export const addSource = (source) => callFunction('addCalendarSource', source, CALL_OPTIONS);

export const refreshSource = (sourceId) =>
  callFunction('refreshCalendarSource', { sourceId }, CALL_OPTIONS);

export const changePassword = ({ sourceId, password }) =>
  callFunction('changeCalDavPassword', { sourceId, password }, CALL_OPTIONS);

export const removeSource = (sourceId) =>
  callFunction('removeCalendarSource', { sourceId }, CALL_OPTIONS);

export const updateSource = (sourceId, changes) =>
  updateDocument('calendarSources', sourceId, changes);
