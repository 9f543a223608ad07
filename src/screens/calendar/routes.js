import { CalendarScreen } from './CalendarScreen';
import { EventDetailScreen } from './event/EventDetailScreen';
import { EventEditorScreen } from './event/EventEditorScreen';
import { HolidaysScreen } from './holidays/HolidaysScreen';

export const CALENDAR_ROUTES = {
  EventDetail: EventDetailScreen,
  EventEditor: EventEditorScreen,
  Holidays: HolidaysScreen,
};

export const CALENDAR_TAB_ROUTES = { Calendar: CalendarScreen };
