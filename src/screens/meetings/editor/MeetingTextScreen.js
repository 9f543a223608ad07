import { useEffect, useRef } from 'react';
import { areMinutesClosed, isMeetingOpen } from '../../../../functions/domain/meetings/status';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConflictBanner } from '../../../components/ConflictBanner';
import { Header } from '../../../components/Header';
import { MarkdownEditor } from '../../../components/MarkdownEditor';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';

const TABS_BY_FIELD = { agendaMd: 'agenda', minutesMd: 'minutes' };

/** The Markdown editor of `field`: the agenda or the minutes. */
export function MeetingTextScreen({ navigation, route }) {
  const { meetingId, field } = route.params;
  const { t } = useTranslation();
  const meeting = useDocument('meetings', meetingId);
  const editorRef = useRef(null);
  const tab = TABS_BY_FIELD[field];
  const label = t(`meetings.sections.${tab}`);

  // The screen stays mounted while it slides away, and "Close minutes" must see the last keystroke.
  useEffect(
    () => navigation.addListener('beforeRemove', () => editorRef.current?.save()),
    [navigation],
  );

  if (!meeting) return <MissingItemScreen collection="meetings" documentId={meetingId} />;
  const header = (
    <Header title={label} caption={meeting.title}>
      <Button
        variant="text"
        isCompact
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
    </Header>
  );
  return (
    <Screen header={header} background="surface">
      {isMeetingOpen(meeting) ? (
        <MarkdownEditor
          ref={editorRef}
          collection="meetings"
          document={meeting}
          field={field}
          label={label}
          placeholder={t(`meetings.${tab}.placeholder`)}
          autoFocus
          header={<ConflictBanner documentId={meetingId} />}
        />
      ) : (
        <ScrollContent>
          <Banner
            tone="warning"
            icon="lock-outline"
            message={t(
              `errors.${areMinutesClosed(meeting) ? 'minutes_closed' : 'meeting_cancelled'}`,
            )}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
