import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNow } from '../../store/device/deviceSlice';
import { AdminActionList } from './AdminActionList';

export function InvitationList({ items }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const now = useSelector(selectNow);

  if (items.length === 0) {
    return (
      <EmptyState
        icon="email-outline"
        title={t('admin.noInvitations.title')}
        message={t('admin.noInvitations.message')}
      />
    );
  }

  function describeInvitation({ email, sentAt, expiresAt }) {
    const isExpired = expiresAt.toMillis() <= now;
    return {
      leading: <IconTile icon="email-outline" tone={isExpired ? 'warning' : 'primary'} />,
      title: email,
      isTitleAddress: true,
      subtitle: isExpired
        ? t('admin.expired')
        : t('admin.sentAt', { date: formatDateTime(sentAt) }),
      actionNames: ['resend', 'withdraw'],
    };
  }
  return <AdminActionList items={items} describeItem={describeInvitation} />;
}
