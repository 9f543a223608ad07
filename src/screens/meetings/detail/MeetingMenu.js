import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { areMinutesClosed } from '../../../../functions/domain/meetings/status';
import { MenuSheet } from '../../../components/MenuSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { trashDocument } from '../../../store/documents/edits';

export function MeetingMenu({ meeting, viewer, onOpenDialog, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isDraft = meeting.status === 'draft';

  function handleTrash() {
    navigation.goBack();
    dispatch(trashDocument('meetings', meeting.id));
  }

  const items = [
    viewer.canEdit && {
      icon: 'pencil-outline',
      label: t('meetings.edit'),
      onPress: () => navigation.navigate('MeetingEditor', { meetingId: meeting.id }),
    },
    {
      icon: 'calendar-arrow-right',
      label: t('meetings.scheduleNext'),
      subtitle: t('meetings.scheduleNextHint'),
      onPress: () => navigation.navigate('MeetingEditor', { previousMeetingId: meeting.id }),
    },
    viewer.isOrganizer &&
      areMinutesClosed(meeting) && {
        icon: 'lock-open-variant-outline',
        label: t('meetings.reopen.action'),
        isDestructive: true,
        onPress: () => onOpenDialog('reopen'),
      },
    viewer.canEdit && {
      icon: isDraft ? 'trash-can-outline' : 'calendar-remove-outline',
      label: isDraft ? t('meetings.trash') : t('meetings.cancel.action'),
      isDestructive: true,
      onPress: isDraft ? handleTrash : () => onOpenDialog('cancel'),
    },
  ];
  return <MenuSheet title={meeting.title} items={items} onClose={onClose} />;
}
