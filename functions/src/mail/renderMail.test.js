import { renderMail } from './renderMail.js';

const content = { locale: 'es', subject: '<b>Muñoz</b>', paragraphs: ['<img src="x">'] };

test('markup in the content stays text in the HTML part', () => {
  expect(renderMail(content).html).not.toMatch(/<b>|<img/);
});

test('the plain text part holds the same content', () => {
  expect(renderMail(content).text).toBe(
    '<b>Muñoz</b>\n\n<img src="x">\n\nPauta · Sin rastreo · Sin anuncios',
  );
});

test('a link is a button in the HTML part and an address in the plain text', () => {
  const url = 'https://example.com/?a=1&b=2';
  const { html, text } = renderMail({ ...content, link: { label: 'Abrir', url } });

  expect(html).toContain('<a href="https://example.com/?a=1&amp;b=2"');
  expect(text).toContain(`Abrir:\n${url}`);
});
