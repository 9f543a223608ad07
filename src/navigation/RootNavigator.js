import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { OverlayHost } from '../components/OverlayHost';
import { useOnboardingRoutes } from '../screens/access/useOnboardingRoutes';
import { AUTH_ROUTES } from '../screens/auth/routes';
import { TimeZoneSync } from '../screens/calendar/TimeZoneSync';
import { NotesHost } from '../screens/notes/NotesHost';
import { ReminderHost } from '../screens/reminders/ReminderHost';
import { SearchHost } from '../screens/search/SearchHost';
import { StartupScreen } from '../screens/startup/StartupScreen';
import { VoiceHost } from '../screens/voice/VoiceHost';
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

/** Work that goes on whichever screen is open. */
function MemberHosts() {
  return (
    <>
      <TimeZoneSync />
      <ReminderHost />
      <NotesHost />
      <SearchHost />
      <VoiceHost />
    </>
  );
}

export function RootNavigator() {
  const { colors, dark } = useTheme();
  const sessionPhase = useSelector(selectPhase);
  const onboardingRoutes = useOnboardingRoutes();
  const phase = sessionPhase === 'ready' && onboardingRoutes ? 'onboarding' : sessionPhase;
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
      <OverlayHost>
        <RouteStack routes={ROUTES_BY_PHASE[phase] ?? onboardingRoutes} />
        {phase === 'ready' ? <MemberHosts /> : null}
      </OverlayHost>
    </NavigationContainer>
  );
}
