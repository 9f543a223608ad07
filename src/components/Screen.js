import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ACTION_BUTTON_CLEARANCE, SPACE } from '../constants/layout';
import { SyncBanner } from './SyncBanner';

/** Clears a focused field of the keyboard and of a footer above it. */
const FOCUSED_FIELD_OFFSET = 88;

/** The frame of every screen: safe areas, `header`, the sync banner, and a `footer` that rides the keyboard. */
export function Screen({
  header,
  footer,
  background = 'background',
  hasSyncBanner = true,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const frameStyle = {
    backgroundColor: colors[background],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: bottomInset + SPACE.md,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {header}
      {hasSyncBanner ? <SyncBanner /> : null}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, footerStyle]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Scrolling content with the screen margin, which keeps the focused field above the keyboard. */
export function ScrollContent({ hasActionButton = false, style, ...props }) {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasActionButton && styles.clearance, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  clearance: { paddingBottom: ACTION_BUTTON_CLEARANCE },
});
