import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findAttendee } from '../../../../functions/domain/meetings/participants';
import { declineReasonSchema } from '../../../../functions/domain/meetings/schemas';
import { areMinutesClosed, canSign } from '../../../../functions/domain/meetings/status';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CodeForm } from '../../../components/CodeForm';
import { Header } from '../../../components/Header';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { SPACE } from '../../../constants/layout';
import { useDocument } from '../../../hooks/useDocuments';
import { useRequest } from '../../../hooks/useRequest';
import { useTranslation } from '../../../hooks/useTranslation';
import { callFunction } from '../../../store/callFunction';
import { selectProfile } from '../../../store/session/selectors';
import { selectUid } from '../../../store/session/sessionSlice';
import { showToast } from '../../../store/toasts/toastsSlice';
import { ExportMinutesButton } from './ExportMinutesButton';
import { Fingerprint } from './Fingerprint';
import { MinutesRecord } from './MinutesRecord';

function ConfirmSheet({ minutesHash, isDeclining, onSubmit, onResend, onClose }) {
  const { t } = useTranslation();
  const email = useSelector((state) => selectProfile(state)?.email);
  return (
    <Sheet title={t('meetings.signing.confirmTitle')} onClose={onClose}>
      <Text color="onSurfaceVariant" style={styles.message}>
        {t('meetings.signing.codeSent', { email })}
      </Text>
      <CodeForm
        isAutoSubmit={false}
        submitLabel={isDeclining ? t('meetings.signing.decline') : t('meetings.signing.title')}
        onSubmit={onSubmit}
        onResend={onResend}
      >
        <Fingerprint
          minutesHash={minutesHash}
          caption={t(`meetings.signing.${isDeclining ? 'decliningText' : 'signingText'}`)}
        />
      </CodeForm>
    </Sheet>
  );
}

/** `shownMeeting` does not follow live changes, so the hash that is signed is that of the text read. */
function SignMinutes({ meeting, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const uid = useSelector(selectUid);
  const [shownMeeting, setShownMeeting] = useState(meeting);
  // `step` is `reason`, `sign` or `decline` while that sheet is open.
  const [step, setStep] = useState(null);
  const [declineReason, setDeclineReason] = useState('');
  const minutes = { meetingId: meeting.id, minutesHash: shownMeeting.minutesHash };
  const isClosed = areMinutesClosed(meeting);
  const hasChanged = meeting.minutesHash !== shownMeeting.minutesHash;
  const attendee = findAttendee(meeting, uid);

  const requestCode = () => dispatch(callFunction('requestSigningCode', minutes));
  const codeRequest = useRequest(async (nextStep) => {
    await requestCode();
    setStep(nextStep);
  });

  async function handleCode(code) {
    const isDeclining = step === 'decline';
    const data = { ...minutes, code, declineReason: isDeclining ? declineReason : null };
    await dispatch(callFunction('signMinutes', data));
    dispatch(showToast({ messageKey: `meetings.signing.${isDeclining ? 'declined' : 'signed'}` }));
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleReason(reason) {
    setDeclineReason(reason);
    codeRequest.run('decline');
  }

  function renderFooter() {
    if (!isClosed) return <Banner tone="warning" message={t('meetings.signing.reopened')} />;
    if (hasChanged) {
      return (
        <Banner
          tone="warning"
          message={t('errors.minutes_changed')}
          actionLabel={t('meetings.signing.reload')}
          onAction={() => setShownMeeting(meeting)}
        />
      );
    }
    if (!canSign(attendee)) return <ExportMinutesButton meeting={meeting} />;
    return (
      <View style={styles.stack}>
        {codeRequest.errorMessage ? <Banner message={codeRequest.errorMessage} /> : null}
        <Button
          icon="signature-freehand"
          label={t('meetings.signing.start')}
          isPending={codeRequest.isPending}
          onPress={() => codeRequest.run('sign')}
        />
        <Button
          variant="dangerText"
          isCompact
          label={t('meetings.signing.declineWithReason')}
          onPress={() => setStep('reason')}
        />
      </View>
    );
  }

  return (
    <Screen header={<Header title={t('meetings.signing.title')} />} footer={renderFooter()}>
      <ScrollContent style={styles.stack}>
        {shownMeeting.minutesHash ? <MinutesRecord meeting={shownMeeting} /> : null}
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('meetings.signing.notice')}
        </Text>
      </ScrollContent>
      {step === 'reason' ? (
        <TextPromptSheet
          title={t('meetings.signing.declineWithReason')}
          label={t('meetings.signing.reason')}
          hint={t('meetings.signing.reasonHint')}
          schema={declineReasonSchema}
          initialText={declineReason}
          submitLabel={t('meetings.signing.continue')}
          multiline
          onSubmit={handleReason}
          onClose={() => setStep(null)}
        />
      ) : null}
      {step === 'sign' || step === 'decline' ? (
        <ConfirmSheet
          minutesHash={shownMeeting.minutesHash}
          isDeclining={step === 'decline'}
          onSubmit={handleCode}
          onResend={requestCode}
          onClose={() => setStep(null)}
        />
      ) : null}
    </Screen>
  );
}

export function SignMinutesScreen({ navigation, route }) {
  const { meetingId } = route.params;
  const meeting = useDocument('meetings', meetingId);
  if (!meeting) return <MissingItemScreen collection="meetings" documentId={meetingId} />;
  return <SignMinutes key={meetingId} meeting={meeting} navigation={navigation} />;
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm }, message: { marginBottom: SPACE.md } });
