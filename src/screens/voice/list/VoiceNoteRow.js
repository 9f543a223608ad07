import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useTranslation } from '../../../hooks/useTranslation';
import { RowLinkButton } from '../RowLinkButton';
import { useVoiceNoteCaption } from '../useVoiceNoteCaption';
import { useVoiceNoteStatus } from '../useVoiceNoteStatus';

const MAX_PREVIEW_LENGTH = 120;

export function VoiceNoteRow({ voiceNote, title = voiceNote.title, hasPreview = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = useVoiceNoteCaption(voiceNote);
  const { status, icon, tone, label, retry } = useVoiceNoteStatus(voiceNote);

  function getStatusProps() {
    if (status === 'failed') {
      return {
        subtitle: (
          <Text variant="bodySmall" color="error">
            {label}
          </Text>
        ),
        endControl: <RowLinkButton label={t('common.retry')} onPress={retry} />,
      };
    }
    if (status !== 'ready')
      return { subtitle: caption, trailing: <Badge label={label} tone={tone} /> };
    if (!hasPreview) return { subtitle: caption, hasChevron: true };
    const preview = voiceNote.summary.slice(0, MAX_PREVIEW_LENGTH).replaceAll('\n', ' ');
    return { subtitle: `${caption} · ${preview || t('voice.noSpeechTitle')}` };
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      onPress={() => navigation.navigate('VoiceNote', { voiceNoteId: voiceNote.id })}
      {...getStatusProps()}
    />
  );
}
