import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import {
  selectIsConnected,
  selectPendingCount,
  selectRefusedEntries,
} from '../store/sync/syncSlice';
import { Banner } from './Banner';

/** Reports being offline, with the count of pending changes, or else any refused changes. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineCount = useSelector((state) =>
    selectIsConnected(state) ? null : selectPendingCount(state),
  );
  const refusedCount = useSelector((state) => selectRefusedEntries(state).length);

  if (offlineCount !== null) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t('sync.offline', { count: offlineCount })}
        style={styles.banner}
      />
    );
  }
  if (refusedCount === 0) return null;
  return (
    <Banner
      message={t('sync.refused', { count: refusedCount })}
      actionLabel={t('sync.review')}
      onAction={() => navigation.navigate('SyncReview')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
