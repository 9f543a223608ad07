import { MenuSheet } from '../../../components/MenuSheet';
import { useTranslation } from '../../../hooks/useTranslation';

const SCOPE_ICONS = {
  this: 'calendar-outline',
  following: 'calendar-arrow-right',
  all: 'calendar-multiple',
};

/** Asks which occurrences of a series an edit or a deletion applies to. */
export function ScopeSheet({
  scopes = Object.keys(SCOPE_ICONS),
  isDestructive,
  onSelect,
  ...props
}) {
  const { t } = useTranslation();
  const items = scopes.map((scope) => ({
    label: t(`event.scopes.${scope}`),
    icon: SCOPE_ICONS[scope],
    isDestructive,
    onPress: () => onSelect(scope),
  }));
  return <MenuSheet {...props} items={items} />;
}
