import { Header } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';
import { CalendarSection } from '../calendar/CalendarSection';
import { DataSection } from '../dataRights/DataSection';
import { NotificationSection } from '../reminders/NotificationSection';
import { AccountSection } from './AccountSection';
import { GeneralSection } from './GeneralSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <GeneralSection />
        <CalendarSection />
        <NotificationSection />
        <DataSection />
        <AccountSection />
      </ScrollContent>
    </Screen>
  );
}
