import { execFileSync, execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { CALLABLES, JOBS, TRIGGERS } from '../../functions/src/features.js';

const INSTALL_TIMEOUT_MS = 300_000;
const { source, ignore, predeploy } = firebaseConfig.functions;

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pauta-project-'));
const uploadDirectory = mkdtempSync(path.join(tmpdir(), 'pauta-upload-'));

// npm passes the settings of the running script to its children in these variables.
const environment = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(package|config_local_prefix)/.test(name)),
);

/** Each pattern of `ignore` is a file name, or `*` and a suffix. */
const isUploaded = (filePath) =>
  !ignore.some((pattern) => path.basename(filePath).endsWith(pattern.replace('*', '')));

function runInUpload(script) {
  const options = { cwd: uploadDirectory, env: environment, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['--eval', script], options));
}

function listLockedVersions(directory) {
  const { packages } = JSON.parse(readFileSync(path.join(directory, 'package-lock.json'), 'utf8'));
  return Object.entries(packages)
    .filter(([location]) => location.includes('node_modules/'))
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

beforeAll(() => {
  const copyOptions = { recursive: true, filter: isUploaded };
  for (const name of ['package.json', 'package-lock.json', source])
    cpSync(name, path.join(projectDirectory, name), copyOptions);
  for (const command of predeploy)
    execSync(command, { cwd: projectDirectory, env: environment, stdio: 'pipe' });
  cpSync(path.join(projectDirectory, source), uploadDirectory, copyOptions);
  execSync('npm ci --omit=dev', { cwd: uploadDirectory, env: environment, stdio: 'pipe' });
}, INSTALL_TIMEOUT_MS);

afterAll(() => {
  for (const directory of [projectDirectory, uploadDirectory])
    rmSync(directory, { recursive: true });
});

test('the upload installs only versions that the tests run on', () => {
  const testedVersions = new Set(listLockedVersions('.'));

  expect(listLockedVersions(uploadDirectory).filter((name) => !testedVersions.has(name))).toEqual(
    [],
  );
});

test('the production entry loads with no settings, and puts every function in europe-west1', () => {
  const regionsByName = runInUpload(`
    const entries = Object.entries(require('./')).map(([name, { __endpoint }]) => [name, __endpoint.region]);
    console.log(JSON.stringify(Object.fromEntries(entries)));
  `);

  const names = Object.keys({ ...CALLABLES, ...TRIGGERS, ...JOBS });
  expect(regionsByName).toEqual(Object.fromEntries(names.map((name) => [name, ['europe-west1']])));
});

test('every module and package that the server loads on demand is in the upload', () => {
  const modulePaths = readdirSync(path.join(uploadDirectory, 'src'), { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => `./src/${fileName}`);
  const packageNames = modulePaths.flatMap((modulePath) => {
    const code = readFileSync(path.join(uploadDirectory, modulePath), 'utf8');
    return [...code.matchAll(/\bimport\('([^.'][^']*)'\)/g)].map((match) => match[1]);
  });

  const errorMessages = runInUpload(`
    Promise.allSettled(${JSON.stringify([...modulePaths, ...packageNames])}.map((name) => import(name)))
      .then((results) => console.log(JSON.stringify(results.flatMap(({ reason }) => reason?.message ?? []))));
  `);

  expect(packageNames).toContain('nodemailer');
  expect(errorMessages).toEqual([]);
});
