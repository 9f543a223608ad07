import { Header } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';
import { AccountSection } from './AccountSection';
import { GeneralSection } from './GeneralSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <GeneralSection />
        <AccountSection />
      </ScrollContent>
    </Screen>
  );
}
