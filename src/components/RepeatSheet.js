import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatRecurrenceRule,
  MAX_RECURRENCE_INTERVAL,
  parseRecurrenceRule,
  WORKDAY_INDEXES,
} from '../../functions/domain/recurrence/rule';
import { SPACE } from '../constants/layout';
import { useRecurrenceLabel } from '../hooks/useRecurrenceLabel';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { DateTimeChip } from './DateTimeChip';
import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { WeekdayPicker } from './WeekdayPicker';

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'];

const PRESET_RULES = [
  null,
  ...[
    { frequency: 'daily' },
    { frequency: 'weekly', weekdayIndexes: WORKDAY_INDEXES },
    { frequency: 'weekly' },
    { frequency: 'monthly' },
    { frequency: 'yearly' },
  ].map(formatRecurrenceRule),
];

function CustomRuleForm({ initialRule, onSubmit }) {
  const { t } = useTranslation();
  const [parts, setParts] = useState(() => parseRecurrenceRule(initialRule ?? 'FREQ=WEEKLY'));
  const { frequency, interval, weekdayIndexes, untilDate } = parts;
  const changeParts = (changes) => setParts({ ...parts, ...changes });

  return (
    <>
      <SegmentedControl
        options={FREQUENCIES.map((value) => ({ value, label: t(`repeat.frequencies.${value}`) }))}
        value={frequency}
        onChange={(value) => changeParts({ frequency: value })}
      />
      <View style={styles.row}>
        <Text variant="labelLarge" aria-live="polite" style={styles.label}>
          {t(`repeat.every.${frequency}`, { count: interval })}
        </Text>
        <IconButton
          icon="minus-circle-outline"
          label={t('repeat.fewer')}
          disabled={interval === 1}
          onPress={() => changeParts({ interval: interval - 1 })}
        />
        <IconButton
          icon="plus-circle-outline"
          label={t('repeat.more')}
          disabled={interval === MAX_RECURRENCE_INTERVAL}
          onPress={() => changeParts({ interval: interval + 1 })}
        />
      </View>
      {frequency === 'weekly' ? (
        <WeekdayPicker
          weekdayIndexes={weekdayIndexes}
          onChange={(indexes) => changeParts({ weekdayIndexes: indexes })}
        />
      ) : null}
      <View style={styles.row}>
        <Text variant="labelLarge" style={styles.label}>
          {t('repeat.until')}
        </Text>
        <DateTimeChip
          mode="date"
          label={t('repeat.until')}
          placeholder={t('repeat.noEnd')}
          value={untilDate}
          onChange={(date) => changeParts({ untilDate: date })}
        />
        {untilDate ? (
          <IconButton
            icon="close"
            label={t('repeat.removeEnd')}
            onPress={() => changeParts({ untilDate: null })}
          />
        ) : null}
      </View>
      <Button label={t('common.done')} onPress={() => onSubmit(formatRecurrenceRule(parts))} />
    </>
  );
}

/** Chooses a recurrence rule, or null, from presets or from a custom form. */
export function RepeatSheet({ recurrenceRule, onSelect, onClose }) {
  const { t } = useTranslation();
  const { getRecurrenceLabel } = useRecurrenceLabel();
  const [isCustom, setIsCustom] = useState(false);

  function handleSelect(rule) {
    onClose();
    onSelect(rule);
  }

  if (isCustom) {
    return (
      <Sheet title={t('repeat.title')} onClose={onClose}>
        <CustomRuleForm initialRule={recurrenceRule} onSubmit={handleSelect} />
      </Sheet>
    );
  }
  const hasCustomRule = !PRESET_RULES.includes(recurrenceRule);
  const items = [
    ...PRESET_RULES.map((rule) => ({
      label: getRecurrenceLabel(rule),
      isSelected: rule === recurrenceRule,
      onPress: () => onSelect(rule),
    })),
    {
      label: t('repeat.custom'),
      subtitle: hasCustomRule ? getRecurrenceLabel(recurrenceRule) : null,
      isSelected: hasCustomRule,
      staysOpen: true,
      onPress: () => setIsCustom(true),
    },
  ];
  return <MenuSheet title={t('repeat.title')} items={items} onClose={onClose} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flex: 1 },
});
