import { ACCESS_ROUTES } from '../screens/access/routes';
import { ASSISTANT_ROUTES } from '../screens/assistant/routes';
import { CALENDAR_ROUTES } from '../screens/calendar/routes';
import { DATA_RIGHTS_ROUTES } from '../screens/dataRights/routes';
import { MEETING_ROUTES } from '../screens/meetings/routes';
import { NOTE_ROUTES } from '../screens/notes/routes';
import { SCRIPT_ROUTES } from '../screens/scripts/routes';
import { SEARCH_ROUTES } from '../screens/search/routes';
import { SETTINGS_ROUTES } from '../screens/settings/routes';
import { SOURCE_ROUTES } from '../screens/sources/routes';
import { SYNC_ROUTES } from '../screens/sync/routes';
import { TASK_ROUTES } from '../screens/tasks/routes';
import { TrashScreen } from '../screens/trash/TrashScreen';
import { VOICE_ROUTES } from '../screens/voice/routes';
import { TabNavigator } from './TabNavigator';

/** The root stack of a signed-in member: the tabs, and the screens that open above them. */
export const MEMBER_ROUTES = {
  Tabs: TabNavigator,
  Trash: TrashScreen,
  ...TASK_ROUTES,
  ...NOTE_ROUTES,
  ...CALENDAR_ROUTES,
  ...SOURCE_ROUTES,
  ...MEETING_ROUTES,
  ...VOICE_ROUTES,
  ...SCRIPT_ROUTES,
  ...ASSISTANT_ROUTES,
  ...ACCESS_ROUTES,
  ...SEARCH_ROUTES,
  ...DATA_RIGHTS_ROUTES,
  ...SETTINGS_ROUTES,
  ...SYNC_ROUTES,
};
