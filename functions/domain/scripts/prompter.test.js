import { parseSlides } from './parseSlides.js';
import { getPrompterText, getScrollDurationMs } from './prompter.js';

test.each([
  [1, 120_000],
  [5, 60_000],
  [9, 30_000],
])('at speed %i, 140 words scroll in %i ms', (speed, expectedMs) => {
  const [slide] = parseSlides('word '.repeat(140));

  expect(getScrollDurationMs(slide, speed)).toBe(expectedMs);
});

test('a slide of one word stays for three seconds', () => {
  expect(getScrollDurationMs(parseSlides('# Thanks')[0], 5)).toBe(3000);
});

test.each([
  ['# Lisbon\n- Lower rent\n\nWe compared four cities.', 'We compared four cities.'],
  ['# Lisbon\n- Lower rent', 'Lisbon\n• Lower rent'],
])('the prompter text of %j is %j', (markdown, expectedText) => {
  expect(getPrompterText(parseSlides(markdown)[0])).toBe(expectedText);
});
