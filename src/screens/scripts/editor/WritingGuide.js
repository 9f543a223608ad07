import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';

const TIPS = [
  { name: 'slide', icon: 'format-list-bulleted', tone: 'primary' },
  { name: 'speaker', icon: 'account-voice', tone: 'success' },
  { name: 'separator', icon: 'format-page-break', tone: 'warning' },
];

/** Teaches the format of a script while it is empty. */
export function WritingGuide({ onUseExample }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card isPadded style={[styles.card, { backgroundColor: colors.background }]}>
      {TIPS.map(({ name, icon, tone }) => (
        <View key={name} style={styles.tip}>
          <IconTile icon={icon} tone={tone} />
          <Text variant="bodySmall" style={styles.text}>
            {t(`scripts.guide.${name}`)}
          </Text>
        </View>
      ))}
      <Button
        variant="tonal"
        isCompact
        label={t('scripts.guide.useExample')}
        onPress={() => onUseExample(t('scripts.guide.example'))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.md },
  tip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
