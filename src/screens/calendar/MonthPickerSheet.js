import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getClampedDate, getMonthIndex } from '../../../functions/domain/recurrence/months';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';

const MONTH_OFFSETS = Array.from({ length: 12 }, (_, offset) => offset);

/** Chooses a month, and calls `onSelect` with its first day. */
export function MonthPickerSheet({ date, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const [year, setYear] = useState(Number(date.slice(0, 4)));

  function renderMonth(monthIndex) {
    const firstDate = getClampedDate(monthIndex, 1);
    const isSelected = monthIndex === getMonthIndex(date);
    return (
      <Button
        key={monthIndex}
        variant={isSelected ? 'filled' : 'text'}
        aria-selected={isSelected}
        label={formatDate(firstDate, 'shortMonth')}
        accessibilityLabel={`${formatDate(firstDate, 'month')} ${year}`}
        onPress={() => {
          onClose();
          onSelect(firstDate);
        }}
        style={styles.month}
      />
    );
  }

  return (
    <Sheet title={t('calendar.goToMonth')} onClose={onClose}>
      <View style={styles.year}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previous.year')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="titleLarge" isTabular aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.next.year')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {MONTH_OFFSETS.map((offset) => renderMonth(year * 12 + offset))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  year: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '25%' },
});
