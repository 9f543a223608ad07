import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isMeetingOpen } from '../../../../functions/domain/meetings/status';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectIsCapturing } from '../../../store/voice/selectors';
import { useStartRecording } from '../useStartRecording';

/** Records `meeting` after a reminder to ask for consent. Hidden while any recording runs. */
export function RecordMeetingButton({ meeting, ButtonComponent = IconButton }) {
  const { t } = useTranslation();
  const startRecording = useStartRecording();
  const isCapturing = useSelector(selectIsCapturing);
  const [isConfirming, setIsConfirming] = useState(false);
  if (isCapturing || !isMeetingOpen(meeting)) return null;

  function handleConfirm() {
    setIsConfirming(false);
    startRecording({ meetingId: meeting.id });
  }

  return (
    <>
      <ButtonComponent
        icon="microphone-outline"
        label={t('voice.meeting.record')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmDialog
          title={t('voice.meeting.consentTitle')}
          message={t('voice.meeting.consentMessage')}
          confirmLabel={t('voice.meeting.consentConfirm')}
          isDestructive={false}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
