import { createWordSet } from '../text/createWordSet.js';

/** Folded English and Spanish function words. One that is a noun in the other language is absent. */
export const STOP_WORDS = createWordSet(`
  a about again all also am an and any anything are aren as at be because been being both but by can
  could d did didn do does doesn doing don each else for from had has hasn have haven having he her
  here hers him his how i if in into is isn it its just ll m many me might more much must my no nor
  not of on onto or other our ours please re s shall she should so some something such t than that
  the their theirs them then there these they this those to too us ve very was wasn we were what
  when where whether which while who whom whose why will with would you your yours

  adonde al algo algun alguna algunas alguno algunos ante aquel aquella aqui asi como con cual
  cuales cuando cuanta cuantas cuanto cuantos cuya cuyo de del desde donde e el ella ellas ello
  ellos en entre eran es esa esas ese eso esos esta estaba estaban estamos estan estar estas este
  esto estos estoy favor fue fueron ha haber habia habian han hasta hay hemos la las le les lo los
  mas mi mis muy ni nos nosotros nuestra nuestras nuestro nuestros o os otra otras otro otros para
  pero por porque puede pueden puedes puedo que quien quienes se sea ser sera si sido sobre somos
  son su sus tambien te tenemos tener tengo tenia tiene tienen toda todas todo todos tu tus u un una
  unas uno unos y ya yo`);

/** Folded words that frame a question ("what did she say about…"). A source need not contain them. */
export const FRAMING_WORDS = createWordSet(`
  agree agreed ask asked decide decided detail details discuss discussed explain find get give go
  happen happened info information kind know long mention mentioned need note notes remember said say says
  search show talk talked tell think time told type write wrote

  acordamos acordaron acordo busca buscar comento cuentame dame decidimos decidieron decidio decir
  detalle detalles dice dicen dije dijeron dijimos dijo dime encuentra escribi explica explicame
  hablamos hablo informacion menciona menciono muestra muestrame necesito nota notas opina paso
  quedamos sabemos sabes tiempo tipo`);
