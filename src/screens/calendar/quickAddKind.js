import { fromEventForm } from '../../../functions/domain/calendar/eventForm';
import { selectNewEventForm } from '../../store/calendar/formSelectors';
import { createDocument } from '../../store/documents/edits';
import { showToast } from '../../store/toasts/toastsSlice';

/** A date with no time makes an all-day event, and no date at all one at the next half hour. */
const createEvent =
  ({ parsed, options }) =>
  (dispatch, getState) => {
    const { title, date, time, endTime, recurrenceRule } = parsed;
    const start = date ? { date, time, endTime } : { date: options.date };
    const values = { ...selectNewEventForm(getState(), start), title, recurrenceRule };
    if (values.schedule.isAllDay) values.reminders = [];
    dispatch(createDocument('events', fromEventForm(values)));
    dispatch(showToast({ messageKey: 'event.added' }));
  };

export const eventQuickAddKind = {
  matchKinds: ['date', 'time', 'recurrence'],
  placeholderKey: 'event.quickAddPlaceholder',
  create: createEvent,
};
