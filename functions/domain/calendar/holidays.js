import { z } from 'zod';
import { LOCALES } from '../members/collections.js';

export const FIRST_HOLIDAY_YEAR = 1970;
export const LAST_HOLIDAY_YEAR = 2080;

export const holidayCountriesSchema = z.object({ locale: z.enum(LOCALES) });

export const holidayYearSchema = holidayCountriesSchema.extend({
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  regionCode: z.string().min(1).max(16).nullable(),
  year: z.int().min(FIRST_HOLIDAY_YEAR).max(LAST_HOLIDAY_YEAR),
});
