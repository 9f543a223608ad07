import { EMPTY_FILTER, filterTasks } from './filters.js';

const tasks = [
  { id: 'contract', priority: 'high', tags: ['Legal', 'ops'], dueAt: '2027-01-13' },
  { id: 'lease', priority: 'low', tags: ['legal'], dueAt: '2027-01-13T23:30:00.000Z' },
  { id: 'desks', priority: 'high', tags: ['ops'], dueAt: null },
];

test.each([
  ['a tag in any case', { tags: ['LEGAL'] }, ['contract', 'lease']],
  ['every selected tag', { tags: ['legal', 'ops'] }, ['contract']],
  ['any selected priority', { priorities: ['low', 'urgent'] }, ['lease']],
  ['a tag and a priority together', { tags: ['legal'], priorities: ['high'] }, ['contract']],
  ['an inclusive end date', { dueTo: '2027-01-13' }, ['contract']],
  ['the local date of a due time', { dueFrom: '2027-01-14', dueTo: '2027-01-14' }, ['lease']],
])('matches %s', (_, filter, expectedIds) => {
  const matches = filterTasks(tasks, { ...EMPTY_FILTER, ...filter }, 'Europe/Madrid');

  expect(matches.map((task) => task.id)).toEqual(expectedIds);
});
