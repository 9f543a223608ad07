import { configureFonts } from 'react-native-paper';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Each weight is its own font family, so `fontWeight` stays normal. */
const defineVariant = (fontSize, lineHeight, weight, letterSpacing = 0) => ({
  fontFamily: FONT_FAMILIES[weight],
  fontWeight: 'normal',
  fontSize,
  lineHeight,
  letterSpacing,
});

const fonts = configureFonts({
  config: {
    default: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    headlineLarge: defineVariant(34, 40, 'bold', -0.7),
    headlineMedium: defineVariant(28, 34, 'bold', -0.5),
    headlineSmall: defineVariant(20, 28, 'medium', -0.2),
    titleLarge: defineVariant(22, 28, 'bold', -0.3),
    titleMedium: defineVariant(17, 24, 'semiBold', -0.2),
    titleSmall: defineVariant(15, 21, 'semiBold'),
    bodyLarge: defineVariant(16, 25, 'regular'),
    bodyMedium: defineVariant(15, 21, 'regular'),
    bodySmall: defineVariant(13, 18, 'regular'),
    labelLarge: defineVariant(15, 21, 'medium'),
    labelMedium: defineVariant(13, 18, 'medium'),
    labelSmall: defineVariant(11, 14, 'medium'),
  },
});

const LIGHT_PALETTE = {
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F2FD',
  onPrimaryContainer: '#0D47A1',
  success: '#2E7D32',
  successContainer: '#E8F5E9',
  warning: '#B45309',
  warningContainer: '#FFF3E0',
  error: '#C62828',
  errorContainer: '#FFEBEE',
  assistant: '#6A3FC8',
  assistantContainer: '#F1EBFD',
  background: '#F6F8FB',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF1F6',
  onSurface: '#1A1A1A',
  onSurfaceVariant: '#5F6368',
  outline: '#8A9099',
  outlineVariant: '#E4E7EC',
  inverseSurface: '#2D2D2D',
  inverseOnSurface: '#F1F1F1',
  inversePrimary: '#90CAF9',
};

const DARK_PALETTE = {
  primary: '#90CAF9',
  onPrimary: '#0A2A52',
  primaryContainer: '#16324F',
  onPrimaryContainer: '#CFE6FC',
  success: '#81C784',
  successContainer: '#1B3320',
  warning: '#FFB74D',
  warningContainer: '#3D2A10',
  error: '#F28B82',
  errorContainer: '#431C1C',
  assistant: '#C4ABFA',
  assistantContainer: '#2C2347',
  background: '#121212',
  surface: '#1E1F22',
  surfaceVariant: '#2A2C30',
  onSurface: '#E8E8E8',
  onSurfaceVariant: '#A9ADB4',
  outline: '#7A7F87',
  outlineVariant: '#303237',
  inverseSurface: '#E8E8E8',
  inverseOnSurface: '#1A1A1A',
  inversePrimary: '#1565C0',
};

/** PaperProvider adds the other MD3 values. Importing its themes here would bundle all of Paper. */
function createTheme({ isDark, palette }) {
  const { surface } = palette;
  return {
    dark: isDark,
    fonts,
    colors: {
      ...palette,
      secondary: palette.success,
      onSecondary: surface,
      secondaryContainer: palette.successContainer,
      onSecondaryContainer: palette.success,
      tertiary: palette.warning,
      onTertiary: surface,
      tertiaryContainer: palette.warningContainer,
      onTertiaryContainer: palette.warning,
      onError: surface,
      onErrorContainer: palette.error,
      onBackground: palette.onSurface,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: isDark ? 'rgba(0, 0, 0, 0.7)' : 'rgba(12, 18, 28, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    /** Text and fill of badges, tiles and banners. */
    tones: {
      neutral: { foreground: palette.onSurfaceVariant, background: palette.surfaceVariant },
      primary: { foreground: palette.onPrimaryContainer, background: palette.primaryContainer },
      success: { foreground: palette.success, background: palette.successContainer },
      warning: { foreground: palette.warning, background: palette.warningContainer },
      error: { foreground: palette.error, background: palette.errorContainer },
      assistant: { foreground: palette.assistant, background: palette.assistantContainer },
    },
  };
}

export const LIGHT_THEME = createTheme({ isDark: false, palette: LIGHT_PALETTE });
export const DARK_THEME = createTheme({ isDark: true, palette: DARK_PALETTE });
