import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isMeetingOpen } from '../../../../functions/domain/meetings/status';
import { PROPOSAL_KINDS } from '../../../../functions/domain/voice/collections';
import { formatTimestamp } from '../../../../functions/domain/voice/transcript';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import {
  acceptProposals,
  describeActionItem,
  listOpenProposals,
  selectMeetingRecordings,
} from '../../../store/voice/minutesProposals';
import { toggleItem } from '../../../utils/toggleItem';
import { useParticipants } from '../../meetings/useParticipants';
import { RowLinkButton } from '../RowLinkButton';
import { RowSection } from './RowSection';

function MinutesProposals({ meeting, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { timeZone, formatDateTime } = useDateFormat();
  const participants = useParticipants(meeting);
  const recordings = useSelector((state) => selectMeetingRecordings(state, meeting.id));
  const [excludedIds, setExcludedIds] = useState([]);
  const proposals = isMeetingOpen(meeting) ? listOpenProposals(meeting, recordings) : [];
  const selectedProposals = proposals.filter(({ id }) => !excludedIds.includes(id));
  const header = <Header title={t('voice.meeting.proposalsTitle')} caption={meeting.title} />;

  function getRowText(proposal) {
    if (proposal.kind !== 'action_item') return { title: proposal.text };
    const { text, assignee, dueAt } = describeActionItem(proposal, { participants, timeZone });
    return {
      title: text,
      subtitle: [assignee?.label, dueAt && formatDateTime(dueAt)].filter(Boolean).join(' · '),
    };
  }

  function renderRow(proposal) {
    const { id, startS, voiceNote } = proposal;
    const isSelected = !excludedIds.includes(id);
    const timestamp = formatTimestamp(startS);
    return (
      <ListRow
        key={id}
        {...getRowText(proposal)}
        role="checkbox"
        aria-checked={isSelected}
        leading={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primary' : 'onSurfaceVariant'}
          />
        }
        titleVariant="bodyMedium"
        titleLineCount={0}
        onPress={() => setExcludedIds(toggleItem(excludedIds, id))}
        endControl={
          <RowLinkButton
            label={timestamp}
            accessibilityLabel={t('voice.meeting.listenAt', { timestamp })}
            onPress={() => navigation.navigate('VoiceNote', { voiceNoteId: voiceNote.id, startS })}
          />
        }
      />
    );
  }

  function handleAccept() {
    if (dispatch(acceptProposals(meeting, selectedProposals, { participants, timeZone })))
      navigation.goBack();
  }

  if (proposals.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="check-all"
          title={t('voice.meeting.emptyTitle')}
          message={t('voice.meeting.emptyMessage')}
        />
      </Screen>
    );
  }
  const footer = (
    <Button
      label={t('voice.meeting.accept', { count: selectedProposals.length })}
      disabled={selectedProposals.length === 0}
      onPress={handleAccept}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <Banner tone="assistant" icon="creation" message={t('voice.meeting.proposalsMessage')} />
        {PROPOSAL_KINDS.map((kind) => (
          <RowSection
            key={kind}
            title={t(`voice.meeting.kinds.${kind}`)}
            items={proposals.filter((proposal) => proposal.kind === kind)}
            renderRow={renderRow}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function MinutesProposalsScreen({ navigation, route }) {
  const { meetingId } = route.params;
  const meeting = useDocument('meetings', meetingId);
  if (!meeting) return <MissingItemScreen collection="meetings" documentId={meetingId} />;
  return <MinutesProposals meeting={meeting} navigation={navigation} />;
}
