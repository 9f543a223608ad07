import { proposeItems } from './proposeItems.js';

const listCommitments = (text, lang) =>
  proposeItems([{ text, startS: 0 }], lang)
    .filter(({ kind }) => kind !== 'key_point')
    .map((proposal) => [proposal.kind, proposal.text]);

test.each([
  ['en', 'So I need to send the floor plan by Friday.', 'Send the floor plan by Friday'],
  ['en', 'Don’t forget to book the van.', 'Book the van'],
  ['en', 'remind me to call the supplier', 'Call the supplier'],
  ['en', 'Jon will draft the offer.', 'Jon will draft the offer'],
  ['es', 'Vale, tengo que enviar el plano el viernes.', 'Enviar el plano el viernes'],
  ['es', 'Hay que reservar la furgoneta.', 'Reservar la furgoneta'],
  ['es', 'Voy a enviarle el contrato.', 'Enviarle el contrato'],
  ['es', 'Íñigo preparará la oferta.', 'Íñigo preparará la oferta'],
  ['es', 'Marta se encarga de la mudanza.', 'Marta se encarga de la mudanza'],
])('%s: finds the action in “%s”', (lang, sentence, expectedText) => {
  expect(listCommitments(sentence, lang)).toEqual([['action_item', expectedText]]);
});

test.each([
  ['en', 'We agreed that we will sign in March.'],
  ['en', 'We decided not to renew.'],
  ['es', 'Hemos acordado firmar en marzo.'],
  ['es', 'Se aprobó el presupuesto.'],
])('%s: finds the agreement “%s”', (lang, sentence) => {
  expect(listCommitments(sentence, lang)).toEqual([['agreement', sentence]]);
});

test.each([
  ['en', 'Do we need to send the plan?'],
  ['en', 'I don’t think we need to send the plan.'],
  ['en', 'I will not sign it.'],
  ['en', 'Nothing was decided.'],
  ['en', 'It will rain on Monday.'],
  ['en', 'I have to say the office is small.'],
  ['es', 'No hay que enviar el plano.'],
  ['es', 'Todavía no hemos decidido la fecha.'],
  ['es', 'Si acordamos el precio, firmamos.'],
  ['es', 'Voy a Madrid el lunes.'],
  ['es', '¿Tenemos que firmar hoy?'],
])('%s: proposes nothing from “%s”', (lang, sentence) => {
  expect(listCommitments(sentence, lang)).toEqual([]);
});

test('gives each proposal the time of its segment', () => {
  const segments = [
    { startS: 3, text: 'The Lisbon office has room for thirty desks.' },
    { startS: 41, text: 'We agreed on Lisbon. I’ll call the landlord.' },
  ];
  expect(proposeItems(segments, 'en').map(({ kind, startS }) => [kind, startS])).toEqual([
    ['key_point', 3],
    ['agreement', 41],
    ['action_item', 41],
  ]);
});
