import { createSchedule, getDefaultStart } from '../../../functions/domain/calendar/schedule';
import { getDefaultReminders } from '../../../functions/domain/reminders/preferences';
import { selectNow } from '../device/deviceSlice';
import { selectProfile, selectTimeZone } from '../session/selectors';

/**
 * Returns the form values of a new event. `start` is the argument of `createSchedule`; without a
 * `time`, the event starts at the default time of its optional `date`.
 */
export function selectNewEventForm(state, start) {
  const timeZone = selectTimeZone(state);
  const defaultStart = getDefaultStart({ date: start.date, now: selectNow(state), timeZone });
  const { reminders, reminderChannels } = getDefaultReminders(selectProfile(state).preferences);
  const hasChannel = reminderChannels.length > 0;
  return {
    title: '',
    location: '',
    schedule: createSchedule(start.time === undefined ? defaultStart : start, timeZone),
    recurrenceRule: null,
    reminders: hasChannel ? reminders : [],
    reminderChannels: hasChannel ? reminderChannels : ['push'],
  };
}
