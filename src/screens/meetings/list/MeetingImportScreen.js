import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { hasMeetingEnded } from '../../../../functions/domain/meetings/status';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useDocument } from '../../../hooks/useDocuments';
import { useRequest } from '../../../hooks/useRequest';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectNow } from '../../../store/device/deviceSlice';
import { callAfterSync } from '../../../store/meetings/requestThunks';
import { MeetingSummary } from '../MeetingSummary';
import { PersonRow } from '../PersonRow';

const SAVING_OUTCOMES = ['create', 'update', 'cancel'];

/** Shows the result of `previewInvitation`, which is the route's params, before it is saved. */
export function MeetingImportScreen({ navigation, route }) {
  const { invitation, outcome, meetingId, isTruncated } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const existingMeeting = useDocument('meetings', meetingId);
  const now = useSelector(selectNow);
  const hasEnded = invitation.endAt && hasMeetingEnded(invitation, now);
  const changesMeeting = SAVING_OUTCOMES.includes(outcome);
  // A cancellation can come with no title or dates.
  const shownMeeting = outcome === 'cancel' ? (existingMeeting ?? invitation) : invitation;

  const saving = useRequest(async () => {
    const result = await dispatch(callAfterSync('importInvitation', invitation));
    if (!navigation.isFocused()) return;
    navigation.replace('MeetingDetail', { meetingId: result.meetingId, isArriving: true });
  });

  function renderAction() {
    if (changesMeeting) {
      return (
        <Button
          label={t(`meetings.import.actions.${outcome}`)}
          isPending={saving.isPending}
          onPress={() => saving.run()}
        />
      );
    }
    if (!meetingId) return <Button label={t('common.close')} onPress={() => navigation.goBack()} />;
    return (
      <Button
        label={t('meetings.import.open')}
        onPress={() => navigation.replace('MeetingDetail', { meetingId })}
      />
    );
  }

  return (
    <Screen header={<Header isModal title={t('meetings.import.title')} />} footer={renderAction()}>
      <ScrollContent style={styles.content}>
        {saving.errorMessage ? <Banner message={saving.errorMessage} /> : null}
        <Banner
          tone={changesMeeting ? 'primary' : 'warning'}
          icon="information-outline"
          message={t(`meetings.import.outcomes.${outcome}`)}
        />
        {invitation.seriesOccurrenceAt && ['create', 'update'].includes(outcome) ? (
          <Banner
            tone="warning"
            icon="repeat"
            message={t(`meetings.import.series.${hasEnded ? 'last' : 'next'}`)}
          />
        ) : null}
        {isTruncated ? <Banner tone="warning" message={t('meetings.import.truncated')} /> : null}
        {shownMeeting.startAt ? (
          <Card isPadded>
            <MeetingSummary meeting={shownMeeting} />
          </Card>
        ) : null}
        {invitation.agendaMd ? (
          <View>
            <SectionHeader title={t('meetings.sections.agenda')} />
            <Card isPadded>
              <Text numberOfLines={12}>{invitation.agendaMd}</Text>
            </Card>
          </View>
        ) : null}
        {invitation.people.length > 0 ? (
          <View>
            <SectionHeader title={t('meetings.sections.attendees')} />
            <RowGroup>
              {invitation.people.map((person) => (
                <PersonRow key={person.email} person={person} />
              ))}
            </RowGroup>
          </View>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
