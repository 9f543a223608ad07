import fc from 'fast-check';
import { buildChunks } from './buildChunks.js';
import { getChunkText } from './getChunkText.js';

const chunkNote = (bodyMd) => buildChunks('notes', { title: 'Lease', bodyMd }).map(getChunkText);

test.each([
  ['emphasis and links', 'See **the** [terms](https://example.com).', 'See the terms.'],
  ['wikilinks', 'Compare [[Pricing|the prices]] and [[Plan]].', 'Compare the prices and Plan.'],
  ['checkboxes', '- [x] Deposit\n- [ ] Keys', 'Deposit\nKeys'],
  ['tables', '| City | Rent |\n| - | - |\n| Porto | 900 |', 'City · Rent\nPorto · 900'],
  ['wrapped lines', 'The deposit is\ntwo months.', 'The deposit is two months.'],
  ['canvases', 'Floor plan\n\n![Drawing](canvas:abc)', 'Floor plan'],
])('%s become plain text', (_, bodyMd, expectedText) => {
  expect(chunkNote(bodyMd)).toEqual([expectedText]);
});

test('a heading starts a chunk and stays with its text', () => {
  expect(chunkNote('Intro.\n\n# Costs\n\n## Rent\n\nIt is low.')).toEqual([
    'Intro.',
    'Costs\nRent\nIt is low.',
  ]);
});

test('a note with no text is one chunk of its title', () => {
  expect(chunkNote('')).toEqual(['Lease']);
});

test('an action item names its assignee', () => {
  const meeting = {
    title: 'Kick-off',
    organizerId: 'marta',
    attendees: { jon: { memberId: 'jon', name: 'Jon Larrea' } },
    actionItems: {
      first: { text: 'Draft terms', position: 1, assigneeId: 'jon', dueAt: null, isDone: false },
    },
  };
  expect(buildChunks('meetings', meeting).map(getChunkText)).toContain('Draft terms (Jon Larrea)');
});

test('chunks are bounded and lose no letter', () => {
  const partArbitrary = fc.constantFrom(
    'word ',
    'End. Next ',
    '\n\n',
    'x'.repeat(700),
    'long text '.repeat(90),
  );
  const removeSpaces = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.array(partArbitrary, { maxLength: 30 }), (parts) => {
      const bodyMd = `Start ${parts.join('')}`;
      const texts = chunkNote(bodyMd);
      expect(Math.max(...texts.map((text) => text.length))).toBeLessThanOrEqual(1500);
      expect(removeSpaces(texts.join(''))).toBe(removeSpaces(bodyMd));
    }),
    { seed: 1, numRuns: 50 },
  );
});
