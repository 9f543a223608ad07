/** Builds the iOS and Android Hermes bundles from the production entry, and checks their sources. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { runProgram } from './runProgram.js';

const DEV_SOURCE_PATTERN = /^\/?(dev|tests|bench|functions\/src)\//;

const exitStatus = await runProgram('expo', [
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
]);
if (exitStatus !== 0) process.exit(exitStatus);

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'))}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?App\.js$/.test(source)))
    throw new Error(`${bundlePath}.map does not list App.js`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}`);
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, production sources only`,
  );
}
