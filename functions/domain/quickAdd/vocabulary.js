/** Spanish and English words by token key. Synonyms are joined by `|`. */
import { createWordSet } from '../text/createWordSet.js';

/** Maps each word of each list to its index in that list plus `firstValue`. */
function indexWords(firstValue, ...wordLists) {
  const valuesByWord = new Map();
  for (const wordList of wordLists) {
    wordList.split(/\s+/).forEach((synonyms, index) => {
      for (const word of synonyms.split('|')) valuesByWord.set(word, firstValue + index);
    });
  }
  return valuesByWord;
}

export const NUMBERS = indexWords(
  1,
  `uno|una|un dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
   dieciseis diecisiete dieciocho diecinueve veinte veintiuno|veintiun|veintiuna veintidos
   veintitres veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve treinta`,
  `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
   sixteen seventeen eighteen nineteen twenty`,
);

export const TENS = indexWords(2, 'twenty treinta|thirty cuarenta|forty cincuenta|fifty');

export const ORDINALS = indexWords(
  1,
  `first|primero second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
   thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
).set('thirtieth', 30);

export const MONTHS = indexWords(
  1,
  `enero|ene febrero marzo abril|abr mayo junio julio agosto|ago septiembre|setiembre octubre
   noviembre diciembre|dic`,
  `january|jan february|feb march|mar april|apr may june|jun july|jul august|aug
   september|sep|sept october|oct november|nov december|dec`,
);

export const WEEKDAYS = indexWords(
  0,
  'lunes|lun martes|mar miercoles|mie|mier jueves|jue viernes|vie sabado|sab domingo|dom',
  `monday|mon tuesday|tue|tues wednesday|wed|weds thursday|thu|thur|thurs friday|fri
   saturday|sat sunday|sun`,
);

export const PLURAL_WEEKDAYS = indexWords(
  0,
  'lunes martes miercoles jueves viernes sabados domingos',
  'mondays tuesdays wednesdays thursdays fridays saturdays sundays',
);

/** Weekdays that are also a name or another word, by the language in which they are a weekday. */
export const AMBIGUOUS_WEEKDAYS = new Map([
  ...['mar', 'vie', 'dom', 'domingo'].map((word) => [word, 'es']),
  ...['mon', 'wed', 'sat', 'sun'].map((word) => [word, 'en']),
]);

/** In the order of `TASK_PRIORITIES`. */
export const PRIORITY_INDEXES = indexWords(
  0,
  'baja|bajo|low|4|p4 media|medio|normal|medium|med|3|p3 alta|alto|high|2|p2 urgente|urgent|1|p1',
);

/** A word that begins a date or a recurrence. */
export const DATE_WORDS = createWordSet(`hoy manana pasado este esta cada todos todas today
  tomorrow tmrw tonight next this every each daily weekly weekdays`);

/** A word that may follow a bare number without being the thing that the number counts. */
export const CONNECTING_WORDS = createWordSet(`a al con en para por sobre y el la los las desde
  hasta antes tras sin at with in on for about to and from until till by via re before after the
  starting please @ - (`);

/** After a number, a word that makes it a quantity. Other plurals are detected by their ending. */
export const UNIT_WORDS = createWordSet(`€ $ £ % euro eur usd gbp dollar dolar pound cent k mil
  million percent pct kg kilo g km m cm mm l ml litro litre liter gb mb cup taza inch pulgada mile
  hora hour min minuto minute dia day semana week mes month people children staff each per x floor
  planta piso street avenue draft`);

/** Before a number, a word that makes it a reference or an amount. */
export const REFERENCE_WORDS = createWordSet(`page pagina pag p pp chapter capitulo cap section
  seccion apartado article articulo art clause clausula slide diapositiva room sala version v step
  paso part parte item punto score resultado ratio scale escala size talla price precio limit
  limite budget presupuesto rate tarifa ticket invoice factura € $ £`);

/** Before a date, a word that makes it a description, a name or the limit of a period. */
export const QUALIFYING_WORDS = createWordSet(`a al con de del la una esa media cada desde hasta
  pasado ultimo primer segundo tercer santo san sr don the of to with from since until till after
  last past that every each first second third black cyber good easter`);
