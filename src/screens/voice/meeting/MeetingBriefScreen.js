import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ITEM_KINDS } from '../../../constants/itemKinds';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectBrief } from '../../../store/voice/selectBrief';
import { useParticipants } from '../../meetings/useParticipants';
import { RowSection } from './RowSection';

function MeetingBrief({ meeting, navigation }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const participants = useParticipants(meeting);
  const selectOwnBrief = useMemo(
    () =>
      createSelector([(state) => state.documents, (state) => state.session], (documents, session) =>
        selectBrief({ documents, session }, meeting, participants),
      ),
    [meeting, participants],
  );
  const { agreements, actionItems, notes } = useSelector(selectOwnBrief);

  function renderRow({ id, icon, tone, title, details, route }) {
    return (
      <ListRow
        key={id}
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        titleLineCount={4}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => navigation.push(...route)}
      />
    );
  }

  const buildEntryRow = (entry, tab) => ({
    id: `${entry.meeting.id}/${entry.id}`,
    title: entry.text,
    route: ['MeetingDetail', { meetingId: entry.meeting.id, tab }],
  });
  const sections = {
    agreements: agreements.map((entry) => ({
      ...buildEntryRow(entry, 'agreements'),
      icon: 'handshake-outline',
      tone: 'success',
      details: [entry.meeting.title, formatDateTime(entry.meeting.startAt)],
    })),
    actionItems: actionItems.map((entry) => ({
      ...ITEM_KINDS.tasks,
      ...buildEntryRow(entry, 'actionItems'),
      details: [
        entry.assignee?.label,
        entry.dueAt && formatDateTime(entry.dueAt),
        entry.meeting.title,
      ],
    })),
    notes: notes.map((note) => ({
      ...ITEM_KINDS.notes,
      id: note.id,
      title: note.title,
      details: [formatDateTime(note.updatedAt)],
      route: ITEM_KINDS.notes.getRoute(note),
    })),
  };

  return (
    <Screen header={<Header title={t('voice.brief.title')} caption={meeting.title} />}>
      {Object.values(sections).some((rows) => rows.length > 0) ? (
        <ScrollContent>
          <Banner tone="assistant" icon="lock-outline" message={t('voice.brief.privacy')} />
          {Object.entries(sections).map(([name, rows]) => (
            <RowSection
              key={name}
              title={t(`voice.brief.sections.${name}`)}
              items={rows}
              renderRow={renderRow}
            />
          ))}
        </ScrollContent>
      ) : (
        <EmptyState
          icon="lightbulb-on-outline"
          tone="assistant"
          title={t('voice.brief.emptyTitle')}
          message={t('voice.brief.emptyMessage')}
        />
      )}
    </Screen>
  );
}

export function MeetingBriefScreen({ navigation, route }) {
  const { meetingId } = route.params;
  const meeting = useDocument('meetings', meetingId);
  if (!meeting) return <MissingItemScreen collection="meetings" documentId={meetingId} />;
  return <MeetingBrief meeting={meeting} navigation={navigation} />;
}
