import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal, useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { MOTION_DURATION_MS } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { useIsOverlayCovered } from './OverlayHost';

const ENTRY_OFFSET = 48;

/**
 * A modal layer above the navigator, shown while mounted. The backdrop, Android's back button and
 * the screen reader's escape gesture call `onClose`.
 *
 * A Portal passes props on one render late, so a text input keeps its state inside `children`.
 */
export function Overlay({ onClose, layoutStyle, panelStyle, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCovered = useIsOverlayCovered();
  const progress = useSharedValue(0);
  const handleBack = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    // A toast renders above overlays, so an earlier one would cover this panel.
    Toast.hide();
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));

  return (
    <Portal>
      <Animated.View
        aria-modal
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, fadeStyle]}
      >
        <Pressable
          role="button"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.layout, layoutStyle]}
        >
          <Animated.View
            role="dialog"
            style={[styles.panel, { backgroundColor: colors.surface }, panelStyle, slideStyle]}
          >
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  panel: { flexShrink: 1 },
});
