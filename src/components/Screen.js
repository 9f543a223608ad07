import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ACTION_BUTTON_CLEARANCE, SPACE } from '../constants/layout';
import { SyncBanner } from './SyncBanner';

const MIN_FIELD_OFFSET = 88;

/** The distance from a focused field to the keyboard, which clears the footer between them. */
const FieldOffsetContext = createContext(MIN_FIELD_OFFSET);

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
  const [fieldOffset, setFieldOffset] = useState(MIN_FIELD_OFFSET);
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

  function handleFooterLayout({ nativeEvent: { layout } }) {
    setFieldOffset(Math.max(layout.height - bottomInset + SPACE.md, MIN_FIELD_OFFSET));
  }

  return (
    <View style={[styles.fill, frameStyle]}>
      {header}
      {hasSyncBanner ? <SyncBanner /> : null}
      <FieldOffsetContext value={fieldOffset}>
        <View style={styles.fill}>{children}</View>
      </FieldOffsetContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View onLayout={handleFooterLayout} style={[styles.footer, footerStyle]}>
            {footer}
          </View>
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
      bottomOffset={use(FieldOffsetContext)}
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
