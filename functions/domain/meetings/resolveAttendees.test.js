import { resolveAttendees } from './resolveAttendees.js';

const MEMBERS = [
  { id: 'inigo', displayName: 'Íñigo Muñoz', email: 'inigo@example.com' },
  { id: 'evaVidal', displayName: 'Eva Vidal', email: 'eva@example.com' },
  { id: 'evaSoler', displayName: 'Eva Soler', email: 'soler@example.com' },
  { id: 'jon', displayName: null, email: 'jon.larrea@example.com' },
];

test.each([
  ['inigo', 'inigo'],
  ['Eva Soler', 'evaSoler'],
  ['Jon', 'jon'],
  ['EVA@example.com', 'evaVidal'],
  ['rui@example.org', null],
])('%s is the member %s', (name, memberId) => {
  expect(resolveAttendees([name], MEMBERS)).toMatchObject({
    people: [{ memberId }],
    unresolved: [],
  });
});

test.each([
  ['Eva', 2],
  ['Ev', 0],
  ['the landlord', 0],
])('%s invites nobody and has %i candidates', (name, candidateCount) => {
  const { people, unresolved } = resolveAttendees([name], MEMBERS);
  expect(people).toEqual([]);
  expect(unresolved[0].candidates).toHaveLength(candidateCount);
});
