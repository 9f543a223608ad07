import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { listTypedTexts } from '../../../functions/domain/sync/listTypedTexts';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useCopyText } from '../../hooks/useCopyText';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { dismissRefusal } from '../../store/sync/thunks';

export function RefusedChangeCard({ entry }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const { formatDateTime } = useDateFormat();
  const text = listTypedTexts(entry.writes).join('\n\n');

  return (
    <Card isPadded style={styles.card}>
      <Text
        variant="labelMedium"
        color="onSurfaceVariant"
      >{`${t(`items.${entry.writes[0].collection}.name`)} · ${formatDateTime(entry.editedAt)}`}</Text>
      <Text numberOfLines={6}>{text || t('sync.refusedWithoutText')}</Text>
      <View style={styles.actions}>
        <Button
          variant="text"
          isCompact
          label={t('common.dismiss')}
          onPress={() => dispatch(dismissRefusal(entry.id))}
          style={styles.action}
        />
        {text ? (
          <Button
            variant="tonal"
            isCompact
            icon="content-copy"
            label={t('common.copy')}
            onPress={() => copyText(text)}
            style={styles.action}
          />
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1 },
});
