import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';

const PAUSED_PHASES = ['paused', 'interrupted'];

export function PhasePill({ phase, label, style }) {
  const isPaused = PAUSED_PHASES.includes(phase);
  const { foreground, background } = useTheme().tones[isPaused ? 'warning' : 'error'];
  return (
    <View style={[styles.pill, { backgroundColor: background, borderColor: foreground }, style]}>
      <Icon name={isPaused ? 'pause' : 'record'} size={16} color={foreground} />
      <Text variant="labelMedium" color={foreground} isTabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
});
