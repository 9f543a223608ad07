import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { i18n } from '../i18n';
import { selectLocale } from '../store/session/selectors';

export function useTranslation() {
  const locale = useSelector(selectLocale);
  return useMemo(
    () => ({ locale, t: (key, values) => i18n.t(key, { ...values, locale }) }),
    [locale],
  );
}
