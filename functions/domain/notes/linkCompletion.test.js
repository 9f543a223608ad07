import { createCaret } from '../markdown/textChanges.js';
import { completeWikilink, getLinkQuery, matchTitles } from './linkCompletion.js';

const parseDraft = (markedText) => ({
  text: markedText.replace('‸', ''),
  selection: createCaret(markedText.indexOf('‸')),
});

function listHighlights(titles, query) {
  const items = titles.map((title) => ({ title }));
  return matchTitles(items, query, { maxCount: 3 }).map(({ item: { title }, range }) => [
    title,
    title.slice(range.start, range.end),
  ]);
}

test.each([
  ['a [[Pri‸', 'Pri'],
  ['[[‸]]', ''],
  ['[[Beta#Co‸', 'Beta#Co'],
  ['[[Beta]]‸', null],
  ['[[Beta|al‸', null],
  ['[[Beta\nb‸', null],
])('the query in %j is %j', (markedText, expectedQuery) => {
  expect(getLinkQuery(parseDraft(markedText))).toBe(expectedQuery);
});

test.each([
  ['a [[Pri‸ b', 'a [[Pricing]]‸ b'],
  ['[[Pri‸]] b', '[[Pricing]]‸ b'],
  ['[[Pri‸vacy|alias]]', '[[Pricing|alias]]‸'],
  ['[[Pri‸ and [[Other]]', '[[Pricing]]‸ and [[Other]]'],
])('completing %j gives %j', (markedText, expectedText) => {
  expect(completeWikilink(parseDraft(markedText), 'Pricing')).toEqual(parseDraft(expectedText));
});

test.each([
  ['cancion', 'La canción azul', 'canción'],
  ['cancion', 'Lá cancio\u0301n'.normalize('NFD'), 'cancio\u0301n'],
  ['CANCIÓN', 'La cancion azul', 'cancion'],
])('%s matches the right range of %s', (query, title, expectedHighlight) => {
  expect(listHighlights([title], query)).toEqual([[title, expectedHighlight]]);
});

test('an equal title comes first, then those that start with the query', () => {
  const titles = ['Old plan', 'Plan B', 'Plan C', 'Plan D', 'Budget', 'Plan'];
  expect(listHighlights(titles, 'plan').map(([title]) => title)).toEqual([
    'Plan',
    'Plan B',
    'Plan C',
  ]);
});
