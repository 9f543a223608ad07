import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { toLocalDateTime } from '../../../functions/domain/dates';
import { getExcerpt } from '../../../functions/domain/notes/excerpts';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/layout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';

export const NoteRow = memo(function NoteRow({ note, onMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, timeZone, formatRelativeDate } = useDateFormat();
  const { date, time } = toLocalDateTime(note.updatedAt, timeZone);
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Note', { noteId: note.id })}
        style={styles.content}
      >
        <View style={styles.titleLine}>
          {note.isPinned ? (
            <View accessible role="img" accessibilityLabel={t('notes.pinned')}>
              <Icon name="pin" size={16} color="primary" />
            </View>
          ) : null}
          <Text variant="labelLarge" numberOfLines={1} style={styles.title}>
            {note.title}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" isTabular>
            {date === today ? time : formatRelativeDate(date)}
          </Text>
        </View>
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
          {getExcerpt(note.bodyMd) || t('notes.noText')}
        </Text>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="onSurfaceVariant"
        size={22}
        label={t('common.optionsFor', { name: note.title })}
        onPress={() => onMenu(note)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: 2, paddingLeft: SPACE.lg, paddingVertical: SPACE.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { flex: 1 },
});
