import { useSelector } from 'react-redux';
import { getActionItemId } from '../../../../functions/domain/assistant/collections';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectDocument } from '../../../store/documents/selectors';
import { useOpenCitation } from '../citations';
import { MeetingCard } from './MeetingCard';
import { TaskCard } from './TaskCard';

const PENDING_CARDS = { tasks: TaskCard, meetings: MeetingCard };

/** A proposed task or meeting: its confirm card, and afterwards what became of it. */
export function ActionCard({ message }) {
  const { t } = useTranslation();
  const openCitation = useOpenCitation();
  const { collection, fields } = message.intent;
  const id = getActionItemId(message.id);
  const item = useSelector((state) => selectDocument(state, collection, id));
  const status = item ? 'confirmed' : message.actionStatus;
  if (status === 'pending') {
    const PendingCard = PENDING_CARDS[collection];
    return <PendingCard message={message} />;
  }

  const isConfirmed = status === 'confirmed';
  const hasUnsentInvitations = item?.status === 'draft' && Object.keys(item.invitees).length > 0;
  const confirmedKey = hasUnsentInvitations ? 'invite' : collection;
  return (
    <Card>
      <ListRow
        leading={
          <IconTile
            icon={isConfirmed ? 'check' : 'close'}
            tone={isConfirmed ? 'success' : 'neutral'}
          />
        }
        title={item?.title ?? (fields.title || t(`assistant.actions.create.${collection}`))}
        subtitle={
          isConfirmed
            ? t(`assistant.actions.confirmed.${confirmedKey}`)
            : t('assistant.actions.dismissed')
        }
        hasChevron={Boolean(item)}
        onPress={item ? () => openCitation({ collection, id }) : undefined}
      />
    </Card>
  );
}
