import { readdirSync, readFileSync } from 'node:fs';
import indexes from '../../../firestore.indexes.json';
import { COLLECTION_NAMES } from '../../domain/collectionRegistry.js';
import { SERVER_COLLECTIONS } from './serverCollections.js';

const readSources = (directory, fileNamePattern) =>
  readdirSync(directory, { recursive: true })
    .filter((fileName) => fileNamePattern.test(fileName))
    .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .join('\n');

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** Returns the collections in the literal paths of the server and the rules, outside `users/{uid}`. */
function listNamedCollections() {
  const serverSource = readSources('functions/src', /(?<!\.test)\.js$/);
  const paths = [
    ...listMatches(serverSource, /(?:\.collection\(|\.doc\(|document: )\s*['`](\w[^'`]*)['`]/g),
    ...listMatches(readSources('rules', /\.rules$/), /^match \/(\S+)/gm),
  ];
  const names = paths
    .filter((path) => !/^users\b/.test(path))
    .flatMap((path) => path.split('/').filter((_, index) => index % 2 === 0));
  return [...new Set(names)].filter((name) => !COLLECTION_NAMES.includes(name));
}

test('account deletion accounts for every collection that the server or the rules name', () => {
  const names = listNamedCollections();

  expect(names).toEqual(expect.arrayContaining(['mailQueue', 'codes', 'signatures']));
  expect(names.filter((name) => !(name in SERVER_COLLECTIONS))).toEqual([]);
});

test('each collection that is said to expire has a TTL policy', () => {
  const ttlCollections = indexes.fieldOverrides
    .filter(({ ttl }) => ttl)
    .map(({ collectionGroup }) => collectionGroup);
  const expiringCollections = Object.keys(SERVER_COLLECTIONS).filter(
    (name) => SERVER_COLLECTIONS[name].expires,
  );

  expect(ttlCollections).toEqual(expect.arrayContaining(expiringCollections));
});
