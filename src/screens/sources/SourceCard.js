import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MINUTE_MS } from '../../../functions/domain/durations';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/SwitchRow';
import { SPACE } from '../../constants/layout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRequest } from '../../hooks/useRequest';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNow } from '../../store/device/deviceSlice';
import { refreshSource, updateSource } from '../../store/sources/sourceThunks';
import { ColorDot } from './ColorDot';
import { SourceSheets } from './SourceSheets';

function useLastSyncLabel(lastSyncAt) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const minuteCount = Math.floor((useSelector(selectNow) - Date.parse(lastSyncAt)) / MINUTE_MS);
  if (!lastSyncAt) return t('sources.notSynced');
  if (minuteCount < 1) return t('sources.syncedNow');
  if (minuteCount < 60) return t('sources.syncedMinutesAgo', { count: minuteCount });
  return t('sources.syncedAt', { time: formatDateTime(lastSyncAt) });
}

export function SourceCard({ source }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [openSheet, setOpenSheet] = useState(null);
  const refreshing = useRequest(() => dispatch(refreshSource(source.id)));
  const lastSyncLabel = useLastSyncLabel(source.lastSyncAt);
  const statusLabel = refreshing.isPending ? t('sources.syncing') : lastSyncLabel;

  const { kind, lastError } = source;
  const syncErrorMessage =
    lastError && `${t(`errors.${lastError.reason}`, lastError.values)} ${t('sources.lastCopy')}`;
  const errorMessage = refreshing.errorMessage ?? syncErrorMessage;
  const needsPassword = kind === 'caldav' && lastError?.reason === 'sources.unauthorized';

  return (
    <Card>
      <SwitchRow
        leading={<ColorDot color={source.color} />}
        title={source.name}
        subtitle={`${t(`sources.${kind}.name`)} · ${statusLabel}`}
        subtitleLineCount={3}
        value={source.isVisible}
        onChange={(isVisible) => dispatch(updateSource(source.id, { isVisible }))}
        endControl={
          <IconButton
            icon="dots-vertical"
            color="onSurfaceVariant"
            label={t('common.optionsFor', { name: source.name })}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      {errorMessage ? (
        <Banner
          message={errorMessage}
          actionLabel={needsPassword ? t('sources.reconnect') : t('common.retry')}
          onAction={needsPassword ? () => setOpenSheet('password') : refreshing.run}
          style={styles.error}
        />
      ) : null}
      <SourceSheets
        source={source}
        openSheet={openSheet}
        onOpenSheet={setOpenSheet}
        onRefresh={refreshing.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ error: { margin: SPACE.md, marginTop: 0 } });
