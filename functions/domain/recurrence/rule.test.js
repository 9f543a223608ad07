import { formatRecurrenceRule, parseRecurrenceRule, recurrenceRuleSchema } from './rule.js';

test('a rule parses into its parts', () => {
  expect(parseRecurrenceRule('FREQ=WEEKLY;INTERVAL=2;BYDAY=TH,MO;UNTIL=20270630')).toEqual({
    frequency: 'weekly',
    interval: 2,
    weekdayIndexes: [0, 3],
    untilDate: '2027-06-30',
  });
});

test.each([
  'FREQ=DAILY',
  'FREQ=WEEKLY;BYDAY=MO',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;UNTIL=20270630',
  'FREQ=YEARLY;INTERVAL=4',
])('%s survives a round trip', (ruleText) => {
  expect(formatRecurrenceRule(parseRecurrenceRule(recurrenceRuleSchema.parse(ruleText)))).toBe(
    ruleText,
  );
});

test('formatting omits the weekdays of a rule that is not weekly', () => {
  expect(formatRecurrenceRule({ frequency: 'monthly', weekdayIndexes: [0] })).toBe('FREQ=MONTHLY');
});

test.each([
  '',
  'FREQ=HOURLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;INTERVAL=1000',
  'FREQ=DAILY;COUNT=3',
  'FREQ=MONTHLY;BYDAY=MO',
  'FREQ=WEEKLY;BYDAY=MO,',
  'FREQ=DAILY;UNTIL=20270231',
  'FREQ=DAILY;UNTIL=20271301',
  `FREQ=WEEKLY;BYDAY=${'MO,'.repeat(40)}TU`,
])('the schema rejects "%s"', (ruleText) => {
  expect(recurrenceRuleSchema.safeParse(ruleText).success).toBe(false);
});
