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
