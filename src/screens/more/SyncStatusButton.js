import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsAnyLoading, selectPendingCount } from '../../store/sync/syncSlice';

export function SyncStatusButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useSelector(selectPendingCount);
  const isLoading = useSelector(selectIsAnyLoading);
  const isSynced = pendingCount === 0 && !isLoading;
  return (
    <Touchable onPress={() => navigation.navigate('SyncReview')} style={styles.button}>
      <Icon name={isSynced ? 'cloud-check-outline' : 'cloud-sync-outline'} size={18} />
      <Text variant="bodySmall" color="onSurfaceVariant">
        {isLoading && pendingCount === 0
          ? t('common.loading')
          : t('sync.pending', { count: pendingCount })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
});
