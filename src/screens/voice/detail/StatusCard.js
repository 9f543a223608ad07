import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { useVoiceNoteStatus } from '../useVoiceNoteStatus';

/** Says why there is no transcript yet. Renders nothing for a ready note that has one. */
export function StatusCard({ voiceNote }) {
  const { t } = useTranslation();
  const { status, retry, ...statusContent } = useVoiceNoteStatus(voiceNote);
  if (status === 'ready' && voiceNote.segments.length > 0) return null;

  const { icon, tone, label, message } =
    status === 'ready'
      ? { icon: 'volume-off', label: t('voice.noSpeechTitle'), message: t('voice.noSpeechMessage') }
      : statusContent;
  return (
    <Card isPadded aria-live="polite" style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="titleSmall">{label}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {message}
          </Text>
        </View>
      </View>
      {status === 'failed' ? (
        <Button variant="tonal" isCompact label={t('common.retry')} onPress={retry} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1, gap: 2 },
});
