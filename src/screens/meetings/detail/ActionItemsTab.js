import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { listActionItems } from '../../../../functions/domain/meetings/entries';
import { useTranslation } from '../../../hooks/useTranslation';
import { addEntry, updateEntry } from '../../../store/meetings/entryThunks';
import { useParticipants } from '../useParticipants';
import { ActionItemCard } from './ActionItemCard';
import { ActionItemSheet } from './ActionItemSheet';
import { AddEntryButton, EmptyTab, EntryMenu } from './TabParts';

const NEW_ACTION_ITEM = { text: '', assigneeId: null, dueAt: null };

export function ActionItemsTab({ meeting, viewer }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const actionItems = listActionItems(meeting);
  const participants = useParticipants(meeting);
  const [menuItem, setMenuItem] = useState(null);
  const [editedItem, setEditedItem] = useState(null);

  function handleSubmit(fields) {
    if (editedItem.id) dispatch(updateEntry(meeting.id, 'actionItems', editedItem, fields));
    else dispatch(addEntry(meeting.id, 'actionItems', fields));
  }

  const buildToggleItem = (item) => ({
    icon: item.isDone ? 'circle-outline' : 'check-circle-outline',
    label: item.isDone ? t('meetings.actionItems.markOpen') : t('meetings.actionItems.markDone'),
    onPress: () => dispatch(updateEntry(meeting.id, 'actionItems', item, { isDone: !item.isDone })),
  });

  return (
    <>
      {actionItems.length === 0 ? (
        <EmptyTab icon="format-list-checks" message={t('meetings.actionItems.empty')} />
      ) : null}
      {actionItems.map((item) => (
        <ActionItemCard
          key={item.id}
          meeting={meeting}
          viewer={viewer}
          actionItem={item}
          assignee={participants.find(({ id }) => id === item.assigneeId)}
          onMenu={() => setMenuItem(item)}
        />
      ))}
      {viewer.canEdit ? (
        <AddEntryButton
          label={t('meetings.actionItems.add')}
          entryCount={actionItems.length}
          onPress={() => setEditedItem(NEW_ACTION_ITEM)}
        />
      ) : null}
      {menuItem ? (
        <EntryMenu
          meeting={meeting}
          field="actionItems"
          entries={actionItems}
          entry={menuItem}
          extraItem={buildToggleItem(menuItem)}
          onEdit={() => setEditedItem(menuItem)}
          onClose={() => setMenuItem(null)}
        />
      ) : null}
      {editedItem ? (
        <ActionItemSheet
          actionItem={editedItem}
          participants={participants}
          onSubmit={handleSubmit}
          onClose={() => setEditedItem(null)}
        />
      ) : null}
    </>
  );
}
