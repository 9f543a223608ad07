import fc from 'fast-check';
import { foldText, toSourceRange } from './foldText.js';

test.each([
  ['Canción', 'cancion'],
  ['Canción'.normalize('NFD'), 'cancion'],
  ['AÑO', 'ano'],
  ['oﬁcina', 'oficina'],
  ['Straße', 'strasse'],
  ['Łukasz Dvořák', 'lukasz dvorak'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['fac\u00adtura', 'factura'],
  ['¿Qué\u00a0tal?', ' que tal?'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['La canción', 'cancion', 'canción'],
  ['Él tocó la canción ayer'.normalize('NFD'), 'cancion', 'canción'.normalize('NFD')],
  ['Un café solo'.normalize('NFD'), 'cafe', 'café'.normalize('NFD')],
  ['Große Straße 🙂 Ende', 'ende', 'Ende'],
  ['Straße', 'stras', 'Straß'],
  ['oﬁcina', 'icina', 'ﬁcina'],
])('in %s, the range of %s is %s', (text, foldedPart, expected) => {
  const start = foldText(text).indexOf(foldedPart);

  const range = toSourceRange(text, { start, end: start + foldedPart.length });

  expect(text.slice(range.start, range.end)).toBe(expected);
});

test('the range of a word is right after any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'aÁß\u0301İΣς ﬁ…🙂𝐀Жй한') });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (before, after) => {
      const text = `${before} Xé ${after}`;
      const start = foldText(text).indexOf('xe');

      const range = toSourceRange(text, { start, end: start + 2 });

      expect(text.slice(range.start, range.end)).toBe('Xé');
    }),
    { seed: 1 },
  );
});
