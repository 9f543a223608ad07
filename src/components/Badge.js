import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text
        variant="labelMedium"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
