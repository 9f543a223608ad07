import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useTheme } from 'react-native-paper';
import { findEventOccurrence } from '../../../functions/domain/calendar/occurrences';
import { toLocalDateTime } from '../../../functions/domain/dates';
import { formatTimestamp } from '../../../functions/domain/voice/transcript';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { ITEM_KINDS } from '../../constants/itemKinds';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';

function Spans({ spans, variant }) {
  const { foreground, background } = useTheme().tones.primary;
  const matchStyle = { backgroundColor: background };
  return spans.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text
        key={index}
        testID="search-match"
        variant={variant}
        color={foreground}
        style={matchStyle}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

/** A result of `selectSearchPage`. One with `startSeconds` opens its recording at that time. */
export function SearchResultRow({ result }) {
  const { collection, document, titleSpans, snippetSpans, startSeconds } = result;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, timeZone, formatRelativeDate } = useDateFormat();
  const { icon, tone, getRoute } = ITEM_KINDS[collection];
  const hasTimestamp = startSeconds !== undefined;

  function getTitleSuffix() {
    if (hasTimestamp) return ` · ${formatTimestamp(startSeconds)}`;
    if (!document.startAt) return null;
    const { startAt } = findEventOccurrence(document, today);
    return ` · ${formatRelativeDate(toLocalDateTime(startAt, timeZone).date)}`;
  }

  function handlePress() {
    const [routeName, params, options] = getRoute(document);
    Keyboard.dismiss();
    navigation.navigate(
      routeName,
      hasTimestamp ? { ...params, startS: startSeconds } : params,
      options,
    );
  }

  const kindName = t(`items.${collection}.name`);
  return (
    <ListRow
      accessibilityHint={kindName}
      leading={<IconTile icon={icon} tone={tone} />}
      title={
        <>
          <Spans spans={titleSpans} variant="labelLarge" />
          {getTitleSuffix()}
        </>
      }
      subtitle={
        snippetSpans.length > 0 ? <Spans spans={snippetSpans} variant="bodySmall" /> : kindName
      }
      onPress={handlePress}
    />
  );
}
