import { execFileSync } from 'node:child_process';
import { dependencies } from '../package.json';

/** Every function needs these, or they are under 100 KB. Any other loads through `await import()`. */
const STARTUP_PACKAGES = [
  '@date-fns/tz',
  'aws4fetch',
  'escape-html',
  'fast-deep-equal',
  'firebase-admin',
  'firebase-functions',
  'uuid',
  'windows-iana',
  'zod',
];

/** The inspector also lists ES modules, which `require.cache` omits. */
const LIST_SCRIPTS_PROGRAM = `
  require('./functions');
  const session = new (require('node:inspector').Session)();
  const urls = [];
  session.connect();
  session.on('Debugger.scriptParsed', ({ params }) => urls.push(params.url));
  session.post('Debugger.enable');
  console.log(JSON.stringify(urls));
`;

const scriptUrls = JSON.parse(execFileSync(process.execPath, ['--eval', LIST_SCRIPTS_PROGRAM]));
const isLoaded = (packageName) =>
  scriptUrls.some((url) => url.includes(`/node_modules/${packageName}/`));

test('the production entry loads no heavy dependency', () => {
  expect(Object.keys(dependencies).filter(isLoaded)).toEqual(STARTUP_PACKAGES);
});

// The root module of firebase-functions loads every provider.
test('the production entry does not load the Realtime Database client', () => {
  expect(isLoaded('@firebase/database-compat')).toBe(false);
});
