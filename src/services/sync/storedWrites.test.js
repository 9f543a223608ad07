import fc from 'fast-check';
import { decodeWrite, encodeWrite } from './storedWrites';

const createWrite = (baseText, text) => ({
  type: 'update',
  changes: { bodyMd: text, isPinned: true },
  baseValues: { bodyMd: baseText, isPinned: false },
});

test('any write survives encoding and JSON', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '😀', '😁') });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (baseText, text) => {
      const write = createWrite(baseText, text);

      expect(decodeWrite(JSON.parse(JSON.stringify(encodeWrite(write))))).toEqual(write);
    }),
    { seed: 1 },
  );
});

test('a small edit to a long text stores the text once', () => {
  const baseText = 'x'.repeat(10_000);

  const json = JSON.stringify(encodeWrite(createWrite(baseText, `${baseText}y`)));

  expect(json.length).toBeLessThan(10_300);
});
