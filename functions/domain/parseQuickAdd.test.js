import fc from 'fast-check';
import { z } from 'zod';
import { parseQuickAdd } from './parseQuickAdd.js';
import { recurrenceRuleSchema } from './recurrence/rule.js';

/** Wednesday 13 January 2027, 09:00 in Madrid. */
const OPTIONS = { now: '2027-01-13T08:00:00.000Z', timeZone: 'Europe/Madrid', locale: 'es' };
const EMPTY_FIELDS = {
  date: null,
  time: null,
  endTime: null,
  recurrenceRule: null,
  tags: [],
  priority: null,
};

const parseText = (text, options) => parseQuickAdd(text, { ...OPTIONS, ...options });

/** Expects the same fields whether `phrase` ends or starts the text, and in both locales. */
function expectPhrase(phrase, fields) {
  const expected = { ...EMPTY_FIELDS, title: 'demo', ...fields };
  expect(parseText(`demo ${phrase}`, { locale: 'es' })).toMatchObject(expected);
  expect(parseText(`demo ${phrase}.`, { locale: 'en' })).toMatchObject(expected);
  expect(parseText(`${phrase} demo`)).toMatchObject(expected);
}

/** Expands `{ expected: 'phrase | phrase' }` into `[phrase, expected]` rows. */
const listRows = (phrasesByExpected) =>
  Object.entries(phrasesByExpected).flatMap(([expected, phrases]) =>
    phrases.split('|').map((phrase) => [phrase.trim(), expected]),
  );

const DATE_ROWS = listRows({
  '2027-01-13': 'hoy | today | el 13 de enero',
  '2027-01-14': 'MAÑANA | man\u0303ana | para mañana | tmrw | mañana jueves | due tomorrow',
  '2027-01-15': `pasado manana | next Friday | este viernes | el viernes que viene | by Fri
    | viernes 15 de enero | antes del viernes | end of the week | in a couple of days`,
  '2027-01-16': 'el sábado | this weekend | el próximo fin de semana | dentro de tres días',
  '2027-01-17': 'el domingo | el Domingo | on Sunday',
  '2027-01-18': 'next week | la próxima semana | para la semana que viene',
  '2027-01-20': 'el miércoles | in a week | on the 20th | el día veinte | el 20',
  '2027-01-22': 'Friday next week | next week on Friday | el viernes 22 | Friday the 22nd',
  '2027-01-29': 'in 2 weeks on Friday | dentro de dos semanas el viernes',
  '2027-01-31': 'a finales de mes | end of month | el treinta y uno de enero',
  '2027-02-01': 'next month | el mes que viene | el primero de febrero | February first',
  '2027-02-05': 'el día 5 | el 5 del mes que viene | 05/02',
  '2027-02-13': 'en un mes | one month from now',
  '2027-02-28': 'end of February | a final del mes que viene',
  '2027-03-15': 'March 15th | on the 15th of March | 15 mar | Monday, March 15 | el 15/3',
  '2028-01-02': '2 de enero',
  '2028-02-29': '29/2',
  '2028-03-15': `15 mar 2028 | 2028-03-15 | 15/3/28 | 15.03.2028 | 15-03-2028 | Mar. 15, 2028
    | el 15 de marzo de 2028`,
});

const TIME_ROWS = listRows({
  '2027-01-13 09:45': 'in 45 min | a las diez menos cuarto | at quarter to ten',
  '2027-01-13 10:30': 'en hora y media | at ten thirty | 10:30 | a las 10 y 30 | at half ten',
  '2027-01-13 12:00': 'at noon | al mediodía | 12pm | a las 12 de la mañana',
  '2027-01-13 13:00': "a la una | at 1 o'clock | a la 1 del mediodía | a las 13 horas",
  '2027-01-13 16:00': 'por la tarde | this afternoon | 16h | 4 p. m. | at 4PM | a las 4 en punto',
  '2027-01-13 16:30': '16h30 | a las 16.30 | 4:30pm | 4.30 pm | at 4:30 | hoy 16.30 | 16:30h',
  '2027-01-13 21:00': 'tonight at 9 | a las 9 de la noche | at 9 tonight | por la noche a las 9',
  '2027-01-14 00:00': 'a medianoche | esta noche a las 12 | 12am | today at midnight',
  '2027-01-14 06:30': '06:30 | a las 6 y media de la mañana | tomorrow morning at 6:30',
  '2027-01-14 08:00': 'a las 8 | mañana 8h',
  '2027-01-14 09:00': 'por la mañana | mañana a primera hora | mañana en la mañana',
  '2027-01-15 10:00': 'a las 10 del viernes | Friday, 10am | viernes 10:00 | at 10 on Friday',
  '2027-01-15 20:00': 'Friday evening | el viernes por la noche',
  '2027-01-13 10:00 11:00': 'de 10 a 11 | hoy 10-11 | 10–11am | entre las 10 y las 11 | 10h-11h',
  '2027-01-13 11:00 13:00': '11 to 1pm | from 11 to 1 | de las 11 a la una | between 11 and 1',
  '2027-01-13 20:00 22:00': '8-10pm | de 8 a 10 de la noche | 20:00 - 22:00',
  '2027-01-13 23:00 01:00': 'from 11pm to 1am | de 23 a 1',
  '2027-01-15 09:00 17:00': 'Friday 9-5 | el viernes de 9 a 17 | Friday 9 to 5',
});

