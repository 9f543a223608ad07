import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { Banner } from './Banner';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Asks before an action that cannot be undone. `isPending` and `errorMessage` come from `useRequest`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isPending,
  errorMessage,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <Overlay onClose={onClose} layoutStyle={styles.layout} panelStyle={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
        {errorMessage ? <Banner message={errorMessage} /> : null}
        <Button
          variant={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          isPending={isPending}
          onPress={() => onConfirm()}
        />
        <Button
          variant="text"
          isCompact
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
      </ScrollView>
    </Overlay>
  );
}

export function DiscardDialog({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  layout: { justifyContent: 'center', padding: SPACE.xl },
  panel: { borderRadius: RADIUS.sheet },
  content: { gap: SPACE.sm, padding: SPACE.xl, paddingBottom: SPACE.md },
  message: { marginBottom: SPACE.md },
});
