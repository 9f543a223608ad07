import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { isImported } from '../../../../functions/domain/meetings/status';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';

const STEPS = ['draft', 'invited', 'held', 'minutes_closed', 'signed'];

export function StatusProgress({ meeting, status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (status === 'cancelled') return null;
  const steps = status === 'final' ? [...STEPS.slice(0, -1), 'final'] : STEPS;
  const currentIndex = steps.indexOf(status);
  const importedLabels = { draft: 'badges.private', invited: 'badges.shared' };
  const getLabel = (step) =>
    t(`meetings.${(isImported(meeting) && importedLabels[step]) || `statuses.${step}`}`);
  return (
    <View
      accessible
      accessibilityLabel={t('meetings.statusLabel', { status: getLabel(status) })}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? colors.primary : colors.outlineVariant },
            ]}
          />
          <Text
            variant="labelSmall"
            color={index === currentIndex ? 'primary' : 'onSurfaceVariant'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}
          >
            {getLabel(step)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACE.xs },
  step: { flex: 1, gap: SPACE.xs },
  bar: { height: 5, borderRadius: RADIUS.pill },
});
