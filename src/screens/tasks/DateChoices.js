import { addDays, getStartOfWeek } from '../../../functions/domain/dates';
import { Chip, ChipGroup } from '../../components/Chip';
import { DateTimeChip } from '../../components/DateTimeChip';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';

/** The usual due dates as chips, and a picker for any other. `children` are further chips. */
export function DateChoices({ title, date = null, onChange, children }) {
  const { t } = useTranslation();
  const { today } = useDateFormat();
  const presets = [
    { label: t('dates.today'), date: today },
    { label: t('dates.tomorrow'), date: addDays(today, 1) },
    { label: t('tasks.nextWeek'), date: addDays(getStartOfWeek(today), 7) },
  ];
  return (
    <ChipGroup title={title}>
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          role="radio"
          label={preset.label}
          isSelected={preset.date === date}
          onPress={() => onChange(preset.date)}
        />
      ))}
      <DateTimeChip
        mode="date"
        icon="calendar-outline"
        label={t('dates.date')}
        placeholder={t('tasks.chooseDate')}
        value={date}
        onChange={onChange}
      />
      {children}
    </ChipGroup>
  );
}
