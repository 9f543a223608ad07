import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { DARK_THEME, LIGHT_THEME } from '../constants/themes';
import { selectAppearance } from '../store/device/deviceSlice';

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const appearance = useSelector(selectAppearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
