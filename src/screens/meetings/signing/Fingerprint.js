import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatFingerprint } from '../../../../functions/domain/meetings/canonicalMinutes';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';

export function Fingerprint({ minutesHash, caption }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="fingerprint" />
      <View style={styles.text}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {caption}
        </Text>
        <Text selectable variant="labelMedium" isTabular>
          {t('meetings.fingerprint', { fingerprint: formatFingerprint(minutesHash) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
