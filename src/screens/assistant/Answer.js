import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../components/Text';
import { RADIUS } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { ListHeading, ScheduleHeading } from './AnswerHeadings';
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
  'missingSignatures',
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

export function Answer({ message }) {
  const { t } = useTranslation();
  const { notice, schedule, intent, summaryTitle, citations, statements } = message;
  // The heading of a summary already names its only source.
  const hasMarks = statements.length > 0 && (!summaryTitle || citations.length > 1);
  return (
    <>
      {notice ? <Text>{t(`assistant.notices.${notice}`)}</Text> : null}
      {notice === 'no_support' && citations.length > 0 ? (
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
      {intent.type === 'list' ? <ListHeading message={message} /> : null}
      <Statements message={message} hasMarks={hasMarks} />
      {citations.length > 0 ? <CitationList citations={citations} isNumbered={hasMarks} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: RADIUS.chip },
});
