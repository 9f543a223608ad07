import { useTranslation } from './useTranslation';

const MINUTES_BY_UNIT = { weeks: 7 * 24 * 60, days: 24 * 60, hours: 60, minutes: 1 };

/** Returns a function that names an offset in minutes, such as "2 hours before". */
export function useReminderLabel() {
  const { t } = useTranslation();
  return (offsetMinutes) => {
    if (offsetMinutes === 0) return t('reminderOffsets.atStart');
    const [unit, unitMinutes] = Object.entries(MINUTES_BY_UNIT).find(
      ([, minutes]) => offsetMinutes % minutes === 0,
    );
    return t(`reminderOffsets.${unit}`, { count: offsetMinutes / unitMinutes });
  };
}
