import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { selectPendingCount } from '../../store/sync/syncSlice';

export function SyncStatusButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useSelector(selectPendingCount);
  return (
    <Touchable onPress={() => navigation.navigate('SyncReview')} style={styles.button}>
      <Icon name={pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'} size={18} />
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('sync.pending', { count: pendingCount })}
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
