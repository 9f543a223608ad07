import { useState } from 'react';
import { CardSegment } from '../../components/Card';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { AdminActionDialog, isDestructiveAction } from './AdminActionDialog';

const ACTION_ICONS = {
  promote: 'shield-account-outline',
  demote: 'account-outline',
  revoke: 'account-cancel-outline',
  restore: 'account-check-outline',
  resend: 'email-sync-outline',
  withdraw: 'email-remove-outline',
};

/**
 * A list whose rows open a menu of admin actions. `describeItem(item)` returns the props of a
 * `ListRow`, with the `actionNames` that apply to the item.
 */
export function AdminActionList({ items, describeItem, ...props }) {
  const { t } = useTranslation();
  const [menu, setMenu] = useState(null);
  const [action, setAction] = useState(null);

  function renderRow({ item, index }) {
    const { actionNames, ...rowProps } = describeItem(item);
    return (
      <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        <ListRow
          {...rowProps}
          hasChevron={!rowProps.trailing}
          onPress={() => setMenu({ actionNames, targetId: item.id, name: rowProps.title })}
        />
      </CardSegment>
    );
  }

  const buildMenuItem = (actionName) => ({
    icon: ACTION_ICONS[actionName],
    label: t(`admin.actions.${actionName}.label`),
    isDestructive: isDestructiveAction(actionName),
    onPress: () => setAction({ actionName, targetId: menu.targetId, name: menu.name }),
  });

  return (
    <>
      <List {...props} data={items} renderItem={renderRow} />
      {menu ? (
        <MenuSheet
          title={menu.name}
          items={menu.actionNames.map(buildMenuItem)}
          onClose={() => setMenu(null)}
        />
      ) : null}
      {action ? <AdminActionDialog action={action} onClose={() => setAction(null)} /> : null}
    </>
  );
}
