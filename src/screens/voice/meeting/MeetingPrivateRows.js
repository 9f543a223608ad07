import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useTranslation } from '../../../hooks/useTranslation';
import { listOpenProposals, selectMeetingRecordings } from '../../../store/voice/minutesProposals';
import { VoiceNoteRow } from '../list/VoiceNoteRow';

const UPCOMING_STATUSES = ['draft', 'invited'];

/** What only this member sees of `meeting`: the brief, their recordings and what those propose. */
export function MeetingPrivateRows({ meeting, status, viewer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordings = useSelector((state) => selectMeetingRecordings(state, meeting.id));
  const proposalCount = viewer.canEdit ? listOpenProposals(meeting, recordings).length : 0;
  const hasBrief = UPCOMING_STATUSES.includes(status) && recordings.length === 0;
  if (!hasBrief && recordings.length === 0) return null;

  const openScreen = (routeName) => navigation.navigate(routeName, { meetingId: meeting.id });
  return (
    <RowGroup>
      {hasBrief ? (
        <ListRow
          leading={<IconTile icon="lightbulb-on-outline" tone="assistant" />}
          title={t('voice.brief.title')}
          subtitle={t('voice.meeting.private')}
          hasChevron
          onPress={() => openScreen('MeetingBrief')}
        />
      ) : null}
      {recordings.map((voiceNote) => (
        <VoiceNoteRow
          key={voiceNote.id}
          voiceNote={voiceNote}
          title={t('voice.meeting.recording')}
          hasPreview={false}
        />
      ))}
      {proposalCount > 0 ? (
        <ListRow
          leading={<IconTile icon="creation" tone="assistant" />}
          title={t('voice.meeting.review', { count: proposalCount })}
          subtitle={t('voice.meeting.reviewHint')}
          hasChevron
          onPress={() => openScreen('MinutesProposals')}
        />
      ) : null}
    </RowGroup>
  );
}