const RECURRENCE_ROWS = listRows({
  '2027-01-13 FREQ=DAILY': 'todos los días | every day | a diario | diariamente',
  '2027-01-13 FREQ=DAILY;INTERVAL=3': 'cada 3 días | every three days',
  '2027-01-13 FREQ=WEEKLY;INTERVAL=2': 'every other week | cada dos semanas',
  '2027-01-13 FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR': `días laborables | every weekday | on weekdays
    | de lunes a viernes | cada día laborable | entre semana | every Mon-Fri`,
  '2027-01-14 FREQ=WEEKLY;BYDAY=MO,TH': `todos los lunes y jueves | los lunes y los jueves
    | every Mon, Thu | on Mondays and Thursdays`,
  '2027-01-15 FREQ=WEEKLY;BYDAY=MO,WE,FR': 'cada lunes, miércoles y viernes',
  '2027-01-16 FREQ=WEEKLY;BYDAY=SA,SU': 'every weekend | los fines de semana',
  '2027-01-18 FREQ=WEEKLY;INTERVAL=2;BYDAY=MO': 'every other Monday | cada 2 semanas el lunes',
  '2027-01-18 FREQ=WEEKLY;BYDAY=MO;UNTIL=20270630': 'cada lunes hasta el 30 de junio',
  '2027-02-01 FREQ=WEEKLY;BYDAY=MO': 'every Monday starting 30 January',
  '2027-02-01 FREQ=MONTHLY': 'el día 1 de cada mes | every month on the 1st | monthly on the 1st',
  '2027-01-13 FREQ=MONTHLY;INTERVAL=3': 'cada trimestre',
  '2027-03-15 FREQ=YEARLY': 'every March 15 | cada año el 15 de marzo',
});

const UNREAD_TEXTS =
  `llamar a Domingo | comer con Domingo | Domingo Pérez | ver el mar | email April
  | call May 3 times | vuelo a Santo Domingo | Black Friday sale | enviar a las 3 empresas
  | look at 3 options | sell at 5 euros | sell at 9.99 | meet at 10 Downing Street | do it at once
  | subir el 20% | pagar 16.30 | comprar 1/2 kg | 3/4 de taza | soporte 24/7 | leer páginas 10-11
  | mesa de 10 a 12 personas | curso de 20h | taller 2h | meet on the 2nd floor | cierre 31/2
  | cierre el 31 de febrero | cierre 2027-13-01 | cita a las 25 | Friday 14 January | aprender C#
  | ver https://example.com/3/4#hoy | fix #123 | hola! | !importantísimo | write weekly report
  | acta del lunes | el lunes pasado | last Friday | Monday's notes | monday.com | toda la mañana
  | leer "Hoy no es mañana" | lunes o martes | del 3 al 5 de marzo | cada 0 días | cada 2 horas
  | el primer lunes de cada mes | every day except Sunday | call at 10am EST | en 3 días laborables
  | upgrade to 1.10 | cut costs by 5 | 3 may be enough | constructor
  | gym Mon, Wed and Fri | book midnight show | order 12 at 8 each | comment on the second`
    .split('|')
    .map((text) => text.trim());

test.each(DATE_ROWS)('"%s" is the date %s', (phrase, date) => {
  expectPhrase(phrase, { date });
});

test.each(TIME_ROWS)('"%s" is the time %s', (phrase, expected) => {
  const [date, time, endTime = null] = expected.split(' ');
  expectPhrase(phrase, { date, time, endTime });
});

test.each(RECURRENCE_ROWS)('"%s" is the series %s', (phrase, expected) => {
  const [date, recurrenceRule] = expected.split(' ');
  expectPhrase(phrase, { date, recurrenceRule });
});

test.each(
  listRows({ urgent: '!urgente | !1', high: '!Alta | !p2', medium: '!media', low: '!low' }),
)('"%s" is the priority %s', (phrase, priority) => {
  expectPhrase(phrase, { priority });
});

