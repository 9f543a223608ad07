import { SETTINGS_ROUTES } from '../screens/settings/routes';
import { SYNC_ROUTES } from '../screens/sync/routes';
import { TASK_ROUTES } from '../screens/tasks/routes';
import { TrashScreen } from '../screens/trash/TrashScreen';
import { TabNavigator } from './TabNavigator';

/** The root stack of a signed-in member: the tabs, and the screens that open above them. */
export const MEMBER_ROUTES = {
  Tabs: TabNavigator,
  Trash: TrashScreen,
  ...TASK_ROUTES,
  ...SETTINGS_ROUTES,
  ...SYNC_ROUTES,
};
