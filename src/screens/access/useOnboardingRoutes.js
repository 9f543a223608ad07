import { useSelector } from 'react-redux';
import { selectProfile } from '../../store/session/selectors';
import { OnboardingScreen } from './OnboardingScreen';

const ONBOARDING_ROUTES = { Onboarding: OnboardingScreen };

/** Returns the routes that a member has to pass before the app opens, or null. */
export function useOnboardingRoutes() {
  const needsName = useSelector((state) => selectProfile(state)?.displayName === null);
  return needsName ? ONBOARDING_ROUTES : null;
}
