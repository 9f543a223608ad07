import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_MESSAGE_LENGTH } from '../../../functions/domain/assistant/collections';
import { formatTimestamp } from '../../../functions/domain/voice/transcript';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { useDictation } from './useDictation';

function RoundButton({ fill = 'primary', ...props }) {
  const { colors } = useTheme();
  return (
    <IconButton
      {...props}
      color="onPrimary"
      size={22}
      style={[styles.round, { backgroundColor: colors[fill] }]}
    />
  );
}

function Pill({ children }) {
  const { colors } = useTheme();
  return <View style={[styles.pill, { backgroundColor: colors.surfaceVariant }]}>{children}</View>;
}

function DictationBar({ dictation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRecording = dictation.phase === 'recording';
  return (
    <View style={styles.row}>
      <Pill>
        <View style={styles.status}>
          {isRecording ? (
            <Icon name="waveform" color="error" />
          ) : (
            <ActivityIndicator color={colors.primary} />
          )}
          <Text
            aria-live="polite"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.statusText}
          >
            {isRecording
              ? t('assistant.dictation.listening')
              : t('assistant.dictation.transcribing')}
          </Text>
          {isRecording ? (
            <Text color="onSurfaceVariant" isTabular>
              {formatTimestamp(dictation.durationS)}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="close"
          size={20}
          color="onSurfaceVariant"
          label={t('assistant.dictation.cancel')}
          onPress={dictation.cancel}
        />
      </Pill>
      <RoundButton
        icon="stop"
        fill="error"
        label={t('assistant.dictation.stop')}
        disabled={!isRecording}
        onPress={dictation.finish}
      />
    </View>
  );
}

function InputBar({ chat, canSend, onSubmit, onDictate }) {
  const { t } = useTranslation();
  const hasText = chat.text.trim() !== '';
  const dictateProps = {
    icon: 'microphone',
    label: t('assistant.dictation.start'),
    disabled: !chat.isConnected,
    onPress: onDictate,
  };
  return (
    <View style={styles.row}>
      <Pill>
        <TextInput
          label={t('assistant.placeholder')}
          placeholder={chat.isConnected ? t('assistant.placeholder') : t('assistant.offline')}
          multiline
          editable={chat.isConnected}
          value={chat.text}
          onChangeText={chat.setText}
          style={styles.input}
        />
        {hasText ? <IconButton {...dictateProps} size={20} color="onSurfaceVariant" /> : null}
      </Pill>
      {hasText ? (
        <RoundButton
          icon="arrow-up"
          label={t('assistant.send')}
          disabled={!canSend}
          onPress={onSubmit}
        />
      ) : (
        <RoundButton {...dictateProps} />
      )}
    </View>
  );
}

/** The input of the thread. Dictation adds its text there, to be corrected before it is sent. */
export function Composer({ chat, onSubmit }) {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const dictation = useDictation(chat.appendText);
  const isTooLong = chat.text.trim().length > MAX_MESSAGE_LENGTH;
  const canSend = chat.canAsk && !isTooLong && chat.text.trim() !== '';

  function renderBanner() {
    if (isTooLong)
      return <Banner message={t('validation.tooLong', { count: MAX_MESSAGE_LENGTH })} />;
    if (dictation.failureReason) {
      const message = t(`errors.${dictation.failureReason}`, { defaultValue: t('errors.unknown') });
      const isDenied = dictation.failureReason === 'microphone_denied';
      return (
        <Banner
          message={message}
          actionLabel={isDenied ? t('assistant.dictation.openSettings') : null}
          onAction={openAppSettings}
        />
      );
    }
    if (!chat.errorMessage) return null;
    return (
      <Banner
        message={chat.errorMessage}
        actionLabel={canSend ? t('common.retry') : null}
        onAction={handleSubmit}
      />
    );
  }

  function handleSubmit() {
    dictation.clearFailure();
    onSubmit();
  }

  return (
    <>
      {renderBanner()}
      {dictation.phase === 'idle' ? (
        <InputBar
          chat={chat}
          canSend={canSend}
          onSubmit={handleSubmit}
          onDictate={dictation.start}
        />
      ) : (
        <DictationBar dictation={dictation} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  pill: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: RADIUS.sheet,
  },
  input: { flex: 1, maxHeight: 120, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  round: { borderRadius: RADIUS.pill },
  status: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  statusText: { flex: 1 },
});