test.each(UNREAD_TEXTS)('"%s" stays text', (text) => {
  for (const locale of ['es', 'en']) {
    expect(parseText(text, { locale })).toEqual({ ...EMPTY_FIELDS, title: text, matches: [] });
  }
});

test.each([
  ['Call Ana tomorrow, bring the deck', 'Call Ana, bring the deck'],
  ['Mañana: pagar a Acme S.L.', 'pagar a Acme S.L.'],
  ['pagar a Acme S.L. mañana', 'pagar a Acme S.L.'],
  ['demo, mañana, a las 5', 'demo'],
  ['demo (mañana) con Ana', 'demo con Ana'],
  ['¿comer mañana?', '¿comer?'],
  ['demo #a,#b', 'demo'],
  ['reservar sala 3 por la tarde', 'reservar sala 3'],
  ['demo at 10:00 - 2 people', 'demo - 2 people'],
  ['tomorrow one to one with Ana', 'one to one with Ana'],
  ['pay rent on the first', 'pay rent'],
  ['pagar cada día 5', 'pagar'],
  ['llamar a Mar mañana a las 5 para el viernes', 'llamar a Mar para el viernes'],
])('the title of "%s" is "%s"', (text, title) => {
  expect(parseText(text).title).toBe(title);
});

test('an ambiguous weekday abbreviation is read only in its own locale', () => {
  expect(parseText('demo on Sat', { locale: 'en' }).date).toBe('2027-01-16');
  expect(parseText('llamar el SAT', { locale: 'es' }).date).toBeNull();
});

test('tags are composed and deduplicated', () => {
  expectPhrase('#Disen\u0303o #q1-2027 #diseño', { tags: ['Diseño', 'q1-2027'] });
});

test('a text over 2,000 characters is all title', () => {
  const text = `${'a'.repeat(1992)} tomorrow`;
  expect(parseText(text)).toMatchObject({ title: text, date: null });
});

test('tags past the count limit stay in the title', () => {
  const text = Array.from({ length: 21 }, (_, index) => `#t${index}`).join(' ');
  expect(parseText(text).title).toBe('#t20');
});

test('tomorrow is relative to the date in the time zone', () => {
  expect(parseText('mañana', { now: '2027-01-31T23:30:00.000Z' }).date).toBe('2027-02-02');
});

test('a duration is elapsed time across a clock change', () => {
  expect(parseText('in 2 hours', { now: '2027-03-28T00:30:00.000Z' }).time).toBe('04:30');
});

test('matches have offsets into the original text', () => {
  const text = '🎉 cafe\u0301  man\u0303ana a las 5, cada semana #ocio !baja';
  expect(
    parseText(text).matches.map(({ kind, start, end }) => [kind, text.slice(start, end)]),
  ).toEqual([
    ['date', 'man\u0303ana'],
    ['time', 'a las 5'],
    ['recurrence', 'cada semana'],
    ['tag', '#ocio'],
    ['priority', '!baja'],
  ]);
});

test('an ignored match returns to the title whole', () => {
  const text = 'correr por la mañana #salud';
  const ignoredRanges = parseText(text).matches.slice(0, 1);
  expect(parseText(text, { ignoredRanges })).toMatchObject({
    ...EMPTY_FIELDS,
    title: 'correr por la mañana',
    tags: ['salud'],
  });
});

test('any text gives valid fields and a title with all that was not read', () => {
  const phrases = [...DATE_ROWS, ...TIME_ROWS, ...RECURRENCE_ROWS]
    .map(([phrase]) => phrase)
    .concat(UNREAD_TEXTS);
  const fragment = fc.oneof(
    fc.constantFrom(...phrases),
    fc.constantFrom(...phrases.flatMap((phrase) => phrase.split(' '))),
    fc.nat(1200).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const separator = fc.constantFrom(' ', ' ', ' ', '', ', ', '-', '\n', ' (', ') ');
  const resultSchema = z.object({
    date: z.iso.date().nullable(),
    time: z.iso.time().nullable(),
    endTime: z.iso.time().nullable(),
    recurrenceRule: recurrenceRuleSchema.nullable(),
  });
  const removeDelimiters = (text) => text.replace(/[\s,;:.!…()–—-]/g, '');

  const property = fc.property(fc.array(fc.tuple(fragment, separator)), (pairs) => {
    const text = pairs.flat().join('');
    const { title, matches, ...fields } = parseText(text);
    const unreadText = matches.reduceRight(
      (remainingText, { start, end }) => remainingText.slice(0, start) + remainingText.slice(end),
      text,
    );
    expect(resultSchema.safeParse(fields).error).toBeUndefined();
    expect(removeDelimiters(title)).toBe(removeDelimiters(unreadText));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
