import fc from 'fast-check';
import { getTotalSeconds, parseSlides } from './parseSlides.js';

const getSources = (markdown) => parseSlides(markdown).map((slide) => slide.source);

describe('splitting', () => {
  test.each([
    ['directly below a paragraph', 'One\n---\nTwo'],
    ['with CRLF line ends', 'One\r\n---\r\nTwo\r\n'],
    ['with CR line ends', 'One\r---\rTwo'],
    ['with spaces around it', 'One\n --- \nTwo'],
    ['as iOS Smart Punctuation types it', 'One\n—-\nTwo'],
    ['repeated, first and last', '---\nOne\n---\n\n---\nTwo\n---'],
  ])('a separator %s gives two slides', (_, markdown) => {
    expect(getSources(markdown)).toEqual(['One', 'Two']);
  });

  test.each([
    '```\n---\n```',
    '~~~yaml\n```\n---\n~~~',
    '````\n```\n---\n````',
    '- ```\n  ---\n  ```',
    'One\n----\nTwo --- three',
    '| a |\n| --- |\n| b |',
  ])('%j stays one slide', (source) => {
    expect(getSources(`${source}\n---\nNext`)).toEqual([source, 'Next']);
  });

  test('inline code in triple backticks opens no fence', () => {
    expect(getSources('```a```\n---\nNext')).toHaveLength(2);
  });

  test('a blank script has no slides', () => {
    expect(parseSlides(' \n')).toEqual([]);
  });

  test('offset locates the source of every slide', () => {
    const lines = fc.constantFrom('---', '', ' ', '# a', '```', '- b', '| c |', '> d', 'e\r', '1.');
    const property = fc.property(fc.array(lines), (values) => {
      const markdown = values.join('\n');
      for (const { offset, source } of parseSlides(markdown)) {
        expect(markdown.slice(offset, offset + source.length)).toBe(source);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('content and speaker text', () => {
  test('headings, lists, tables and quotes show, and paragraphs are spoken', () => {
    const [slide] = parseSlides(
      '# Plan\nSay **this**.\n\n3. One\n   - Two\n\n|a|b|\n|-|-|\n|1|2|\n\n> Quote\n\n    And this.',
    );
    expect(slide).toMatchObject({
      title: 'Plan',
      contentText: '3. One\n  • Two\na | b\n1 | 2\nQuote',
      speakerText: 'Say this.\n\nAnd this.',
    });
  });

  test.each([
    ['Hola a todos. Empezamos.', 'Hola a todos.'],
    ['El Sr. Muñoz paga 4.200 €. Después firma.', 'El Sr. Muñoz paga 4.200 €.'],
    ['¿Por qué Lisboa? ¡Por el precio!', '¿Por qué Lisboa?'],
    ['See J. Smith, e.g. on p. 4. Then stop.', 'See J. Smith, e.g. on p. 4.'],
    ['No full stop\n\nSecond.', 'No full stop'],
    ['word '.repeat(100), `${'word '.repeat(55)}word…`],
  ])('a slide of paragraphs shows its first sentence: %#', (markdown, expected) => {
    expect(parseSlides(markdown)[0].content).toEqual([
      { type: 'sentence', runs: [{ text: expected }] },
    ]);
  });
});

test('a no-break space after a marker counts as a space, and stays elsewhere', () => {
  const [slide] = parseSlides('#\u00a0Plan\n-\u00a05\u00a0€');
  expect(slide).toMatchObject({ title: 'Plan', contentText: '• 5\u00a0€' });
});

describe('speaking time', () => {
  test('speaker text is timed at 140 words a minute', () => {
    const slide = `# Not counted\n\n${'palabra '.repeat(70)}`;
    expect(getTotalSeconds(parseSlides(`${slide}\n---\n${slide}`))).toBe(60);
  });

  test('a slide with no speaker text is timed by its content', () => {
    expect(parseSlides('# One two\n- three four five six seven')[0].seconds).toBe(3);
  });
});

test('an unchanged slide keeps its content and takes its new offset', () => {
  const previousSlides = parseSlides('# A\n---\n# B');
  const slides = parseSlides('# A longer\n---\n# B', previousSlides);
  expect(slides[1].content).toBe(previousSlides[1].content);
  expect(slides[1].offset).toBe(15);
});
