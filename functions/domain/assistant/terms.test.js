import { listTerms } from './terms.js';

test.each([
  'facturación facturacion facturas facturamos',
  'reunión reuniones REUNION',
  'decidir decidió decidimos decidia',
  'cuesta costar coste',
  'empieza empezar',
  'supplier suppliers',
  'plan plans planned planning',
  'company companies',
])('"%s" are one term', (words) => {
  expect(new Set(listTerms(words)).size).toBe(1);
});

test.each(['decidir decir', 'lease least', '2026 2027'])('"%s" are two terms', (words) => {
  expect(new Set(listTerms(words)).size).toBe(2);
});

test('function words of both languages are no terms', () => {
  expect(listTerms('¿Qué es lo que hay? What is it about?')).toEqual([]);
});

test('words of other scripts are kept', () => {
  expect(listTerms('Αθήνα, Москва')).toEqual(['αθηνα', 'москва']);
});
