import { findAssignee } from './findAssignee.js';

const PARTICIPANTS = [
  { name: 'Íñigo Sanz' },
  { name: 'Ana Ruiz' },
  { name: 'Ana Berg' },
  { name: null },
];

test.each([
  ['Iñigo preparará la oferta', 'Íñigo Sanz'],
  ['Ana Berg: send the plan', 'Ana Berg'],
  ['Ana will send the plan', undefined],
  ['Call Íñigo', undefined],
  ['Analyse the offer', undefined],
])('“%s” is for %s', (text, expectedName) => {
  expect(findAssignee(text, PARTICIPANTS)?.name).toBe(expectedName);
});
