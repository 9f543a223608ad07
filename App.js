import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorFallback } from './src/components/ErrorFallback';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ToastHost } from './src/components/ToastHost';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createStore } from './src/store/createStore';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

function AppLifecycle() {
  useAppLifecycle();
  return null;
}

export function App({ services }) {
  const [store] = useState(() => createStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppLifecycle />
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={ErrorFallback} onError={hideSplashScreen}>
                  {areFontsLoaded || fontError ? <RootNavigator /> : null}
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
