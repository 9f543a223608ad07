import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { countDaysBetween, toLocalDateTime } from '../../functions/domain/dates';
import { i18n } from './index';

const DATE_LOCALES = { en: enGB, es };
const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

const capitalize = (text) => text[0].toUpperCase() + text.slice(1);

export function createDateFormat(locale, timeZone, today) {
  /** Formats `date` with the date-fns pattern in the translation `dates.patterns.<patternName>`. */
  function formatDate(date, patternName) {
    const pattern = i18n.t(`dates.patterns.${patternName}`, { locale });
    return capitalize(
      format(new Date(`${date}T12:00:00`), pattern, { locale: DATE_LOCALES[locale] }),
    );
  }

  /** Returns the shortest unambiguous form of `date`, such as "Tomorrow" or "Fri 15". */
  function formatRelativeDate(date) {
    const dayCount = countDaysBetween(today, date);
    if (RELATIVE_DAY_KEYS[dayCount]) return i18n.t(RELATIVE_DAY_KEYS[dayCount], { locale });
    if (dayCount > 0 && dayCount <= 7) return formatDate(date, 'weekday');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
  }

  /** Formats a date or an instant, with the time when it has one. */
  function formatDateTime(dateOrInstant) {
    const { date, time } = toLocalDateTime(dateOrInstant, timeZone);
    return time ? `${formatRelativeDate(date)}, ${time}` : formatRelativeDate(date);
  }

  return { today, timeZone, formatDate, formatRelativeDate, formatDateTime };
}
