import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CALENDAR_TAB_ROUTES } from '../screens/calendar/routes';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MEETING_TAB_ROUTES } from '../screens/meetings/routes';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NOTE_TAB_ROUTES } from '../screens/notes/routes';
import { TASKS_TAB_ROUTES } from '../screens/tasks/routes';
import { RouteStack } from './RouteStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = {
  HomeTab: {
    labelKey: 'tabs.home',
    icon: 'home-outline',
    activeIcon: 'home',
    routes: { Home: HomeScreen },
  },
  TasksTab: {
    labelKey: 'tabs.tasks',
    icon: 'checkbox-marked-circle-outline',
    activeIcon: 'check-circle',
    routes: TASKS_TAB_ROUTES,
  },
  CalendarTab: {
    labelKey: 'tabs.calendar',
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
    routes: CALENDAR_TAB_ROUTES,
  },
  NotesTab: {
    labelKey: 'tabs.notes',
    icon: 'note-text-outline',
    activeIcon: 'note-text',
    routes: NOTE_TAB_ROUTES,
  },
  MeetingsTab: {
    labelKey: 'tabs.meetings',
    icon: 'account-group-outline',
    activeIcon: 'account-group',
    routes: MEETING_TAB_ROUTES,
  },
  MoreTab: {
    labelKey: 'tabs.more',
    icon: 'dots-horizontal-circle-outline',
    activeIcon: 'dots-horizontal-circle',
    routes: { More: MoreScreen },
  },
};

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={TABS} />}
    >
      {Object.entries(TABS).map(([name, { routes }]) => (
        <Tab.Screen key={name} name={name}>
          {() => <RouteStack routes={routes} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
