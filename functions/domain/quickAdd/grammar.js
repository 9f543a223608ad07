/**
 * A matcher for a table of named rules. A rule is either a function `(token, context)` that returns
 * the value of one token, or a list of alternatives, each `[pattern, buildValue]` or a lone pattern.
 *
 * A pattern is a sequence of elements: `a|b` is a token with either key, `<rule>` or `<rule:alias>`
 * is another rule, and a trailing `?` makes an element optional. `buildValue(captures, span)` gets
 * the values of those rules by name. A lone pattern has the value of the last rule it captured.
 * A null value rejects the alternative. No rule is recursive, so a match has a bounded cost.
 */

/** The value of a phrase that stays in the title whole, so that no part of it is misread. */
export const UNREAD = Symbol('unread');

const NO_MATCHES = [];

const getLastCapture = (captures) => Object.values(captures).at(-1) ?? true;

function compileElement(source) {
  const isOptional = source.endsWith('?');
  const body = isOptional ? source.slice(0, -1) : source;
  if (!body.startsWith('<')) return { isOptional, keys: body.split('|') };
  const [ruleName, alias = ruleName] = body.slice(1, -1).split(':');
  return { isOptional, ruleName, alias };
}

function compileAlternative(alternative) {
  const [pattern, buildValue = getLastCapture] = [alternative].flat();
  return { elements: pattern.split(' ').map(compileElement), buildValue };
}

export const compileGrammar = (rules) =>
  new Map(
    Object.entries(rules).map(([name, rule]) => [
      name,
      Array.isArray(rule) ? rule.map(compileAlternative) : rule,
    ]),
  );

/**
 * Returns `matchRule(ruleName, startIndex)`, which lists every `{ value, endIndex }` of the rule.
 * It memoizes, so a matcher is valid only while `tokens` and `context` do not change.
 */
export function createMatcher(grammar, tokens, context) {
  const cachesByIndex = {};

  function matchAlternative(alternative, startIndex, matches, elementIndex, index, captures) {
    const element = alternative.elements[elementIndex];
    if (!element) {
      const span = { tokens, startIndex, endIndex: index, context };
      const isUnread = Object.values(captures).includes(UNREAD);
      const value = isUnread ? UNREAD : (alternative.buildValue(captures, span) ?? null);
      if (value !== null) matches.push({ value, endIndex: index });
      return;
    }
    const nextElementIndex = elementIndex + 1;
    if (element.ruleName) {
      for (const { value, endIndex } of matchRule(element.ruleName, index)) {
        const nextCaptures = { ...captures, [element.alias]: value };
        matchAlternative(
          alternative,
          startIndex,
          matches,
          nextElementIndex,
          endIndex,
          nextCaptures,
        );
      }
    } else if (isReadable(index) && element.keys.includes(tokens[index].key)) {
      matchAlternative(alternative, startIndex, matches, nextElementIndex, index + 1, captures);
    }
    if (element.isOptional) {
      matchAlternative(alternative, startIndex, matches, nextElementIndex, index, captures);
    }
  }

  function isReadable(index) {
    return index < tokens.length && !tokens[index].isIgnored;
  }

  function matchRule(ruleName, startIndex) {
    if (!isReadable(startIndex)) return NO_MATCHES;
    const cache = (cachesByIndex[startIndex] ??= {});
    if (cache[ruleName]) return cache[ruleName];
    const rule = grammar.get(ruleName);
    const matches = [];
    if (Array.isArray(rule)) {
      for (const alternative of rule) {
        matchAlternative(alternative, startIndex, matches, 0, startIndex, {});
      }
    } else {
      const value = rule(tokens[startIndex], context) ?? null;
      if (value !== null) matches.push({ value, endIndex: startIndex + 1 });
    }
    cache[ruleName] = matches;
    return matches;
  }

  return matchRule;
}
