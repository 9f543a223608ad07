import { EXPORT_LIFETIME_DAYS } from '../../../functions/domain/dataRights/limits';
import { TRASH_RETENTION_DAYS } from '../../../functions/domain/trash';
import { Header } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';
import { FactList } from './FactList';

const FACTS = [
  { name: 'readers', icon: 'lock-outline', tone: 'primary' },
  { name: 'content', icon: 'server', tone: 'primary' },
  { name: 'signIn', icon: 'earth', tone: 'warning' },
  { name: 'assistant', icon: 'creation', tone: 'assistant' },
  { name: 'device', icon: 'cellphone' },
  { name: 'retention', icon: 'timer-sand' },
  { name: 'tracking', icon: 'eye-off-outline', tone: 'success' },
];

export function PrivacyScreen() {
  const { t } = useTranslation();
  const values = { trashDayCount: TRASH_RETENTION_DAYS, exportDayCount: EXPORT_LIFETIME_DAYS };
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <ScrollContent>
        <FactList keyPrefix="privacy" facts={FACTS} values={values} />
      </ScrollContent>
    </Screen>
  );
}
