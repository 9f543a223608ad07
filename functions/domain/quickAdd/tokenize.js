const TOKEN_PATTERN = new RegExp(
  [
    // Quoted text is one token, so no rule reads it.
    /"[^"]*"|“[^“”]*”|«[^«»]*»/,
    /#[^\s,;:.!?()]+|![a-z\d]+/,
    /\d{4}-\d\d-\d\d|\d\d?-\d\d?-\d{4}|\d+(?:[:./,h]\d+)*/,
    /[ap]\. ?m\b\.?|o['’]clock/,
    /[a-zà-öø-ÿ\u0300-\u036f]+|\S/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gi',
);

export const OPENING_PUNCTUATION = new Set('([¿¡');
export const CLOSING_PUNCTUATION = new Set(')].,;:!?…');

/** Lower case without accents. `p. m.` becomes `pm`, and every dash a hyphen. */
function getKey(text) {
  const key = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[–—]/, '-');
  return /^([ap]\.|o['’])/.test(key) ? key.replace(/[.'’ ]/g, '') : key;
}

/**
 * Splits `text` into tokens that cover all of it but whitespace. A phrase begins at a token with
 * `isWordStart` and ends at one with `isWordEnd`, which keeps URLs, codes and prices whole.
 */
export function tokenize(text) {
  const tokens = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const previous = tokens.at(-1);
    const hasSpaceBefore = previous?.end !== match.index;
    tokens.push({
      text: match[0],
      key: getKey(match[0]),
      start: match.index,
      end: match.index + match[0].length,
      hasSpaceBefore,
      isWordStart:
        hasSpaceBefore ||
        previous.key === ',' ||
        (previous.isWordStart && OPENING_PUNCTUATION.has(previous.key)),
      isWordEnd: true,
      isIgnored: false,
      matchKind: null,
    });
  }
  for (let index = tokens.length - 1; index > 0; index -= 1) {
    const { hasSpaceBefore, isWordEnd, key } = tokens[index];
    tokens[index - 1].isWordEnd =
      hasSpaceBefore || key === ',' || (isWordEnd && CLOSING_PUNCTUATION.has(key));
  }
  return tokens;
}
