import { useTranslation } from '../hooks/useTranslation';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function ErrorFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen hasSyncBanner={false}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('startup.crashTitle')}
        message={t('startup.crashMessage')}
        actionLabel={t('common.retry')}
        onAction={() => resetErrorBoundary()}
      />
    </Screen>
  );
}
