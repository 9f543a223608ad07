import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { listRecipients, RESPONSES } from '../../../../functions/domain/meetings/invitations';
import {
  areMinutesClosed,
  canSign,
  isImported,
} from '../../../../functions/domain/meetings/status';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { ExportMinutesButton } from '../signing/ExportMinutesButton';
import { getSendKind } from './dialogs';
import { useResponseRequest } from './useResponseRequest';

const PLANNING_TABS = ['agenda', 'attendees'];

function SendFooter({ meeting, onOpenDialog }) {
  const { t } = useTranslation();
  return (
    <Button
      icon="send-outline"
      label={t(`meetings.send.${getSendKind(meeting)}.title`)}
      onPress={() => onOpenDialog('send')}
    />
  );
}

function CloseButton({ onOpenDialog, ...props }) {
  const { t } = useTranslation();
  return (
    <Button
      {...props}
      icon="lock-outline"
      label={t('meetings.close.action')}
      onPress={() => onOpenDialog('close')}
    />
  );
}

function EmptyMinutesFooter({ meeting, onOpenDialog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        icon="pencil-outline"
        label={t('meetings.minutes.write')}
        onPress={() =>
          navigation.navigate('MeetingText', { meetingId: meeting.id, field: 'minutesMd' })
        }
      />
      <CloseButton variant="text" isCompact onOpenDialog={onOpenDialog} />
    </>
  );
}

function SignFooter({ meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="signature-freehand"
      label={t('meetings.signing.review')}
      onPress={() => navigation.navigate('SignMinutes', { meetingId: meeting.id })}
    />
  );
}

function ResponseFooter({ meeting, viewer: { attendee } }) {
  const { t } = useTranslation();
  const { run, pendingValue, errorMessage } = useResponseRequest(meeting);
  return (
    <View style={styles.stack}>
      {errorMessage ? <Banner message={errorMessage} /> : null}
      <Text variant="labelMedium" color="onSurfaceVariant">
        {t('meetings.willYouAttend')}
      </Text>
      <View role="radiogroup" style={styles.row}>
        {RESPONSES.map((response) => (
          <Button
            key={response}
            role="radio"
            aria-checked={attendee.response === response}
            variant={attendee.response === response ? 'filled' : 'tonal'}
            icon={attendee.response === response ? 'check' : null}
            isCompact
            isPending={pendingValue === response}
            label={t(`meetings.answers.${response}`)}
            onPress={() => run(attendee.id, response)}
            style={styles.answer}
          />
        ))}
      </View>
    </View>
  );
}

/** Returns the screen's one main action, or null. */
export function renderFooter(tab, props) {
  const { meeting, status, viewer } = props;
  if (canSign(viewer.attendee)) return <SignFooter {...props} />;
  if (areMinutesClosed(meeting)) return <ExportMinutesButton {...props} />;
  if (viewer.attendee && status === 'invited' && !isImported(meeting))
    return <ResponseFooter {...props} />;
  if (!viewer.canEdit) return null;
  if (PLANNING_TABS.includes(tab))
    return listRecipients(meeting).length > 0 ? <SendFooter {...props} /> : null;
  if (meeting.minutesMd.trim() === '') return <EmptyMinutesFooter {...props} />;
  return <CloseButton onOpenDialog={props.onOpenDialog} />;
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm },
  answer: { flex: 1, paddingHorizontal: SPACE.sm },
});
