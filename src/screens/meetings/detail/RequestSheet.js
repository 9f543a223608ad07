import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useRequest } from '../../../hooks/useRequest';
import { useTranslation } from '../../../hooks/useTranslation';
import { callAfterSync } from '../../../store/meetings/requestThunks';
import { showToast } from '../../../store/toasts/toastsSlice';
import { PersonRow } from '../PersonRow';

/**
 * Confirms the call of `functionName` with `data`, and lists the `recipients` that it will email.
 * After it succeeds, the sheet closes and `toastKey` is shown.
 */
export function RequestSheet({
  title,
  message,
  warning,
  recipients,
  confirmLabel,
  isDestructive = false,
  functionName,
  data,
  toastKey,
  onClose,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useRequest(async () => {
    await dispatch(callAfterSync(functionName, data));
    onClose();
    dispatch(showToast({ messageKey: toastKey }));
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.content}>
        <Text color="onSurfaceVariant">{message}</Text>
        {recipients.length > 0 ? (
          <RowGroup>
            {recipients.map((person) => (
              <PersonRow key={person.id} person={person} />
            ))}
          </RowGroup>
        ) : null}
        {warning ? <Banner tone="warning" message={warning} /> : null}
        {request.errorMessage ? <Banner message={request.errorMessage} /> : null}
        <Button
          variant={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          isPending={request.isPending}
          onPress={() => request.run()}
        />
        <Button variant="text" isCompact label={t('meetings.notNow')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
