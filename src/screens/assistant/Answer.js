import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { addDays } from '../../../functions/domain/dates';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../constants/layout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { CitationList } from './CitationList';
import { getCitationTitle, useOpenCitation } from './citations';

const NO_BREAK_SPACE = '\u00a0';
const LABELLED_SECTIONS = [
  'agenda',
  'minutes',
  'agreements',
  'actionItems',
  'location',
  'attendees',
  'signatures',
];

/** A shortcut to the source. The row below the answer is its full-size target. */
function CitationMark({ citation, index }) {
  const { colors } = useTheme();
  const openCitation = useOpenCitation();
  return (
    <Text
      role="link"
      accessibilityLabel={getCitationTitle(citation)}
      variant="labelMedium"
      color="assistant"
      onPress={() => openCitation(citation)}
      style={[styles.mark, { backgroundColor: colors.assistantContainer }]}
    >
      {`${NO_BREAK_SPACE.repeat(2)}${index + 1}${NO_BREAK_SPACE.repeat(2)}`}
    </Text>
  );
}

function Statements({ message: { statements, citations, isQuoted, summaryTitle }, hasMarks }) {
  const { t } = useTranslation();
  const hasQuotationMarks = isQuoted && !summaryTitle;
  return statements.map(({ text, section, citationIndexes }, index) => (
    <Fragment key={index}>
      {LABELLED_SECTIONS.includes(section) && section !== statements[index - 1]?.section ? (
        <Text role="heading" variant="labelMedium" color="onSurfaceVariant">
          {t(`assistant.sections.${section}`)}
        </Text>
      ) : null}
      <Text selectable>
        {hasQuotationMarks ? t('assistant.quote', { text }) : text}
        {(hasMarks ? citationIndexes : []).flatMap((citationIndex) => [
          NO_BREAK_SPACE,
          <CitationMark
            key={citationIndex}
            citation={citations[citationIndex]}
            index={citationIndex}
          />,
        ])}
      </Text>
    </Fragment>
  ));
}

/** Says which days a schedule answer covers, and what it found. Dates are absolute, since the thread is kept. */
function ScheduleHeading({ schedule: { period, counts, hasMore }, intent, shownCount }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const countEntries = ['meetings', 'events', 'tasks', 'overdue']
    .map((name) => [name, counts[name]])
    .filter(([, count]) => count > 0);
  const totalCount = countEntries.reduce((sum, [, count]) => sum + count, 0);

  function getTitle() {
    if (intent.isNextOnly) return t('assistant.schedule.next');
    if (intent.isOverdueOnly) return t('assistant.schedule.overdueTitle');
    if (!period) return t('assistant.schedule.openTitle');
    const lastDate = addDays(period.endDate, -1);
    if (lastDate === period.startDate) return formatDate(lastDate, 'long');
    return [period.startDate, lastDate].map((date) => formatDate(date, 'short')).join(' – ');
  }

  function getSummary() {
    const emptyKey =
      intent.subject || intent.priorities || intent.detail ? 'filtered' : intent.scope;
    if (totalCount === 0) return t(`assistant.schedule.empty.${emptyKey}`);
    const parts = countEntries.map(([name, count]) =>
      t(`assistant.schedule.counts.${name}`, { count }),
    );
    const last = parts.pop();
    const list =
      parts.length > 0 ? t('assistant.schedule.list', { first: parts.join(', '), last }) : last;
    return t(hasMore ? 'assistant.schedule.atLeast' : 'assistant.schedule.total', { list });
  }

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="titleSmall">
        {getTitle()}
      </Text>
      {intent.isNextOnly && totalCount > 0 ? null : <Text>{getSummary()}</Text>}
      {hasMore || totalCount > shownCount ? (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('assistant.schedule.partial')}
        </Text>
      ) : null}
    </View>
  );
}

export function Answer({ message }) {
  const { t } = useTranslation();
  const { notice, schedule, intent, summaryTitle, citations, statements } = message;
  // The heading of a summary already names its only source.
  const hasMarks = statements.length > 0 && (!summaryTitle || citations.length > 1);
  return (
    <>
      {notice ? <Text>{t(`assistant.notices.${notice}`)}</Text> : null}
      {notice && citations.length > 0 ? (
        <Text color="onSurfaceVariant">{t('assistant.nearMatches')}</Text>
      ) : null}
      {summaryTitle && !notice ? (
        <Text role="heading" variant="titleSmall">
          {t('assistant.summaryOf', { title: summaryTitle })}
        </Text>
      ) : null}
      {schedule ? (
        <ScheduleHeading schedule={schedule} intent={intent} shownCount={citations.length} />
      ) : null}
      <Statements message={message} hasMarks={hasMarks} />
      {citations.length > 0 ? <CitationList citations={citations} isNumbered={hasMarks} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs / 2 },
  mark: { borderRadius: RADIUS.chip },
});
