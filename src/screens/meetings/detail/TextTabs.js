import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MarkdownPreview } from '../../../components/MarkdownPreview';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { updateDocument } from '../../../store/documents/edits';
import { RecordMeetingButton } from '../../voice/meeting/RecordMeetingButton';
import { Fingerprint } from '../signing/Fingerprint';
import { EmptyTab } from './TabParts';

const TextButton = (props) => <Button {...props} variant="text" isCompact />;

/** `emptyAction` replaces the button that starts the text. */
function TextTab({ meeting, viewer, name, field, icon, emptyAction }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const markdown = meeting[field];
  const hasText = markdown.trim() !== '';
  const changeText = (text) => dispatch(updateDocument('meetings', meeting.id, { [field]: text }));
  const editButton = (
    <Button
      variant={hasText ? 'tonal' : 'text'}
      icon="pencil-outline"
      isCompact
      label={t(`meetings.${name}.${hasText ? 'edit' : 'write'}`)}
      onPress={() => navigation.navigate('MeetingText', { meetingId: meeting.id, field })}
    />
  );
  if (!hasText) {
    return (
      <>
        <EmptyTab icon={icon} message={t(`meetings.${name}.empty`)} />
        {viewer.canEdit ? (emptyAction ?? editButton) : null}
      </>
    );
  }
  return (
    <>
      {viewer.canEdit ? editButton : null}
      <Card isPadded>
        <MarkdownPreview markdown={markdown} onChange={viewer.canEdit ? changeText : undefined} />
      </Card>
    </>
  );
}

export function AgendaTab(props) {
  return <TextTab {...props} name="agenda" field="agendaMd" icon="format-list-numbered" />;
}

export function MinutesTab(props) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { closedAt, minutesHash } = props.meeting;
  return (
    <>
      <TextTab
        {...props}
        name="minutes"
        field="minutesMd"
        icon="text-box-outline"
        emptyAction={<RecordMeetingButton meeting={props.meeting} ButtonComponent={TextButton} />}
      />
      {minutesHash ? (
        <Fingerprint
          minutesHash={minutesHash}
          caption={t('meetings.closedAt', { time: formatDateTime(closedAt) })}
        />
      ) : null}
    </>
  );
}
