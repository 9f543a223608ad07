import { toFileName } from './toFileName.js';

test.each([
  ['Reunión Muñoz', 'Reunión Muñoz.pdf'],
  ['../../a/b: c?', 'a b c.pdf'],
  ['...', 'Pauta.pdf'],
  ['CON', 'CON_.pdf'],
])('%j becomes %j', (title, expectedName) => {
  expect(toFileName(title, 'pdf')).toBe(expectedName);
});
