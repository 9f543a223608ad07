import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SECOND_MS } from '../../../../functions/domain/durations';
import { findAttendee } from '../../../../functions/domain/meetings/participants';
import { getDisplayStatus, isMeetingOpen } from '../../../../functions/domain/meetings/status';
import { ConflictBanner } from '../../../components/ConflictBanner';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { SPACE } from '../../../constants/layout';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectNow } from '../../../store/device/deviceSlice';
import { selectUid } from '../../../store/session/sessionSlice';
import { MeetingPrivateRows } from '../../voice/meeting/MeetingPrivateRows';
import { RecordMeetingButton } from '../../voice/meeting/RecordMeetingButton';
import { MeetingSummary } from '../MeetingSummary';
import { ActionItemsTab } from './ActionItemsTab';
import { AgreementsTab } from './AgreementsTab';
import { AttendeesTab } from './AttendeesTab';
import { DetailTabs } from './DetailTabs';
import { DIALOGS } from './dialogs';
import { renderFooter } from './footers';
import { MeetingMenu } from './MeetingMenu';
import { StatusBanner } from './StatusBanner';
import { StatusProgress } from './StatusProgress';
import { AgendaTab, MinutesTab } from './TextTabs';

const TAB_CONTENTS = {
  agenda: AgendaTab,
  attendees: AttendeesTab,
  minutes: MinutesTab,
  agreements: AgreementsTab,
  actionItems: ActionItemsTab,
};

const ARRIVAL_TIMEOUT_MS = 10 * SECOND_MS;

const getFirstTab = (status) =>
  ['draft', 'invited', 'cancelled'].includes(status) ? 'agenda' : 'minutes';

function MeetingDetail({ meeting, requestedTab }) {
  const { t } = useTranslation();
  const uid = useSelector(selectUid);
  const status = useSelector((state) => getDisplayStatus(meeting, selectNow(state)));
  const [tab, setTab] = useState(requestedTab ?? getFirstTab(status));
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const isOrganizer = meeting.organizerId === uid;
  const viewer = {
    uid,
    isOrganizer,
    canEdit: isOrganizer && isMeetingOpen(meeting),
    attendee: findAttendee(meeting, uid),
  };
  const detailProps = { meeting, status, viewer, onOpenDialog: setOpenDialog };
  const TabContent = TAB_CONTENTS[tab];
  const Dialog = DIALOGS[openDialog];

  const header = (
    <Header>
      <RecordMeetingButton meeting={meeting} />
      <IconButton
        icon="dots-vertical"
        label={t('common.optionsFor', { name: meeting.title })}
        onPress={() => setOpenDialog('menu')}
      />
    </Header>
  );
  return (
    <Screen header={header} footer={renderFooter(tab, detailProps)}>
      <ScrollContent style={styles.content}>
        <MeetingSummary meeting={meeting} />
        <StatusProgress meeting={meeting} status={status} />
        <ConflictBanner documentId={meeting.id} />
        <StatusBanner {...detailProps} />
        <MeetingPrivateRows {...detailProps} />
        <DetailTabs tabs={Object.keys(TAB_CONTENTS)} selectedTab={tab} onSelect={setTab} />
        <TabContent {...detailProps} />
      </ScrollContent>
      {openDialog === 'menu' ? <MeetingMenu {...detailProps} onClose={closeDialog} /> : null}
      {Dialog ? <Dialog meeting={meeting} onClose={closeDialog} /> : null}
    </Screen>
  );
}

/** With `isArriving`, the server has just created the meeting, and its reply can precede the sync. */
export function MeetingDetailScreen({ navigation, route }) {
  const { meetingId, tab, isArriving } = route.params;
  const meeting = useDocument('meetings', meetingId);

  useEffect(() => {
    if (!isArriving) return undefined;
    const timer = setTimeout(() => navigation.setParams({ isArriving: false }), ARRIVAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [navigation, isArriving]);

  if (meeting) return <MeetingDetail key={meetingId} meeting={meeting} requestedTab={tab} />;
  if (!isArriving) return <MissingItemScreen collection="meetings" documentId={meetingId} />;
  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
