import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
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
