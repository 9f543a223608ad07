import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { DAY_MS } from '../../../functions/domain/durations';
import { TRASH_RETENTION_DAYS } from '../../../functions/domain/trash';
import { CardSegment } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ITEM_KINDS } from '../../constants/itemKinds';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNow } from '../../store/device/deviceSlice';
import { selectIsAnyLoading } from '../../store/sync/syncSlice';
import { selectTrashItems } from '../../store/trash/selectors';
import { deleteTrashItems, restoreDocument } from '../../store/trash/thunks';

const MAX_TITLE_PREVIEW_LENGTH = 200;

export function TrashScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const items = useSelector(selectTrashItems);
  const isLoading = useSelector(selectIsAnyLoading);
  const now = useSelector(selectNow);
  const [menuItem, setMenuItem] = useState(null);
  const [itemsToDelete, setItemsToDelete] = useState(null);
  const retention = { count: TRASH_RETENTION_DAYS };

  const getTitle = ({ collection, document }) =>
    ITEM_KINDS[collection].getTitle(document).slice(0, MAX_TITLE_PREVIEW_LENGTH) ||
    t('trash.untitled');

  function renderRow({ item, index }) {
    const { icon, tone } = ITEM_KINDS[item.collection];
    const elapsedDayCount = Math.max(Math.floor((now - Date.parse(item.trashedAt)) / DAY_MS), 0);
    const daysLeft = t('trash.daysLeft', {
      count: Math.max(TRASH_RETENTION_DAYS - elapsedDayCount, 0),
    });
    return (
      <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={getTitle(item)}
          subtitle={`${t(`items.${item.collection}.name`)} · ${daysLeft}`}
          hasChevron
          onPress={() => setMenuItem(item)}
        />
      </CardSegment>
    );
  }

  function handleDelete() {
    dispatch(deleteTrashItems(itemsToDelete));
    setItemsToDelete(null);
  }

  const header = (
    <Header title={t('trash.title')}>
      {items.length > 0 ? (
        <IconButton
          icon="delete-sweep-outline"
          label={t('trash.emptyAction')}
          onPress={() => setItemsToDelete(items)}
        />
      ) : null}
    </Header>
  );
  const menuItems = [
    {
      icon: 'restore',
      label: t('common.restore'),
      onPress: () => dispatch(restoreDocument(menuItem.collection, menuItem.id)),
    },
    {
      icon: 'delete-forever-outline',
      label: t('trash.deleteForGood'),
      isDestructive: true,
      onPress: () => setItemsToDelete([menuItem]),
    },
  ];

  return (
    <Screen header={header}>
      {items.length > 0 || isLoading ? (
        <List
          ListEmptyComponent={Skeleton}
          data={items}
          renderItem={renderRow}
          ListHeaderComponent={
            <Text variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
              {t('trash.retention', retention)}
            </Text>
          }
        />
      ) : (
        <EmptyState
          icon="trash-can-outline"
          title={t('trash.emptyTitle')}
          message={t('trash.emptyMessage', retention)}
        />
      )}
      {menuItem ? (
        <MenuSheet title={getTitle(menuItem)} items={menuItems} onClose={() => setMenuItem(null)} />
      ) : null}
      {itemsToDelete ? (
        <ConfirmDialog
          title={t('trash.confirmTitle', { count: itemsToDelete.length })}
          message={t('trash.confirmMessage')}
          confirmLabel={t('trash.deleteForGood')}
          onConfirm={handleDelete}
          onClose={() => setItemsToDelete(null)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: SPACE.md } });
