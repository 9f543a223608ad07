import { selectKeySentences } from '../text/selectKeySentences.js';
import { splitSentences } from '../text/splitSentences.js';

const MAX_KEY_POINT_COUNT = 8;
const MIN_ACTION_WORD_COUNT = 2;

/** `\b` does not know accented letters. */
const buildPattern = (source) => new RegExp(`(?<!\\p{L})(?:${source})(?!\\p{L})`, 'iu');

/**
 * - `agreement`: the whole sentence is an agreement.
 * - `obligation`: the words after it are the action.
 * - `assignment`: the whole sentence is the action, because it names who acts. Case-sensitive.
 * - `doubt`: a negation or a condition, when it comes before one of the others.
 */
const RULES = {
  en: {
    agreement: buildPattern(
      "(?:we|they|everyone|both sides)(?: have|['’]ve)?(?: all| also)? (?:agreed?|decided?|approved?)|(?:is|was|['’]s|been) (?:agreed|decided|approved)|the decision is|let['’]s go with",
    ),
    obligation: buildPattern(
      "(?:i|we)(?: also| still)? (?:need to|have to|must|will)|(?:i|we)['’]ll|remind me to|remember to|(?:don['’]t|do not) forget to|action item:?",
    ),
    assignment:
      /(?<!\p{L})(?!(?:It|This|That|There|They|He|She|You|What|Which|Who|Nobody|Nothing|Everything)\s)\p{Lu}\p{Ll}+ (?:will(?! (?:not|never|be)\s)|needs to|has to|is going to) /u,
    doubt: buildPattern(
      "no|not|never|nothing|nobody|\\p{L}+n['’]t|if|whether|unless|maybe|perhaps",
    ),
    nonAction: /^(?:not|never|be|see(?! if)|say|admit)\s/i,
  },
  es: {
    agreement: buildPattern(
      'acordamos|decidimos|aprobamos|(?:hemos|se ha|han) (?:acordado|decidido|aprobado)|se (?:acuerda|acordó|decide|decidió|aprueba|aprobó)|queda (?:acordad|decidid|aprobad)[oa]|quedamos en|estamos de acuerdo en',
    ),
    obligation: buildPattern(
      '(?:tengo|tenemos|hay|habrá|tendré|tendremos) que|(?:debo|debemos|necesito|necesitamos|voy a|no olvidar|recordar)(?= \\p{L}+[aeií]r(?:[lsmn]\\p{L}+)?\\s)|me encargo de|recuérdame(?: que)?|queda pendiente',
    ),
    assignment:
      /(?<!\p{L})(?!(?:Esto|Eso|Se|No|Nadie|Todo|Quién)\s)\p{Lu}\p{Ll}+ (?:se encarga(?:rá)? de|tiene que|va a(?! (?:ser|estar|haber)\s)|(?!(?:será|estará|habrá)\s)\p{Ll}+rá) /u,
    doubt: buildPattern('no|nunca|nada|nadie|tampoco|si|quizás?|tal vez|a lo mejor'),
    nonAction: /^(?:ser|estar|decir que|reconocer|admitir)\s/i,
  },
};

const toTitle = (text) =>
  text.replace(/[.!…]+$/, '').replace(/^./u, (letter) => letter.toUpperCase());

function classifySentence(sentence, rules) {
  if (sentence.includes('?')) return null;
  function findAssertion(pattern) {
    const match = pattern.exec(sentence);
    return match && !rules.doubt.test(sentence.slice(0, match.index)) ? match : null;
  }
  if (findAssertion(rules.agreement)) return { kind: 'agreement', text: sentence };

  const obligation = findAssertion(rules.obligation);
  if (!obligation) {
    return findAssertion(rules.assignment) && { kind: 'action_item', text: toTitle(sentence) };
  }
  const action = sentence.slice(obligation.index + obligation[0].length).trim();
  const isAction =
    action.split(' ').length >= MIN_ACTION_WORD_COUNT && !rules.nonAction.test(action);
  return isAction ? { kind: 'action_item', text: toTitle(action) } : null;
}

/**
 * Returns `[{ kind, text, startS }]` for the transcript `segments` in the language `lang`: the
 * agreements and action items that its wording marks, and key points among the other sentences.
 */
export function proposeItems(segments, lang) {
  const sentences = segments.flatMap(({ text, startS }) =>
    splitSentences(text).map((sentence) => ({
      text: sentence,
      startS,
      ...classifySentence(sentence, RULES[lang]),
    })),
  );
  const otherSentences = sentences.filter(({ kind, text }) => !kind && !text.includes('?'));
  const keySentences = selectKeySentences(otherSentences.map(({ text }) => text).join('\n'), {
    maxCount: MAX_KEY_POINT_COUNT,
  });
  return sentences
    .filter(({ kind, text }) => kind || keySentences.includes(text))
    .map((sentence) => ({ kind: 'key_point', ...sentence }));
}
