import { selectKeySentences } from './selectKeySentences.js';
import { splitSentences } from './splitSentences.js';

test('splits at sentence ends and line breaks, but not after a title or inside a number', () => {
  expect(splitSentences('La Sra. Muñoz pagó 1.200 euros. ¿Lo sabías?\n\nsin puntuación')).toEqual([
    'La Sra. Muñoz pagó 1.200 euros.',
    '¿Lo sabías?',
    'sin puntuación',
  ]);
});

test('selects the sentences on the main topic, in their original order', () => {
  const text = `Hola, buenos días a todos. El contrato de alquiler sube en marzo. Vale.
    Hace frío. La fianza del alquiler queda en dos meses según el contrato. Gracias.`;

  expect(selectKeySentences(text)).toEqual([
    'El contrato de alquiler sube en marzo.',
    'La fianza del alquiler queda en dos meses según el contrato.',
  ]);
});

test('selects a repeated sentence once', () => {
  expect(selectKeySentences('The lease ends in March. '.repeat(9))).toEqual([
    'The lease ends in March.',
  ]);
});

test('selects at most maxCount sentences', () => {
  const text = Array.from({ length: 30 }, (_, index) => `Invoice ${1000 + index} is due.`);

  expect(selectKeySentences(text.join(' '), { maxCount: 2 })).toHaveLength(2);
});

test.each([
  ['', []],
  ['Okay.', ['Okay.']],
])('returns what there is of %j', (text, expected) => {
  expect(selectKeySentences(text)).toEqual(expected);
});
