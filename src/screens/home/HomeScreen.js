import { useSelector } from 'react-redux';
import { TabHeader } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLocalNow } from '../../store/session/selectors';
import { AssistantBanner } from '../assistant/AssistantBanner';
import { NextEventCard } from '../calendar/NextEventCard';
import { WeekStrip } from '../calendar/WeekStrip';
import { PendingSignatures } from '../meetings/PendingSignatures';
import { RecentNotes } from '../notes/RecentNotes';
import { QuickAddButton } from '../quickAdd/QuickAddButton';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { SearchButton } from '../search/SearchButton';
import { RecordButton } from '../voice/RecordButton';
import { TodaySection } from './TodaySection';

function selectDayPeriod(state) {
  const { time } = selectLocalNow(state);
  if (time < '05:00' || time >= '20:00') return 'evening';
  return time < '13:00' ? 'morning' : 'afternoon';
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { today, formatDate } = useDateFormat();
  const dayPeriod = useSelector(selectDayPeriod);
  return (
    <Screen
      header={
        <TabHeader caption={formatDate(today, 'long')} title={t(`home.greetings.${dayPeriod}`)}>
          <SearchButton />
          <RecordButton />
        </TabHeader>
      }
    >
      <ScrollContent hasActionButton>
        <WeekStrip />
        <NextEventCard />
        <PermissionBanner />
        <PendingSignatures />
        <AssistantBanner />
        <TodaySection />
        <RecentNotes />
      </ScrollContent>
      <QuickAddButton />
    </Screen>
  );
}
