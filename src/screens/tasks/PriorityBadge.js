import { Badge } from '../../components/Badge';
import { useTranslation } from '../../hooks/useTranslation';
import { PRIORITY_APPEARANCE } from './taskAppearance';

export function PriorityBadge({ priority }) {
  const { t } = useTranslation();
  const { icon, tone } = PRIORITY_APPEARANCE[priority];
  return <Badge icon={icon} tone={tone} label={t(`tasks.priorities.${priority}`)} />;
}
