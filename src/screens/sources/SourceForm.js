import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Header } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsOnline } from '../../store/device/deviceSlice';

export const ADDRESS_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoComplete: 'url',
  autoCorrect: false,
};

/** The frame of a screen that adds sources. `request` is from `useRequest`. It closes on `isComplete`. */
export function SourceForm({
  title,
  submitLabel,
  request,
  canSubmit = true,
  isDirty,
  isComplete,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  const footer = (
    <>
      {isOnline ? null : (
        <Banner tone="warning" icon="cloud-off-outline" message={t('sources.needsConnection')} />
      )}
      {isOnline && request.errorMessage ? <Banner message={request.errorMessage} /> : null}
      <Button
        label={request.isPending ? t('sources.connecting') : submitLabel}
        isPending={request.isPending}
        disabled={!isOnline || !canSubmit}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Screen header={<Header title={title} />} footer={footer} hasSyncBanner={false}>
      <ScrollContent style={styles.content}>{children}</ScrollContent>
      <DiscardGuard isDirty={isDirty ? !isComplete : false} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
