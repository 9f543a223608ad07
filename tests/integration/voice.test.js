import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { renderVoiceNoteHtml } from '../../functions/domain/voice/renderVoiceNoteHtml.js';
import { createS3Storage } from '../../functions/src/adapters/s3Storage.js';
import { PORTS } from '../support/emulators.js';
import { createMember } from '../support/members.js';
import { setUpServer } from '../support/server.js';
import { testObjectStorage } from '../support/testObjectStorage.js';
import { uploadVoiceNote } from '../support/uploadVoiceNote.js';
import { waitUntil } from '../support/waitUntil.js';

const directory = mkdtempSync(path.join(tmpdir(), 'pauta-voice-test-'));
afterAll(() => rmSync(directory, { recursive: true, force: true }));

const runProgram = (program, programArguments) =>
  execFileSync(program, programArguments, { cwd: directory, stdio: 'pipe' });

describe('PocketSphinx', () => {
  const server = setUpServer();

  test('synthesized speech becomes a transcript with its key words and their times', async () => {
    const sentences = [
      'The meeting about the new office is on Friday morning.',
      'Please send the contract to the company before the end of the month.',
    ];
    sentences.forEach((text, index) =>
      runProgram('flite', ['-voice', 'slt', '-t', text, '-o', `${index}.wav`]),
    );
    const filter = '[0]apad=whole_dur=22[first];[first][1]concat=v=0:a=1';
    runProgram('ffmpeg', [
      '-i',
      '0.wav',
      '-i',
      '1.wav',
      '-filter_complex',
      filter,
      '-b:a',
      '32k',
      'speech.aac',
    ]);
    const { uid } = await createMember(server.context);
    const audio = readFileSync(path.join(directory, 'speech.aac'));

    const note = await uploadVoiceNote(server.context, { uid, audio, lang: 'en' });
    await server.runJob('resumeVoiceJobs');

    expect(await note.read()).toMatchObject({
      status: 'ready',
      summary: expect.stringMatching(/office|contract/),
      segments: [
        { startS: expect.closeTo(0, 0), text: expect.stringMatching(/meeting.*office.*friday/) },
        { startS: expect.closeTo(22, 0), text: expect.stringMatching(/contract.*company.*month/) },
      ],
    });
  });
});

describe('SeaweedFS', () => {
  const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
  const [s3Port, masterPort, volumePort, filerPort] = [16, 17, 18, 19].map(
    (offset) => PORTS.app + offset,
  );
  const storage = createS3Storage({
    ...credentials,
    bucketUrl: `http://127.0.0.1:${s3Port}/pauta`,
    region: 'eu-west-1',
  });
  let weed;

  beforeAll(async () => {
    const identity = {
      name: 'pauta',
      credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
      actions: ['Admin', 'Read', 'Write', 'List'],
    };
    writeFileSync(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));
    const options = {
      dir: directory,
      ip: '127.0.0.1',
      'ip.bind': '127.0.0.1',
      'master.port': masterPort,
      'master.volumeSizeLimitMB': 64,
      'master.telemetry': false,
      'volume.port': volumePort,
      'volume.max': 32,
      'filer.port': filerPort,
      s3: true,
      's3.port': s3Port,
      's3.port.iceberg': 0,
      's3.config': 's3.json',
    };
    const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
    weed = spawn(which.sync('weed'), ['server', ...flags], { cwd: directory, stdio: 'ignore' });
    // The first write creates the bucket.
    await waitUntil(
      () => storage.putObject('ready', Buffer.from('ready'), { contentType: 'text/plain' }),
      100_000,
    );
  });
  afterAll(async () => {
    weed.kill('SIGKILL');
    await once(weed, 'exit');
  });

  testObjectStorage(() => storage);

  test('an upload URL refuses a larger body', async () => {
    const url = await storage.createUploadUrl('users/a/note', { byteCount: 5, expiresInS: 60 });

    expect((await fetch(url, { method: 'PUT', body: 'longer audio' })).status).toBe(403);
  });

  test('a signed URL does not open another key', async () => {
    await storage.putObject('users/b/note', Buffer.from('audio'), { contentType: 'audio/mp4' });
    const url = await storage.createDownloadUrl('users/a/note', { expiresInS: 60 });

    expect((await fetch(url.replace('users/a', 'users/b'))).status).toBe(403);
  });

  test('a signed URL expires', async () => {
    const url = await storage.createDownloadUrl('ready', { expiresInS: 1 });
    await sleep(2500);

    expect((await fetch(url)).status).toBe(403);
  });
});

test('the printed page holds the title, the summary and the corrected transcript as text', () => {
  const voiceNote = {
    title: 'Reunión con Dvořák <b>& Łukasz',
    lang: 'es',
    summary: 'El alquiler sube en marzo.',
    segments: Array.from({ length: 120 }, (_, index) => ({
      startS: index * 30,
      text: `Punto ${index}.`,
    })),
    corrections: { 30000: 'Firma Muñoz.' },
  };
  const labels = { caption: '60 min', summary: 'Resumen', transcript: 'Transcripción' };
  writeFileSync(path.join(directory, 'note.html'), renderVoiceNoteHtml(voiceNote, labels));

  runProgram(process.env.CHROMIUM_PATH ?? 'chromium', [
    ...['--headless', '--no-sandbox', '--disable-gpu', '--disable-background-networking'],
    ...[
      '--user-data-dir=profile',
      '--no-pdf-header-footer',
      '--print-to-pdf=note.pdf',
      'note.html',
    ],
  ]);
  const text = runProgram('pdftotext', ['-layout', 'note.pdf', '-'])
    .toString()
    .replace(/\s+/g, ' ');

  expect(text).toContain(
    `${voiceNote.title} 60 min Resumen ${voiceNote.summary} Transcripción 00:00 Punto 0. 00:30 Firma Muñoz.`,
  );
  expect(text).toContain('59:30 Punto 119.');
});
