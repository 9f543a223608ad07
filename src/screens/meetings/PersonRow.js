import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../hooks/useTranslation';
import { getPersonName } from './getPersonName';

/** A person's avatar, name and address. `detail` replaces the address. */
export function PersonRow({ person, detail, ...props }) {
  const { t } = useTranslation();
  const name = getPersonName(t, person);
  const isAddressOnly = name === person.email;
  return (
    <ListRow
      {...props}
      leading={<Avatar name={name} />}
      title={name}
      isTitleAddress={isAddressOnly}
      subtitle={detail ?? (isAddressOnly ? null : person.email)}
      subtitleLineCount={detail ? undefined : 1}
    />
  );
}

export function RemovePersonButton({ person, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      size={20}
      color="onSurfaceVariant"
      label={t('meetings.attendees.removeNamed', { name: getPersonName(t, person) })}
      onPress={onPress}
    />
  );
}
