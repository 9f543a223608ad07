import { parseSlides } from './parseSlides.js';
import { renderPrintHtml, renderSlideHtml } from './renderSlidesHtml.js';

const renderFirstSlide = (markdown) => renderSlideHtml(parseSlides(markdown)[0], { locale: 'en' });
const MARKUP = '<script>alert(1)</script>';

test.each(['# %', '- %', '> %', '%', '| % |\n|-|\n| % |', '```\n%\n```'])(
  'raw HTML in %j stays text',
  (template) => {
    const slides = parseSlides(template.replaceAll('%', MARKUP));
    const html =
      renderSlideHtml(slides[0], { locale: 'en' }) +
      renderPrintHtml(slides, { title: MARKUP, locale: 'en' });
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script');
  },
);

test('an image and a link render as their text, with no address', () => {
  const html = renderFirstSlide(
    '- ![Chart](https://example.com/a.png) [site](https://example.com)',
  );
  expect(html).toContain('Chart site');
  expect(html).not.toContain('example.com');
});

test('the presented slide leaves out the speaker text', () => {
  const html = renderFirstSlide('# Title\n\nPrivate remark');
  expect(html).toContain('<h1 class="title">Title</h1>');
  expect(html).not.toContain('Private remark');
});

test('the print document has localized headings and the speaker text', () => {
  const html = renderPrintHtml(parseSlides('# Uno\n\nHola.'), { title: 'Guion', locale: 'es' });
  expect(html).toContain('Diapositiva 1 · 1 s');
  expect(html).toContain('<h3>Texto del orador</h3><p>Hola.</p>');
});
