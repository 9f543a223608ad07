import { expandCalendarFeed } from './expandCalendarFeed.js';

const buildComponent = (name, ...lines) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
const buildEvent = (...lines) => buildComponent('VEVENT', ...lines);
const buildCalendar = (...lines) => buildComponent('VCALENDAR', ...lines);

const OPTIONS = {
  windowStart: new Date('2027-01-01'),
  windowEnd: new Date('2028-01-01'),
  timeZone: 'Europe/Madrid',
};
const expandEvents = (events, options) =>
  expandCalendarFeed(buildCalendar(...events), { ...OPTIONS, ...options });
const listStarts = (...events) => expandEvents(events).map(({ start }) => start.slice(5, 16));
const listKeys = (events, options) =>
  expandEvents(events, options).map(({ occurrenceKey }) => occurrenceKey);

const MONDAY_START = 'DTSTART;TZID=Europe/Madrid:20270322T090000';
const buildSeries = (...lines) =>
  buildEvent('UID:a', MONDAY_START, 'RRULE:FREQ=WEEKLY;COUNT=3', ...lines);
const buildOverride = (...lines) => buildEvent('UID:a', 'RECURRENCE-ID:20270329T070000Z', ...lines);

describe('events', () => {
  test('an occurrence has its text, interval and zone', () => {
    const event = buildEvent(
      'UID:a',
      'SUMMARY:Reuni\r\n ón\\, Q1',
      'LOCATION:Sala 2',
      MONDAY_START,
      'DURATION:PT1H30M',
    );
    expect(expandEvents([event])).toEqual([
      {
        occurrenceKey: expect.any(String),
        uid: 'a',
        title: 'Reunión, Q1',
        location: 'Sala 2',
        allDay: false,
        start: '2027-03-22T08:00:00.000Z',
        end: '2027-03-22T09:30:00.000Z',
        timeZone: 'Europe/Madrid',
      },
    ]);
  });

  test.each(['Europe/Madrid', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'an all-day event keeps its date in %s',
    (timeZone) => {
      expect(expandEvents([buildEvent('DTSTART;VALUE=DATE:20271229')], { timeZone })).toMatchObject(
        [{ allDay: true, start: '2027-12-29', end: '2027-12-30', timeZone: null }],
      );
    },
  );

  test.each([
    ['DTSTART;VALUE=DATE:20270501', 'DTEND;VALUE=DATE:20270501', '2027-05-01', '2027-05-02'],
    ['DTSTART;VALUE=DATE:20270501', 'DTEND:20270502T235959', '2027-05-01', '2027-05-03'],
    [
      'DTSTART;VALUE=DATE:20270501T000000',
      'DTEND;VALUE=DATE:20270501T010000',
      '2027-04-30T22:00:00.000Z',
      '2027-04-30T23:00:00.000Z',
    ],
    [
      'DTSTART:20270501T110000Z',
      'DTEND:20270501T100000Z',
      '2027-05-01T10:00:00.000Z',
      '2027-05-01T11:00:00.000Z',
    ],
    [
      'DTSTART;TZID=Europe/Madrid:20270327T120000',
      'DURATION:P1D',
      '2027-03-27T11:00:00.000Z',
      '2027-03-28T10:00:00.000Z',
    ],
  ])('%s with %s lasts from %s to %s', (startLine, endLine, start, end) => {
    expect(expandEvents([buildEvent(startLine, endLine)])).toMatchObject([{ start, end }]);
  });

  test('the window includes an event in progress and excludes those that only touch it', () => {
    expect(
      listStarts(
        buildEvent('DTSTART:20260601T000000Z', 'DTEND:20270102T000000Z'),
        buildEvent('DTSTART:20261231T000000Z', 'DTEND:20270101T000000Z'),
        buildEvent('DTSTART:20280101T000000Z'),
      ),
    ).toEqual(['06-01T00:00']);
  });

  test.each([
    ['an invalid date', buildEvent('DTSTART:20270230T090000Z')],
    ['a malformed line', buildEvent('no separator', 'DTSTART;TZID="open:20270101T090000')],
    ['no END line', 'BEGIN:VEVENT\r\nSUMMARY:Open'],
  ])('an event with %s does not fail the feed', (_, invalidEvent) => {
    expect(listStarts(invalidEvent, buildEvent(MONDAY_START))).toEqual(['03-22T08:00']);
  });
});

describe('time zones', () => {
  test.each([
    ['Romance Standard Time', '07:00', 'Europe/Paris'],
    ['/mozilla.org/20070129_1/America/New_York', '13:00', 'America/New_York'],
    ['"(UTC-05:00) Eastern Time (US & Canada)"', '13:00', 'America/New_York'],
    ['(UTC+00:00) Dublin, Edinburgh, Lisbon, London', '08:00', 'Europe/Dublin'],
    ['UTC+03', '06:00', null],
    ['Unknown', '07:00', null],
  ])('09:00 in TZID %s with no VTIMEZONE is %s UTC', (tzid, time, timeZone) => {
    expect(expandEvents([buildEvent(`DTSTART;TZID=${tzid}:20270701T090000`)])).toMatchObject([
      { start: `2027-07-01T${time}:00.000Z`, timeZone },
    ]);
  });

  test.each(['Customized Time Zone', 'Europe/lisbon'])('TZID %s follows its VTIMEZONE', (tzid) => {
    const buildObservance = (name, month, offsetFrom, offsetTo) =>
      buildComponent(
        name,
        'DTSTART:16010101T020000',
        `RRULE:FREQ=YEARLY;BYMONTH=${month};BYDAY=-1SU`,
        `TZOFFSETFROM:${offsetFrom}`,
        `TZOFFSETTO:${offsetTo}`,
      );
    expect(
      listStarts(
        buildEvent(`DTSTART;TZID=${tzid}:20270322T090000`, 'RRULE:FREQ=WEEKLY;COUNT=2'),
        buildComponent(
          'VTIMEZONE',
          `TZID:${tzid}`,
          buildObservance('STANDARD', 10, '+0400', '+0300'),
          buildObservance('DAYLIGHT', 3, '+0300', '+0400'),
        ),
      ),
    ).toEqual(['03-22T06:00', '03-29T05:00']);
  });

  test.each([
    ['skipped', '20270328T023000', '03-28T01:30'],
    ['repeated', '20271031T023000', '10-31T00:30'],
  ])('a %s time uses the offset from before the transition', (_, value, expectedStart) => {
    expect(listStarts(buildEvent(`DTSTART;TZID=Europe/Madrid:${value}`))).toEqual([expectedStart]);
  });
});

describe('series', () => {
  test.each([
    [
      'keeps its local time',
      [MONDAY_START, 'RRULE:FREQ=WEEKLY;COUNT=2'],
      ['03-22T08:00', '03-29T07:00'],
    ],
    [
      'keeps its UTC time',
      ['DTSTART:20270322T080000Z', 'RRULE:FREQ=WEEKLY;COUNT=2'],
      ['03-22T08:00', '03-29T08:00'],
    ],
    [
      'includes the day of a date-only UNTIL',
      [MONDAY_START, 'RRULE:FREQ=DAILY;COUNT=-1;UNTIL=20270323'],
      ['03-22T08:00', '03-23T08:00'],
    ],
    [
      'includes the day whose local midnight is UNTIL',
      ['DTSTART:20270322', 'RRULE:FREQ=DAILY;UNTIL=20270322T230000Z'],
      ['03-22', '03-23'],
    ],
    [
      'ends on the day whose last second is UNTIL',
      ['DTSTART:20270322', 'RRULE:FREQ=DAILY;UNTIL=20270322T225959Z'],
      ['03-22'],
    ],
    ['is empty with UNTIL before DTSTART', [MONDAY_START, 'RRULE:FREQ=DAILY;UNTIL=20270101'], []],
    ['keeps DTSTART with an invalid rule', [MONDAY_START, 'RRULE:FREQ=SOMETIMES'], ['03-22T08:00']],
    [
      'lists a repeated RDATE once',
      [MONDAY_START, 'RDATE:20270322T080000Z,20270401T100000Z'],
      ['03-22T08:00', '04-01T10:00'],
    ],
    [
      'applies a UTC EXDATE to floating times',
      ['DTSTART:20270322T090000', 'RRULE:FREQ=DAILY;COUNT=2', 'EXDATE:20270322T090000Z'],
      ['03-23T08:00'],
    ],
    ['reaches the window from the year 1', ['DTSTART:00010704', 'RRULE:FREQ=YEARLY'], ['07-04']],
  ])('a series %s', (_, lines, expectedStarts) => {
    expect(listStarts(buildEvent(...lines))).toEqual(expectedStarts);
  });

  test.each([
    ['a UTC EXDATE', [buildSeries('EXDATE:20270329T070000Z')]],
    ['a date-only EXDATE', [buildSeries('EXDATE;VALUE=DATE:20270329')]],
    ['an EXRULE', [buildSeries('EXRULE:FREQ=MONTHLY;BYMONTHDAY=29')]],
    ['a cancelled override', [buildSeries(), buildOverride('STATUS:CANCELLED')]],
    [
      'an EXDATE after a move',
      [buildSeries('EXDATE:20270329T070000Z'), buildOverride('DTSTART:20270330T100000Z')],
    ],
    ['a move out of the window', [buildSeries(), buildOverride('DTSTART:20290330T100000Z')]],
  ])('%s removes one occurrence', (_, events) => {
    expect(listStarts(...events)).toEqual(['03-22T08:00', '04-05T07:00']);
  });

  test('a moved occurrence shows once, in its latest revision', () => {
    expect(
      listStarts(
        buildOverride('SEQUENCE:2', 'DTSTART:20270330T100000Z'),
        buildOverride('SEQUENCE:1', 'DTSTART:20270331T100000Z'),
        buildSeries(),
      ),
    ).toEqual(['03-22T08:00', '03-30T10:00', '04-05T07:00']);
  });

  test('RANGE=THISANDFUTURE moves the later occurrences', () => {
    const override = buildEvent(
      'UID:a',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270329T070000Z',
      'DTSTART:20270330T100000Z',
    );
    expect(listStarts(buildSeries(), override)).toEqual([
      '03-22T08:00',
      '03-30T10:00',
      '04-06T10:00',
    ]);
  });

  test('an override without its series is a single event', () => {
    expect(listStarts(buildOverride('DTSTART:20270330T100000Z'))).toEqual(['03-30T10:00']);
  });

  test('a PERIOD has its own end', () => {
    const [, occurrence] = expandEvents([
      buildEvent(MONDAY_START, 'RDATE;VALUE=PERIOD:20270401T100000Z/PT2H'),
    ]);
    expect(occurrence.end).toBe('2027-04-01T12:00:00.000Z');
  });

  test('a higher SEQUENCE supersedes the series', () => {
    expect(listStarts(buildEvent('UID:a', 'SEQUENCE:1', MONDAY_START), buildSeries())).toEqual([
      '03-22T08:00',
    ]);
  });
});

describe('occurrenceKey', () => {
  const events = [
    buildEvent(MONDAY_START),
    buildEvent(MONDAY_START),
    buildEvent('UID:b', 'SUMMARY:First', MONDAY_START),
    buildEvent('UID:b', 'SUMMARY:Second', MONDAY_START),
    buildSeries(),
  ];

  test('is unique with missing and reused UIDs', () => {
    expect(new Set(listKeys(events)).size).toBe(7);
  });

  test('does not depend on the order of events', () => {
    expect(listKeys(events.toReversed()).sort()).toEqual(listKeys(events).sort());
  });

  test('does not depend on the window', () => {
    expect(listKeys(events, { windowStart: new Date('2027-03-25') })).toEqual(
      listKeys(events).slice(-2),
    );
  });

  test('survives the move of an occurrence', () => {
    expect(listKeys([buildSeries(), buildOverride('DTSTART:20270330T100000Z')])).toEqual(
      listKeys([buildSeries()]),
    );
  });
});

test.each([
  ['an HTML page', '<!DOCTYPE html><title>Sign in</title>', 'invalid_feed'],
  ['an empty body', '', 'invalid_feed'],
  ['a truncated body', buildCalendar(buildSeries()).slice(0, -15), 'truncated_feed'],
  ['a body above 20 MB', ' '.repeat(20 * 1024 * 1024 + 1), 'feed_too_large'],
  ['an endless rule', buildEvent(MONDAY_START, 'RRULE:FREQ=MINUTELY'), 'too_many_occurrences'],
  [
    'a costly rule with no match',
    buildEvent(MONDAY_START, 'RRULE:FREQ=SECONDLY;BYSETPOS=2'),
    'feed_too_complex',
  ],
])('%s is refused', (_, text, code) => {
  expect(() => expandCalendarFeed(text, OPTIONS)).toThrow(expect.objectContaining({ code }));
});
