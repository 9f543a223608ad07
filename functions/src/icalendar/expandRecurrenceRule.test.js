import fc from 'fast-check';
import { DAY_MS } from '../../domain/durations.js';
import { expandRecurrenceRule } from './expandRecurrenceRule.js';
import { createStepCounter } from './limits.js';
import { parseRecurrenceRule } from './parseRecurrenceRule.js';

const START_MS = Date.parse('2027-01-31T09:00Z');
const END_MS = Date.parse('2040-01-01');

function listTimes(ruleText, fromMs = START_MS, toMs = END_MS) {
  const range = { startMs: START_MS, fromMs, toMs, countSteps: createStepCounter() };
  return [...expandRecurrenceRule(parseRecurrenceRule(ruleText), range)];
}

test.each([
  ['FREQ=MONTHLY', '2027-01-31T09:00', '2027-03-31T09:00'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-01-31T09:00', '2027-02-28T09:00'],
  ['FREQ=MONTHLY;BYDAY=-1FR', '2027-02-26T09:00', '2027-03-26T09:00'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-02-26T09:00', '2027-03-31T09:00'],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29', '2028-02-29T09:00', '2032-02-29T09:00'],
  ['FREQ=YEARLY;BYWEEKNO=1;BYDAY=MO', '2028-01-03T09:00', '2029-01-01T09:00'],
  ['FREQ=YEARLY;BYYEARDAY=60', '2027-03-01T09:00', '2028-02-29T09:00'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;WKST=MO', '2027-01-31T09:00', '2027-02-09T09:00'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;WKST=SU', '2027-01-31T09:00', '2027-02-02T09:00'],
  ['FREQ=DAILY;BYHOUR=8,17;BYMINUTE=30', '2027-01-31T17:30', '2027-02-01T08:30'],
  ['FREQ=HOURLY;INTERVAL=5;BYHOUR=0,14', '2027-01-31T14:00', '2027-02-01T00:00'],
  ['freq=daily;byday=MO, WE;', '2027-02-01T09:00', '2027-02-03T09:00'],
])('%s begins with %s and %s', (ruleText, ...expectedTimes) => {
  expect(listTimes(`${ruleText};COUNT=2`)).toEqual(
    expectedTimes.map((time) => Date.parse(`${time}Z`)),
  );
});

test('a rule that never matches terminates with no time', () => {
  expect(listTimes('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')).toEqual([]);
});

test('starting at a later range gives the same times as starting at DTSTART', () => {
  const ruleArbitrary = fc
    .tuple(
      fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
      fc.integer({ min: 1, max: 5 }),
      fc.constantFrom('', 'BYDAY=MO,SU', 'BYMONTH=2,7', 'COUNT=20', 'BYDAY=TU,FR;BYSETPOS=-1'),
    )
    .map(([frequency, interval, parts]) => `FREQ=${frequency};INTERVAL=${interval};${parts}`);
  fc.assert(
    fc.property(ruleArbitrary, fc.nat(1500), (ruleText, dayCount) => {
      const fromMs = START_MS + dayCount * DAY_MS;
      const toMs = fromMs + 400 * DAY_MS;
      expect(listTimes(ruleText, fromMs, toMs)).toEqual(
        listTimes(ruleText, START_MS, toMs).filter((wallMs) => wallMs >= fromMs),
      );
    }),
    { seed: 1 },
  );
});
