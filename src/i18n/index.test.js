import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { i18n } from './index';

function listMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

const listKeys = (locale) =>
  listMessages(i18n.translations[locale])
    .map(([key]) => key)
    .sort();

function getPlaceholdersByKey(locale) {
  const getPlaceholders = (message) => new Set(message.match(/%\{(?!count)\w+\}/g));
  return Object.fromEntries(
    listMessages(i18n.translations[locale]).map(([key, message]) => [
      key,
      getPlaceholders(message),
    ]),
  );
}

test('English and Spanish have the same keys', () => {
  expect(listKeys('es')).toEqual(listKeys('en'));
});

test('each message has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey('es')).toEqual(getPlaceholdersByKey('en'));
});

test('every literal key in the source has a message', () => {
  const sourcePaths = execFileSync('git', ['ls-files', '-co', '--exclude-standard', 'src/*.js'], {
    encoding: 'utf8',
  })
    .trim()
    .split('\n');
  const usedKeys = sourcePaths.flatMap((path) =>
    [...readFileSync(path, 'utf8').matchAll(/(?:\bt\(|messageKey: )'([\w.]+)'/g)].map(
      (match) => match[1],
    ),
  );

  expect(usedKeys.filter((key) => i18n.get(key) === undefined)).toEqual([]);
});
