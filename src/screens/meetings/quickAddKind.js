import {
  createSchedule,
  fromSchedule,
  getDefaultStart,
} from '../../../functions/domain/calendar/schedule';
import { selectNow } from '../../store/device/deviceSlice';
import { createMeeting } from '../../store/meetings/meetingThunks';
import { selectTimeZone } from '../../store/session/selectors';

const createQuickMeeting =
  ({ parsed, options, navigation }) =>
  (dispatch, getState) => {
    const timeZone = selectTimeZone(getState());
    const date = parsed.date ?? options.date;
    const defaultStart = getDefaultStart({ date, now: selectNow(getState()), timeZone });
    const start = parsed.time ? { ...parsed, date: date ?? defaultStart.date } : defaultStart;
    const meetingId = dispatch(
      createMeeting({ title: parsed.title, ...fromSchedule(createSchedule(start, timeZone)) }),
    );
    navigation.navigate('MeetingDetail', { meetingId, tab: 'attendees' });
  };

export const meetingQuickAddKind = {
  matchKinds: ['date', 'time'],
  placeholderKey: 'meetings.quickAddPlaceholder',
  create: createQuickMeeting,
};
