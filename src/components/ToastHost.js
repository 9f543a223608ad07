import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useDispatch, useSelector } from 'react-redux';
import { ACTION_BUTTON_CLEARANCE, RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { applyEdits } from '../store/documents/edits';
import { selectLatestToast } from '../store/toasts/toastsSlice';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

const VISIBLE_MS = 6000;
const TAB_BAR_CLEARANCE = 48;

function ToastView({ messageKey, values, undoEdits }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();

  function handleUndo() {
    Toast.hide();
    dispatch(applyEdits(undoEdits));
  }

  return (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Text color="inverseOnSurface" numberOfLines={4} style={styles.message}>
        {t(messageKey, values)}
      </Text>
      {undoEdits ? (
        <LinkButton label={t('common.undo')} color="inversePrimary" onPress={handleUndo} />
      ) : null}
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ isVisible, props }) => (isVisible ? <ToastView {...props} /> : null),
};

/** Shows each toast that reaches the store. */
export function ToastHost() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const latestToast = useSelector(selectLatestToast);

  const presentToast = useEffectEvent((toast) => {
    Toast.show({ props: toast });
    AccessibilityInfo.announceForAccessibility(t(toast.messageKey, toast.values));
  });
  useEffect(() => {
    if (latestToast) presentToast(latestToast);
    else Toast.hide();
  }, [latestToast]);

  const tabBarHeight = insets.bottom + TAB_BAR_CLEARANCE;
  // The library's own `avoidKeyboard` does nothing on Android, and covers a toolbar on iOS.
  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        avoidKeyboard={false}
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={tabBarHeight + ACTION_BUTTON_CLEARANCE}
        visibilityTime={VISIBLE_MS}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, marginVertical: 14 },
});
