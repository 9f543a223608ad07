import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { createDateFormat } from '../i18n/createDateFormat';
import { selectLocale, selectTimeZone, selectToday } from '../store/session/selectors';

const selectDateFormat = createSelector(
  [selectLocale, selectTimeZone, selectToday],
  createDateFormat,
);

export const useDateFormat = () => useSelector(selectDateFormat);
