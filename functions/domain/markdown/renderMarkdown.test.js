import { renderMarkdown, toggleCheckbox } from './renderMarkdown.js';

const OPTIONS = { labels: { image: 'Open image', openCanvas: 'Open drawing' }, canToggle: true };
const NOTE_OPTIONS = {
  ...OPTIONS,
  hasNote: (title) => title === 'Beta',
  renderCanvas: (canvasId) => `<svg id="${canvasId}"></svg>`,
};

const listActions = (html) =>
  [...html.matchAll(/data-action="([^"]+)"/g)].map(([, json]) =>
    JSON.parse(json.replaceAll('&quot;', '"')),
  );

test.each([
  '<script>alert(1)</script>',
  '<img src=x onerror=alert(1)>',
  '[[<img src=x>|"><img src=x>]]',
  '[[#"><img src=x>]]',
  '- [ ] "><img src=x>',
  '# "><img src=x>',
  '![<img src=x>](https://example.com/a.png)',
  '![<img src=x>](canvas:a)',
])('HTML in %j stays text', (markdown) => {
  const html = renderMarkdown(markdown, NOTE_OPTIONS) + renderMarkdown(markdown, OPTIONS);
  expect(html).not.toMatch(/<(script|img)/);
});

test('a script URL is no link', () => {
  expect(renderMarkdown('[a](javascript:alert(1))', OPTIONS)).not.toContain('<a');
});

test('a remote image is a link that loads nothing', () => {
  expect(renderMarkdown('![Plan](https://example.com/a.png)', OPTIONS)).toBe(
    '<p><a class="image" href="https://example.com/a.png">Open image: Plan</a></p>\n',
  );
});

test('only a link without a target is marked as missing', () => {
  const html = renderMarkdown('[[Beta]] [[Gamma]] [[#Heading]]', NOTE_OPTIONS);
  expect(html.match(/(?<=class=")[^"]+/g)).toEqual(['wikilink', 'wikilink missing', 'wikilink']);
});

test('a link shows its alias and opens its heading', () => {
  const html = renderMarkdown('[[Beta#Costs|the costs]]', NOTE_OPTIONS);
  expect(html).toContain('>the costs</a>');
  expect(listActions(html)).toEqual([{ type: 'wikilink', title: 'Beta', heading: 'Costs' }]);
});

test('a heading is addressed by its text, without case or formatting', () => {
  expect(renderMarkdown('## The **Costs**', OPTIONS)).toContain('<h2 data-heading="the costs">');
});

test('outside a note a wikilink is text', () => {
  expect(renderMarkdown('[[Beta]]', OPTIONS)).toBe('<p>[[Beta]]</p>\n');
});

test('a canvas block shows its drawing and opens it', () => {
  const html = renderMarkdown('![Drawing](canvas:abc)', NOTE_OPTIONS);
  expect(html).toContain('<svg id="abc">');
  expect(listActions(html)).toEqual([{ type: 'canvas', canvasId: 'abc' }]);
});

test.each(['\n', '\r\n'])('each checkbox toggles its own line, with %j line ends', (newline) => {
  const lines = ['```', '- [ ] code', '```', '- [ ] one [ ]', '  - [X] two', '', '> 1. [ ] three'];
  const markdown = lines.join(newline);
  const toggledLines = listActions(renderMarkdown(markdown, OPTIONS)).map(({ lineIndex }) =>
    toggleCheckbox(markdown, lineIndex)
      .split(newline)
      .filter((line) => !lines.includes(line)),
  );
  expect(toggledLines).toEqual([['- [x] one [ ]'], ['  - [ ] two'], ['> 1. [x] three']]);
});

test('a read-only checkbox is disabled', () => {
  expect(renderMarkdown('- [x] a', { ...OPTIONS, canToggle: false })).toContain('checked disabled');
});
