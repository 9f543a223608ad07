import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_ENTRY_COUNT } from '../../../../functions/domain/meetings/collections';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { MenuSheet } from '../../../components/MenuSheet';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { deleteEntry, moveEntry } from '../../../store/meetings/entryThunks';

export function EmptyTab({ icon, message }) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone="primary" />
      <Text color="onSurfaceVariant" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Adds an agreement or an action item, or says that the list of `entryCount` is full. */
export function AddEntryButton({ label, entryCount, onPress }) {
  const { t } = useTranslation();
  if (entryCount >= MAX_ENTRY_COUNT)
    return <Banner tone="neutral" message={t('meetings.listFull', { count: MAX_ENTRY_COUNT })} />;
  return <Button variant="text" icon="plus" isCompact label={label} onPress={onPress} />;
}

/** The menu of `entry`, one of `entries`, which are the meeting's `field`. */
export function EntryMenu({ meeting, field, entries, entry, extraItem, onEdit, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const index = entries.findIndex(({ id }) => id === entry.id);
  const moveTo = (newIndex) => dispatch(moveEntry(meeting.id, field, entry, newIndex));
  const items = [
    { icon: 'pencil-outline', label: t('common.edit'), onPress: onEdit },
    extraItem,
    index > 0 && { icon: 'arrow-up', label: t('board.moveUp'), onPress: () => moveTo(index - 1) },
    index < entries.length - 1 && {
      icon: 'arrow-down',
      label: t('board.moveDown'),
      onPress: () => moveTo(index + 1),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => dispatch(deleteEntry(meeting.id, field, entry)),
    },
  ];
  return <MenuSheet title={entry.text} items={items} onClose={onClose} />;
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.xl, paddingHorizontal: SPACE.xl },
  message: { textAlign: 'center' },
});
