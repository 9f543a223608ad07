import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useRequest } from '../../../hooks/useRequest';
import { useTranslation } from '../../../hooks/useTranslation';
import { convertScriptFile } from '../../../store/scripts/thunks';

/** Converts `file` while it is open, then calls `onConverted(fields)`. Closing it discards the result. */
export function ImportSheet({ file, onConverted, onPickFile, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [step, setStep] = useState('reading');
  const isOpenRef = useRef(true);
  const { run, errorMessage } = useRequest(async () => {
    setStep('reading');
    const fields = await dispatch(convertScriptFile(file, () => setStep('converting')));
    if (isOpenRef.current) onConverted(fields);
  });

  const startImport = useEffectEvent(run);
  useEffect(() => {
    isOpenRef.current = true;
    startImport();
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  const stepLabel = t(`scripts.import.${step}`);
  return (
    <Sheet title={t('scripts.import.title')} onClose={onClose}>
      <View style={styles.file}>
        <IconTile icon="file-document-outline" tone="primary" />
        <Text variant="labelLarge" numberOfLines={2} style={styles.fill}>
          {file.name}
        </Text>
      </View>
      {errorMessage ? (
        <>
          <Banner message={errorMessage} />
          <Button label={t('scripts.import.chooseAnother')} onPress={onPickFile} />
          <Button variant="text" label={t('common.retry')} onPress={run} />
        </>
      ) : (
        <>
          <View style={styles.track}>
            <ProgressBar indeterminate accessibilityLabel={stepLabel} />
          </View>
          <Text variant="bodySmall" color="onSurfaceVariant" aria-live="polite">
            {stepLabel}
          </Text>
          <Button variant="tonal" label={t('common.cancel')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
  track: { height: 4, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
