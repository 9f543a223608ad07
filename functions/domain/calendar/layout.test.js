import { groupItemsByDay } from './days.js';
import { layOutLongItems, layOutTimedItems } from './layout.js';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-18' };

const createItem = (title, startAt, endAt) => ({ id: title, title, startAt, endAt });
const createMondayItem = (title, startTime, endTime) =>
  createItem(title, `2027-01-11T${startTime}:00.000Z`, `2027-01-11T${endTime}:00.000Z`);

const summarizeSpans = (spans) => spans.map(({ item, ...span }) => ({ id: item.id, ...span }));

function layOutDay(items, dayIndex = 0, timeZone = 'UTC') {
  return summarizeSpans(layOutTimedItems(groupItemsByDay(items, WEEK, timeZone)[dayIndex]));
}

test('overlapping items share the width, and a later one has all of it', () => {
  const items = [
    createMondayItem('long', '09:00', '12:00'),
    createMondayItem('first', '09:30', '10:00'),
    createMondayItem('second', '10:00', '11:00'),
    createMondayItem('alone', '12:00', '13:00'),
  ];
  expect(layOutDay(items)).toMatchObject([
    { id: 'long', laneIndex: 0, laneCount: 2 },
    { id: 'first', laneIndex: 1, laneCount: 2 },
    { id: 'second', laneIndex: 1, laneCount: 2 },
    { id: 'alone', laneIndex: 0, laneCount: 1 },
  ]);
});

test('items shorter than a block do not cover each other', () => {
  const items = [createMondayItem('a', '09:00', '09:00'), createMondayItem('b', '09:10', '09:15')];
  expect(layOutDay(items).map(({ laneIndex }) => laneIndex)).toEqual([0, 1]);
});

test('an item that crosses midnight in the member’s time zone is on both days', () => {
  const items = [createMondayItem('flight', '22:00', '23:45')];
  expect([0, 1].flatMap((dayIndex) => layOutDay(items, dayIndex, 'Europe/Madrid'))).toMatchObject([
    { start: 23 * 60, end: 24 * 60 },
    { start: 0, end: 45 },
  ]);
});

test('an item that ends at midnight is only on its first day', () => {
  const days = groupItemsByDay(
    [createMondayItem('party', '20:00', '23:00')],
    WEEK,
    'Europe/Madrid',
  );
  expect(days.map(({ items }) => items.length)).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test('all-day and multi-day items form rows that are cut to the week', () => {
  const items = [
    createItem('leave', '2027-01-04', '2027-01-13'),
    createItem('birthday', '2027-01-12', '2027-01-13'),
    createItem('trip', '2027-01-16T10:00:00.000Z', '2027-01-20T10:00:00.000Z'),
  ];
  expect(summarizeSpans(layOutLongItems(groupItemsByDay(items, WEEK, 'UTC')))).toEqual([
    { id: 'leave', start: 0, end: 2, laneIndex: 0 },
    { id: 'birthday', start: 1, end: 2, laneIndex: 1 },
    { id: 'trip', start: 5, end: 7, laneIndex: 0 },
  ]);
});
