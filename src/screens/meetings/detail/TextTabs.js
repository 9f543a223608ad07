import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MarkdownPreview } from '../../../components/MarkdownPreview';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { updateDocument } from '../../../store/documents/edits';
import { Fingerprint } from '../signing/Fingerprint';
import { EmptyTab } from './TabParts';

function TextTab({ meeting, viewer, name, field, icon }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const markdown = meeting[field];
  const hasText = markdown.trim() !== '';
  const changeText = (text) => dispatch(updateDocument('meetings', meeting.id, { [field]: text }));
  return (
    <>
      {hasText ? null : <EmptyTab icon={icon} message={t(`meetings.${name}.empty`)} />}
      {viewer.canEdit ? (
        <Button
          variant={hasText ? 'tonal' : 'text'}
          icon="pencil-outline"
          isCompact
          label={t(`meetings.${name}.${hasText ? 'edit' : 'write'}`)}
          onPress={() => navigation.navigate('MeetingText', { meetingId: meeting.id, field })}
        />
      ) : null}
      {hasText ? (
        <Card isPadded>
          <MarkdownPreview markdown={markdown} onChange={viewer.canEdit ? changeText : undefined} />
        </Card>
      ) : null}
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
      <TextTab {...props} name="minutes" field="minutesMd" icon="text-box-outline" />
      {minutesHash ? (
        <Fingerprint
          minutesHash={minutesHash}
          caption={t('meetings.closedAt', { time: formatDateTime(closedAt) })}
        />
      ) : null}
    </>
  );
}
