import {
  hasUnsentChanges,
  listRecipients,
} from '../../../../functions/domain/meetings/invitations';
import { listSigners } from '../../../../functions/domain/meetings/status';
import { Banner } from '../../../components/Banner';
import { useTranslation } from '../../../hooks/useTranslation';

function SignatureBanner({ meeting, viewer, onOpenDialog }) {
  const { t } = useTranslation();
  const signers = listSigners(meeting);
  const countSigners = (status) => signers.filter(({ signStatus }) => signStatus === status).length;
  const declinedCount = countSigners('declined');
  const messages = [
    t('meetings.signing.progress', { signedCount: countSigners('signed'), total: signers.length }),
    declinedCount > 0 && t('meetings.signing.declinedCount', { count: declinedCount }),
  ];
  const canRemind = viewer.isOrganizer && countSigners('requested') > 0;
  return (
    <Banner
      tone={declinedCount > 0 ? 'warning' : 'primary'}
      icon="signature-freehand"
      message={messages.filter(Boolean).join(' ')}
      actionLabel={canRemind ? t('meetings.remind.action') : null}
      onAction={() => onOpenDialog('remind')}
    />
  );
}

/** Says what the meeting is waiting for, if anything. */
export function StatusBanner(props) {
  const { meeting, status, viewer, onOpenDialog } = props;
  const { t } = useTranslation();
  if (status === 'minutes_closed') return <SignatureBanner {...props} />;
  if (status === 'cancelled')
    return <Banner icon="calendar-remove-outline" message={t('errors.meeting_cancelled')} />;
  if (status === 'signed' || status === 'final')
    return (
      <Banner tone="success" icon="check-decagram" message={t(`meetings.banners.${status}`)} />
    );
  if (status !== 'invited' || !viewer.isOrganizer || !hasUnsentChanges(meeting)) return null;
  if (listRecipients(meeting).length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="email-alert-outline"
      message={t('meetings.banners.unsent')}
      actionLabel={t('meetings.send.confirm')}
      onAction={() => onOpenDialog('send')}
    />
  );
}
