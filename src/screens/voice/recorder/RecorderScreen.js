import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LinkButton } from '../../../components/LinkButton';
import { Screen } from '../../../components/Screen';
import { SPACE } from '../../../constants/layout';
import { DARK_THEME } from '../../../constants/themes';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { saveRecording, startRecording } from '../../../store/voice/recorderThunks';
import { selectRecorder } from '../../../store/voice/voiceSlice';
import { RecorderPanel } from './RecorderPanel';

/** Shows the recorder that `useStartRecording` started. Leaving the screen does not stop it. */
export function RecorderScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const { openAppSettings } = useServices();
  const phase = useSelector((state) => selectRecorder(state).phase);
  const meetingId = useSelector((state) => selectRecorder(state).meetingId);
  const isSavingRef = useRef(false);
  const handleRetry = () => dispatch(startRecording({ meetingId }));

  useEffect(() => {
    if (phase === 'idle' && isFocused && !isSavingRef.current) navigation.goBack();
  }, [phase, isFocused, navigation]);

  async function handleStop() {
    isSavingRef.current = true;
    const voiceNoteId = await dispatch(saveRecording());
    if (!navigation.isFocused()) return;
    if (voiceNoteId && !meetingId) navigation.replace('VoiceNote', { voiceNoteId });
    else navigation.goBack();
  }

  function renderContent() {
    if (phase === 'denied') {
      return (
        <EmptyState
          icon="microphone-off"
          tone="error"
          title={t('voice.deniedTitle')}
          message={t('voice.deniedMessage')}
          actionLabel={t('voice.openSettings')}
          onAction={() => openAppSettings()}
        >
          <LinkButton label={t('common.retry')} onPress={handleRetry} />
        </EmptyState>
      );
    }
    if (phase !== 'failed') return <RecorderPanel onStop={handleStop} />;
    return (
      <EmptyState
        icon="microphone-off"
        tone="error"
        title={t('voice.unavailableTitle')}
        message={t('voice.unavailableMessage')}
        actionLabel={t('common.retry')}
        onAction={handleRetry}
      />
    );
  }

  const header = (
    <IconButton
      icon="chevron-down"
      label={t('voice.minimize')}
      onPress={() => navigation.goBack()}
      style={styles.minimize}
    />
  );
  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused ? <StatusBar style="light" /> : null}
      <Screen header={header} hasSyncBanner={false}>
        {renderContent()}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ minimize: { margin: SPACE.xs } });
