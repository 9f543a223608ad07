import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { ChipGroup } from '../../components/Chip';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRecurrenceLabel } from '../../hooks/useRecurrenceLabel';
import { useTranslation } from '../../hooks/useTranslation';
import { PRIORITY_APPEARANCE } from '../tasks/taskAppearance';

/** What the parser read from `text`. Pressing a chip calls `onIgnore` with the matches behind it. */
export function ParsedChips({ text, parsed, onIgnore }) {
  const { t } = useTranslation();
  const { today, formatDate } = useDateFormat();
  const { getRecurrenceLabel } = useRecurrenceLabel();
  const { date, time, endTime, recurrenceRule, priority } = parsed;
  const findMatches = (...kinds) => parsed.matches.filter((match) => kinds.includes(match.kind));

  function getDateLabel() {
    const dateLabel = formatDate(
      date,
      date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear',
    );
    return [dateLabel, [time, endTime].filter(Boolean).join('–')].filter(Boolean).join(', ');
  }

  const chips = [
    date && {
      icon: 'calendar-today',
      tone: 'primary',
      label: getDateLabel(),
      matches: findMatches('date', 'time'),
    },
    recurrenceRule && {
      icon: 'repeat',
      tone: 'primary',
      label: getRecurrenceLabel(recurrenceRule),
      matches: findMatches('recurrence'),
    },
    priority && {
      ...PRIORITY_APPEARANCE[priority],
      label: t(`tasks.priorities.${priority}`),
      matches: findMatches('priority'),
    },
    ...findMatches('tag').map((match) => ({
      icon: 'pound',
      label: text.slice(match.start + 1, match.end),
      matches: [match],
    })),
  ].filter((chip) => chip?.matches.length > 0);

  return (
    <ChipGroup>
      {chips.map(({ icon, tone, label, matches }) => (
        <Touchable
          key={matches[0].start}
          accessibilityLabel={t('quickAdd.keepAsText', { label })}
          onPress={() => onIgnore(matches)}
          style={styles.chip}
        >
          <Badge icon={icon} tone={tone} label={label} />
        </Touchable>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
