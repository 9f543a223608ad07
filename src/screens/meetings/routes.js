import { MeetingDetailScreen } from './detail/MeetingDetailScreen';
import { MeetingEditorScreen } from './editor/MeetingEditorScreen';
import { MeetingTextScreen } from './editor/MeetingTextScreen';
import { MeetingImportScreen } from './list/MeetingImportScreen';
import { MeetingsScreen } from './list/MeetingsScreen';
import { SignMinutesScreen } from './signing/SignMinutesScreen';

export const MEETING_TAB_ROUTES = { Meetings: MeetingsScreen };

export const MEETING_ROUTES = {
  MeetingDetail: MeetingDetailScreen,
  MeetingEditor: MeetingEditorScreen,
  MeetingText: MeetingTextScreen,
  MeetingImport: MeetingImportScreen,
  SignMinutes: SignMinutesScreen,
};
