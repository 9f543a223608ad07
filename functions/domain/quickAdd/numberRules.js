import { NUMBERS, ORDINALS, TENS } from './vocabulary.js';

const addTens = ({ tens, units }) => (units < 10 ? tens * 10 + units : null);

export const NUMBER_RULES = {
  digits: ({ key }) => (/^\d{1,3}$/.test(key) ? Number(key) : null),
  simpleNumberWord: ({ key }) => NUMBERS.get(key),
  ordinalWord: ({ key }) => ORDINALS.get(key),
  tens: ({ key }) => TENS.get(key),
  numberWord: [
    '<simpleNumberWord>',
    ['<tens>', ({ tens }) => tens * 10],
    ['<tens> y|-? <simpleNumberWord:units>', addTens],
  ],
  number: ['<digits>', '<numberWord>'],
  ordinal: [
    '<digits> st|nd|rd|th|º|°',
    '<ordinalWord>',
    ['<tens> -? <ordinalWord:units>', addTens],
  ],
  count: ['<number>', ['a|an', () => 1], ['un par de', () => 2], ['a couple of?', () => 2]],
  /** A multiple of a recurrence frequency. */
  period: [
    ['dia|dias|day|days', () => ({ frequency: 'daily', multiplier: 1 })],
    ['semana|semanas|week|weeks|wk|wks', () => ({ frequency: 'weekly', multiplier: 1 })],
    ['quincena|fortnight', () => ({ frequency: 'weekly', multiplier: 2 })],
    ['mes|meses|month|months', () => ({ frequency: 'monthly', multiplier: 1 })],
    ['trimestre|trimestres|quarter|quarters', () => ({ frequency: 'monthly', multiplier: 3 })],
    ['ano|anos|year|years', () => ({ frequency: 'yearly', multiplier: 1 })],
  ],
};
