import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { isSummaryOutdated } from '../../../../functions/domain/voice/summaryState';
import { Icon } from '../../../components/Icon';
import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { ITEM_KINDS } from '../../../constants/itemKinds';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectDocument } from '../../../store/documents/selectors';
import { addProposedTask } from '../../../store/voice/voiceNoteThunks';
import { OutdatedSummaryNotice } from './OutdatedSummaryNotice';

function ProposedTask({ voiceNote, proposal }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const task = useSelector((state) => selectDocument(state, 'tasks', proposal.id));
  return (
    <View style={[styles.proposal, { backgroundColor: colors.surface }]}>
      <Text variant="labelMedium" style={styles.proposalText}>
        {proposal.text}
      </Text>
      {task ? (
        <LinkButton
          label={t('voice.viewTask')}
          color="success"
          onPress={() => navigation.navigate(...ITEM_KINDS.tasks.getRoute(task))}
        />
      ) : (
        <LinkButton
          label={t('voice.addTask')}
          onPress={() => dispatch(addProposedTask(voiceNote, proposal))}
        />
      )}
    </View>
  );
}

export const SummaryCard = memo(function SummaryCard({ voiceNote }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { summary, summarySource, proposals } = voiceNote;
  return (
    <View style={[styles.card, { backgroundColor: colors.assistantContainer }]}>
      <View style={styles.heading}>
        <Icon name="creation" size={18} color="assistant" />
        <Text role="heading" variant="titleSmall" color="assistant">
          {t(`voice.summaryTitles.${summarySource}`)}
        </Text>
      </View>
      {summary
        .split('\n')
        .filter(Boolean)
        .map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
      {proposals
        .filter(({ kind }) => kind === 'action_item')
        .map((proposal) => (
          <ProposedTask key={proposal.id} voiceNote={voiceNote} proposal={proposal} />
        ))}
      {summarySource === 'model' && isSummaryOutdated(voiceNote) ? (
        <OutdatedSummaryNotice voiceNote={voiceNote} />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  proposal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.tile,
  },
  proposalText: { flex: 1, paddingVertical: SPACE.sm },
});
