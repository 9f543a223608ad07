import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ITEM_KINDS } from '../../constants/itemKinds';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { getCitationTitle, useOpenCitation } from './citations';

function CitationRow({ citation, number }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const openCitation = useOpenCitation();
  const { collection, date, isSigned, isOverdue, isDone } = citation;
  const { icon, tone } = ITEM_KINDS[collection];
  const caption = [
    isOverdue && t('assistant.overdue'),
    isDone && t('assistant.done'),
    date && formatDateTime(date),
  ].filter(Boolean);

  return (
    <Touchable
      role="link"
      accessibilityHint={t(`items.${collection}.name`)}
      onPress={() => openCitation(citation)}
      style={styles.row}
    >
      {number ? (
        <Badge tone="assistant" label={String(number)} />
      ) : (
        <Icon name={icon} size={20} color={tone} />
      )}
      <View style={styles.text}>
        <Text variant="labelMedium" numberOfLines={2}>
          {getCitationTitle(citation)}
        </Text>
        {caption.length > 0 ? (
          <Text variant="bodySmall" color={isOverdue ? 'error' : 'onSurfaceVariant'}>
            {caption.join(' · ')}
          </Text>
        ) : null}
        {isSigned ? (
          <Badge tone="success" icon="check-decagram" label={t('assistant.signedMinutes')} />
        ) : null}
      </View>
      {number ? <Icon name={icon} size={18} /> : null}
    </Touchable>
  );
}

/** The sources of an answer. `isNumbered` ties each to the marks in the text. */
export function CitationList({ citations, isNumbered }) {
  return (
    <RowGroup>
      {citations.map((citation, index) => (
        <CitationRow key={index} citation={citation} number={isNumbered ? index + 1 : null} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
