import { Badge } from '../../components/Badge';
import { useOrgList } from '../../hooks/useOrgList';
import { useTranslation } from '../../hooks/useTranslation';
import { MoreRow } from '../more/MoreRow';

export function AdminRow() {
  const { t } = useTranslation();
  const count = useOrgList('requests').items.length;
  return (
    <MoreRow
      icon="shield-account-outline"
      title={t('admin.title')}
      routeName="Admin"
      subtitle={count > 0 ? t('admin.requestCount', { count }) : null}
      trailing={count > 0 ? <Badge tone="primary" label={count} /> : null}
      tone="success"
    />
  );
}
