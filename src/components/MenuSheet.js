import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A sheet of `{ label, subtitle, icon, isSelected, isDestructive, onPress }` items. Falsy items are
 * skipped. Pressing one calls `onClose`, unless it has `staysOpen`, and then its `onPress`.
 */
export function MenuSheet({ title, items, onClose }) {
  return (
    <Sheet title={title} hasRows onClose={onClose}>
      {items
        .filter(Boolean)
        .map(({ label, subtitle, icon, isSelected, isDestructive, staysOpen, onPress }, index) => (
          <ListRow
            key={index}
            role={isSelected === undefined ? 'menuitem' : 'radio'}
            aria-checked={isSelected}
            icon={icon}
            title={label}
            subtitle={subtitle}
            color={isDestructive ? 'error' : undefined}
            trailing={isSelected ? <Icon name="check" color="primary" /> : null}
            onPress={() => {
              if (!staysOpen) onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}

/** A choice of one of `values`. */
export function ChoiceSheet({ values, selectedValue, getLabel, getIcon, onSelect, ...props }) {
  const items = values.map((value) => ({
    label: getLabel(value),
    icon: getIcon?.(value),
    isSelected: value === selectedValue,
    onPress: () => onSelect(value),
  }));
  return <MenuSheet {...props} items={items} />;
}
