import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import {
  createSchedule,
  fromSchedule,
  getDefaultStart,
  scheduleSchema,
  toSchedule,
} from '../../../../functions/domain/calendar/schedule';
import { isKnownTimeZone } from '../../../../functions/domain/calendar/timeZones';
import { MEETING_COLLECTIONS } from '../../../../functions/domain/meetings/collections';
import { getDefaultReminders } from '../../../../functions/domain/reminders/preferences';
import { selectNow } from '../../../store/device/deviceSlice';
import { selectDocument } from '../../../store/documents/selectors';
import { selectFollowUp } from '../../../store/meetings/selectors';
import { selectProfile, selectTimeZone } from '../../../store/session/selectors';

const { title, location, agendaMd } = MEETING_COLLECTIONS.meetings.schema.shape;

/** The other values come from controls that cannot produce an invalid one. */
export const meetingFormSchema = z.looseObject({
  title,
  location,
  agendaMd,
  schedule: scheduleSchema,
});

/** `params` are the editor's route params. */
export function selectInitialValues(state, { meetingId, previousMeetingId, draft, date }) {
  const timeZone = selectTimeZone(state);
  const selectMeeting = (id) => {
    const meeting = id && selectDocument(state, 'meetings', id);
    return meeting && (isKnownTimeZone(meeting.timeZone) ? meeting : { ...meeting, timeZone });
  };

  const meeting = selectMeeting(meetingId);
  if (meeting) {
    return {
      title: meeting.title,
      location: meeting.location,
      schedule: toSchedule(meeting),
      reminders: meeting.reminders,
      reminderChannels: meeting.reminderChannels,
    };
  }
  const previousMeeting = selectMeeting(previousMeetingId);
  return {
    title: '',
    location: '',
    agendaMd: '',
    people: [],
    schedule: createSchedule(getDefaultStart({ date, now: selectNow(state), timeZone }), timeZone),
    ...getDefaultReminders(selectProfile(state).preferences),
    ...(previousMeeting && selectFollowUp(state, previousMeeting)),
    ...draft,
  };
}

export const toMeetingFields = ({ schedule, ...values }) => ({
  ...values,
  ...(schedule && fromSchedule(schedule)),
});

/** Leaves out what the member did not touch, so that it does not undo an edit from another device. */
export function getChangedFields(initialValues, values) {
  const changedNames = Object.keys(initialValues).filter(
    (name) => !isEqual(initialValues[name], values[name]),
  );
  return toMeetingFields(Object.fromEntries(changedNames.map((name) => [name, values[name]])));
}
