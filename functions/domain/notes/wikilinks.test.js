import fc from 'fast-check';
import { renderMarkdown } from '../markdown/renderMarkdown.js';
import { getExcerpt, getLinkContext } from './excerpts.js';
import { listWikilinks, rewriteWikilinks } from './wikilinks.js';
import { listCandidateLinkKeys } from './wikilinkSyntax.js';

function listRenderedTitles(markdown) {
  const titles = [];
  renderMarkdown(markdown, { labels: {}, hasNote: (title) => titles.push(title) });
  return titles;
}

describe.each([
  '`[[Beta]]`',
  '`` a ` [[Beta]] ``',
  '`a\n[[Beta]]`',
  '```\n[[Beta]]\n```',
  '~~~js\r\n[[Beta]]\r\n~~~',
  '```\n[[Beta]]',
  '- item\n\n  ```\n  [[Beta]]\n  ```',
  '> ```\n> [[Beta]]\n> ```',
  'text\n\n    [[Beta]]',
  '\\[[Beta]]',
])('%j', (markdown) => {
  test('shows no link', () => {
    expect(listRenderedTitles(markdown)).toEqual([]);
  });

  test('is left alone by a rename', () => {
    expect(rewriteWikilinks(markdown, 'Beta', 'Gamma')).toBe(markdown);
  });
});

test.each([
  'a ` b\n\n[[Beta]] ` c',
  '`a` [[Beta]] `b`',
  '- a\n    - [[Beta]]',
  '```\r\ncode\r\n```\r\n[[Beta]]',
  '| a | b |\n| - | - |\n| `c` | [[Beta\\|alias]] |',
  '# [[Beta]]',
  '- [ ] [[Beta]] `a`',
])('a rename rewrites the link in %j', (markdown) => {
  expect(rewriteWikilinks(markdown, 'Beta', 'Gamma')).toBe(markdown.replace('Beta', 'Gamma'));
});

test('renaming C++ (v2) to Cost $1 keeps aliases and headings, and leaves a longer title alone', () => {
  const markdown = '[[C++ (v2)]] [[c++ (V2)|alias]] [[ C++ (v2) #heading|a]] [[C++ (v2) old]]';
  expect(rewriteWikilinks(markdown, 'C++ (v2)', 'Cost $1')).toBe(
    '[[Cost $1]] [[Cost $1|alias]] [[Cost $1#heading|a]] [[C++ (v2) old]]',
  );
});

test('the preview, the rename and the index agree on which links a text has', () => {
  const fragment = fc.constantFrom(
    ...['[[a]]', '[[b|c]]', '[[d#e]]', '[[', ']]', 'f', ' ', '    ', '\n', '\n\n', '\r\n'],
    ...['`', '``', '```', '~~~', '\\', '- ', '> ', '# ', '*'],
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 14 }), (fragments) => {
      const markdown = fragments.join('');
      const links = listWikilinks(markdown).filter((link) => link.title);
      expect(links.map((link) => link.title)).toEqual(listRenderedTitles(markdown));
      expect(listCandidateLinkKeys(markdown)).toEqual(
        expect.arrayContaining(links.map((link) => link.key)),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a backlink’s context is its line without markup, cut at a word', () => {
  const markdown =
    'Other line\n- Remember on Thursday to **bring** the [[Lease|questions]] to [[Rui]].';
  expect(getLinkContext(markdown, listWikilinks(markdown)[0])).toEqual({
    textBefore: '…Thursday to bring the ',
    label: 'questions',
    textAfter: ' to Rui.',
  });
});

test('an excerpt has no markup', () => {
  expect(getExcerpt('# Plan\n\n- [x] See [[Beta]] and [the site](https://example.com)')).toBe(
    'Plan See Beta and the site',
  );
});
