import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'error',
  actionLabel,
  onAction,
  style,
}) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="labelMedium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <LinkButton label={actionLabel} color={foreground} onPress={onAction} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.tile,
  },
  message: { flex: 1, paddingVertical: 10 },
});
