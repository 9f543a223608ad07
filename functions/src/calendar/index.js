import { holidayCountriesSchema, holidayYearSchema } from '../../domain/calendar/holidays.js';
import { listHolidayCountries, listHolidays } from './holidays.js';

export const calendarFeature = {
  callables: {
    listHolidayCountries: {
      access: 'active',
      schema: holidayCountriesSchema,
      handle: (context, { data }) => listHolidayCountries(data),
    },
    listHolidays: {
      access: 'active',
      schema: holidayYearSchema,
      handle: (context, { data }) => listHolidays(data),
    },
  },
};
