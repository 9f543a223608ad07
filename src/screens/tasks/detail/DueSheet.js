import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { DateTimeChip } from '../../../components/DateTimeChip';
import { Sheet } from '../../../components/Sheet';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { DateChoices } from '../DateChoices';

/** Edits `due`, which is `{ date, time }`. Each choice calls `onChange` at once. */
export function DueSheet({ due: { date, time }, onChange, onClose }) {
  const { t } = useTranslation();
  const { today } = useDateFormat();
  return (
    <Sheet title={t('tasks.due')} onClose={onClose}>
      <DateChoices
        title={t('dates.date')}
        date={date}
        onChange={(newDate) => onChange({ date: newDate })}
      >
        {date ? (
          <Chip
            icon="calendar-remove-outline"
            label={t('tasks.noDate')}
            onPress={() => onChange({ date: null })}
          />
        ) : null}
      </DateChoices>
      <ChipGroup title={t('dates.time')}>
        <DateTimeChip
          mode="time"
          icon="clock-outline"
          label={t('dates.time')}
          placeholder={t('tasks.addTime')}
          value={time}
          onChange={(newTime) => onChange({ date: date ?? today, time: newTime })}
        />
        {time ? (
          <Chip
            icon="close"
            label={t('tasks.removeTime')}
            onPress={() => onChange({ time: null })}
          />
        ) : null}
      </ChipGroup>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
