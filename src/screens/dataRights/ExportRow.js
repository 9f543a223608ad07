import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { EXPORT_LIFETIME_DAYS } from '../../../functions/domain/dataRights/limits';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRequest } from '../../hooks/useRequest';
import { useTranslation } from '../../hooks/useTranslation';
import { callFunction } from '../../store/callFunction';
import { selectDataExport } from '../../store/dataRights/selectors';
import { selectProfile } from '../../store/session/selectors';
import { selectUnsentCount } from '../../store/session/unsentWork';

function ExportDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { email } = useSelector(selectProfile);
  const unsentCount = useSelector(selectUnsentCount);
  const { run, isPending, errorMessage } = useRequest(async () => {
    await dispatch(callFunction('exportAccount'));
    onClose();
  });
  const paragraphs = [
    t('dataExport.message', { email, count: EXPORT_LIFETIME_DAYS }),
    ...(unsentCount > 0 ? [t('dataExport.unsent', { count: unsentCount })] : []),
  ];
  return (
    <ConfirmDialog
      title={t('dataExport.title')}
      message={paragraphs.join('\n\n')}
      confirmLabel={t('dataExport.confirm')}
      isDestructive={false}
      isPending={isPending}
      errorMessage={errorMessage}
      onConfirm={run}
      onClose={onClose}
    />
  );
}

export function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useDateFormat();
  const { status, progress = 0, expiresAt } = useSelector(selectDataExport);
  const [isConfirming, setIsConfirming] = useState(false);
  const isBuilding = status === 'building';
  const subtitle = t(`dataExport.statuses.${status}`, {
    percentage: Math.round(progress * 100),
    date: expiresAt && formatDateTime(expiresAt),
  });
  return (
    <>
      <ListRow
        icon="tray-arrow-down"
        title={t('dataExport.title')}
        subtitle={subtitle}
        subtitleColor={status === 'failed' ? 'error' : undefined}
        subtitleLineCount={3}
        aria-live="polite"
        trailing={isBuilding ? <ActivityIndicator color={colors.primary} /> : null}
        hasChevron={!isBuilding}
        onPress={isBuilding ? undefined : () => setIsConfirming(true)}
      />
      {isConfirming ? <ExportDialog onClose={() => setIsConfirming(false)} /> : null}
    </>
  );
}
