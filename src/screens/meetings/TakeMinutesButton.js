import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useTranslation } from '../../hooks/useTranslation';
import { takeMinutes } from '../../store/meetings/meetingThunks';
import { selectEventMeeting } from '../../store/meetings/selectors';

/** Opens the minutes of one `occurrence` of a calendar `event`; see `takeMinutes`. */
export function TakeMinutesButton({ event, occurrence, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasMeeting = useSelector((state) => selectEventMeeting(state, event, occurrence) !== null);

  function handlePress() {
    const meetingId = dispatch(takeMinutes(event, occurrence));
    navigation.navigate('MeetingDetail', { meetingId, tab: 'minutes' });
  }

  return (
    <Button
      variant="tonal"
      icon="text-box-edit-outline"
      label={hasMeeting ? t('meetings.openMinutes') : t('meetings.takeMinutes')}
      onPress={handlePress}
      style={style}
    />
  );
}
