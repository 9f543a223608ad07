import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pauta-prebuild-'));
const readGeneratedFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'index.js', 'assets', 'plugins'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android asks only for the permissions that the app uses', () => {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"\/>/g)];

  expect(permissions.map((match) => match[1]).sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('iOS has no entitlement', () => {
  expect(readGeneratedFile('ios/Pauta/Pauta.entitlements')).not.toContain('<key>');
});

test.each(['en', 'es'])('each iOS permission of a release has its text in %s', (locale) => {
  const listKeys = (filePath) => readGeneratedFile(filePath).match(/NS\w+UsageDescription/g);
  // expo-dev-client adds this key, and a build phase that strips it from a release.
  const releaseKeys = listKeys('ios/Pauta/Info.plist').filter(
    (key) => key !== 'NSLocalNetworkUsageDescription',
  );

  expect(listKeys(`ios/Pauta/Supporting/${locale}.lproj/InfoPlist.strings`)).toEqual(releaseKeys);
});
