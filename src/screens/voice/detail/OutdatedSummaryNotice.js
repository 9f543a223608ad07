import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useRequest } from '../../../hooks/useRequest';
import { useTranslation } from '../../../hooks/useTranslation';
import { summarizeAgain } from '../../../store/voice/voiceNoteThunks';

export function OutdatedSummaryNotice({ voiceNote }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, isPending, errorMessage } = useRequest(() => dispatch(summarizeAgain(voiceNote)));
  return (
    <View style={styles.notice}>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('voice.summaryOutdated')}
      </Text>
      {errorMessage ? <Banner message={errorMessage} /> : null}
      <Button
        variant="tonal"
        isCompact
        label={t('voice.summarizeAgain')}
        isPending={isPending}
        onPress={() => run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACE.sm } });
