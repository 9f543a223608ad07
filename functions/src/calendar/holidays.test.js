import { listHolidayCountries, listHolidays } from './holidays.js';

const SPAIN = { countryCode: 'ES', regionCode: null, year: 2027, locale: 'es' };

const listTitlesOn = async (request, date) =>
  (await listHolidays(request)).filter(({ startAt }) => startAt === date).map(({ title }) => title);

test('a holiday is a date-only interval with a name in the member’s language', async () => {
  expect(await listHolidays(SPAIN)).toContainEqual({
    title: 'Viernes Santo',
    startAt: '2027-03-26',
    endAt: '2027-03-27',
  });
});

test('a region adds its own holidays, each once', async () => {
  expect(await listTitlesOn(SPAIN, '2027-05-03')).toEqual([]);
  expect(await listTitlesOn({ ...SPAIN, regionCode: 'MD' }, '2027-05-03')).toEqual([
    'Día de la Comunidad de Madrid',
  ]);
});

test('a holiday in Auckland keeps its date', async () => {
  const request = { ...SPAIN, countryCode: 'NZ', locale: 'en' };
  expect(await listTitlesOn(request, '2027-12-25')).toEqual(['Christmas Day']);
});

test.each([{ countryCode: 'ZZ' }, { regionCode: 'ZZ' }])('%j is refused', async (changes) => {
  await expect(listHolidays({ ...SPAIN, ...changes })).rejects.toMatchObject({
    details: { reason: 'invalid_input' },
  });
});

test('countries are named in the member’s language, with their regions', async () => {
  const countries = await listHolidayCountries({ locale: 'es' });
  expect(countries.find(({ code }) => code === 'DE')).toMatchObject({
    name: 'Alemania',
    regions: expect.arrayContaining([{ code: 'BE', name: 'Berlin' }]),
  });
});
