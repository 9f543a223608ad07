import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Portal, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { AUTH_ROUTES } from '../screens/auth/routes';
import { StartupScreen } from '../screens/startup/StartupScreen';
import { selectProfile } from '../store/session/selectors';
import { selectSessionStatus } from '../store/session/sessionSlice';
import { MEMBER_ROUTES } from './routes';
import { RouteStack } from './RouteStack';

const ROUTES_BY_PHASE = {
  signedOut: AUTH_ROUTES,
  opening: { Startup: StartupScreen },
  ready: MEMBER_ROUTES,
};

function selectPhase(state) {
  const status = selectSessionStatus(state);
  if (status === 'starting' || status === 'signedOut') return status;
  return status === 'signedIn' && selectProfile(state) ? 'ready' : 'opening';
}

export function RootNavigator() {
  const { colors, dark } = useTheme();
  const phase = useSelector(selectPhase);
  if (phase === 'starting') return null;

  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      key={phase}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Portal.Host>
        <RouteStack routes={ROUTES_BY_PHASE[phase]} />
      </Portal.Host>
    </NavigationContainer>
  );
}
