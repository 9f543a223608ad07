import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange(isActive)` when the app enters or leaves the foreground. */
export function useAppStateChange(onChange) {
  const handleChange = useEffectEvent((appState) => onChange(appState === 'active'));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
