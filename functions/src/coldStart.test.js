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

/** The dependencies that each module behind an `await import()` adds to those. */
const PACKAGES_BY_LAZY_MODULE = {
  'assistant/askAssistant.js': ['markdown-it', 'snowball-stemmers', 'stopword'],
  'assistant/indexing/embedChunks.js': [],
  'assistant/indexing/indexItem.js': ['markdown-it', 'snowball-stemmers'],
  'assistant/retrieval/findRelatedItems.js': ['snowball-stemmers', 'stopword'],
  'assistant/transcribeDictation.js': [],
  'dataRights/export/generateExportFiles.js': ['markdown-it'],
  'dataRights/export/generateZip.js': ['archiver'],
  'meetings/invitationParsing/readEmail.js': ['html-to-text', 'mailparser', 'nodemailer'],
  'meetings/mail/buildIcs.js': ['ical-generator'],
  'meetings/parseInvitation.js': ['ical.js'],
  'operator/serviceChecks.js': [],
  'scripts/exportScript.js': ['markdown-it'],
  'scripts/exporters/exportDocx.js': ['docx', 'markdown-it'],
  'scripts/exporters/exportPptx.js': ['jszip', 'markdown-it', 'pptxgenjs'],
  'scripts/exporters/exportXlsx.js': ['markdown-it', 'write-excel-file'],
  'scripts/importers/convertDocx.js': ['jszip', 'mammoth', 'turndown'],
  'scripts/importers/convertPdf.js': ['unpdf'],
  'sources/manageSources.js': ['ical.js', 'ipaddr.js', 'snowball-stemmers', 'undici'],
  'sources/syncSource.js': ['ical.js', 'ipaddr.js', 'snowball-stemmers', 'undici'],
  'voice/runVoiceJob.js': ['stopword'],
};

/** The inspector also lists ES modules, which `require.cache` omits. */
const buildProgram = (modulePath) => `
  await import('./functions/${modulePath}');
  const session = new (await import('node:inspector')).Session();
  const urls = [];
  session.connect();
  session.on('Debugger.scriptParsed', ({ params }) => urls.push(params.url));
  session.post('Debugger.enable');
  console.log(JSON.stringify(urls));
`;

/** Returns those of `packageNames` that a new process loads with `modulePath`. */
function listLoadedPackages(modulePath, packageNames) {
  const programArguments = ['--input-type=module', '--eval', buildProgram(modulePath)];
  const scriptUrls = JSON.parse(execFileSync(process.execPath, programArguments));
  return packageNames.filter((name) =>
    scriptUrls.some((url) => url.includes(`/node_modules/${name}/`)),
  );
}

test('the production entry loads no heavy dependency', () => {
  expect(listLoadedPackages('index.cjs', Object.keys(dependencies))).toEqual(STARTUP_PACKAGES);
});

// The root module of firebase-functions loads every provider.
test('the production entry does not load the Realtime Database client', () => {
  expect(listLoadedPackages('index.cjs', ['@firebase/database-compat'])).toEqual([]);
});

test.each(Object.entries(PACKAGES_BY_LAZY_MODULE))('%s loads only %j', (modulePath, expected) => {
  const lazyPackages = Object.keys(dependencies).filter((name) => !STARTUP_PACKAGES.includes(name));
  expect(listLoadedPackages(`src/${modulePath}`, lazyPackages)).toEqual(expected);
});
