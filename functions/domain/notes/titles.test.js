import { findUniqueTitle, getTitleKey, noteTitleSchema, toNoteTitle } from './titles.js';

test('composed and decomposed Reunión are one title', () => {
  expect(getTitleKey('Reunio\u0301n')).toBe(getTitleKey('REUNI\u00d3N'));
});

test('Año and Ano are two titles', () => {
  expect(getTitleKey('Año')).not.toBe(getTitleKey('Ano'));
});

test('a no-break space or a double space does not make another title', () => {
  expect(getTitleKey(' Lease\u00a0 questions')).toBe(getTitleKey('Lease questions'));
});

test.each(['a[b', 'a]b', 'a|b', 'a#b', ' ', 'x'.repeat(201)])('%j is refused', (title) => {
  expect(noteTitleSchema.safeParse(title).success).toBe(false);
});

test('any text converts to a valid title', () => {
  expect(toNoteTitle('Invoice #42 [draft]\n')).toBe('Invoice 42 draft');
});

test('a taken title gets the first free number', () => {
  expect(findUniqueTitle('Plan', (title) => ['Plan', 'Plan (2)'].includes(title))).toBe('Plan (3)');
});

test('a numbered title stays within the limit and splits no emoji', () => {
  const longTitle = `x${'🙂'.repeat(99)}`;
  expect(findUniqueTitle(longTitle, (title) => title === longTitle)).toBe(
    `x${'🙂'.repeat(97)} (2)`,
  );
});
