import { waitFor } from '@testing-library/react-native';
import { MAX_IMPORT_BYTES } from '../../functions/domain/scripts/limits';
import { openScripts, TWO_SLIDES } from '../support/app/scripts';
import { createPdf } from '../support/documents/createPdf';

function pickFile(app, name, buffer, size = buffer.length) {
  const file = { name, size, readBase64: jest.fn(async () => buffer.toString('base64')) };
  app.device.files.pickFile.mockResolvedValue(file);
  return app.pressText('Import Word or PDF').then(() => file);
}

async function openExportSheet() {
  const { app } = await openScripts({ title: 'Pitch', bodyMd: TWO_SLIDES });
  await app.pressText('Pitch');
  await app.pressLabel('Export');
  return app;
}

test('a new script teaches the format, then shows the slides that are typed', async () => {
  const { app, listScripts } = await openScripts();
  await app.pressText('New script');
  await app.fillField('Script title', 'Pitch');
  await app.pressText('Create');
  await app.findByText('A line with only --- starts the next slide.');

  await app.fillField('Script text', TWO_SLIDES);

  expect(await app.findByText('2 slides · 2 min 2 s')).toBeTruthy();
  expect(app.getByLabelText('Present from slide 2. Budget')).toBeTruthy();
  await waitFor(async () => expect(await listScripts()).toMatchObject([{ bodyMd: TWO_SLIDES }]));
});

test('a deleted script comes back with Undo', async () => {
  const { app } = await openScripts({});
  await app.pressLabel('Options for Pitch');
  await app.pressText('Delete');
  await app.findByText('Write it, then present it');

  await app.pressText('Undo');

  expect(await app.findByText('Pitch')).toBeTruthy();
});

test('an imported PDF opens as a script named after the file', async () => {
  const { app, listScripts } = await openScripts();
  const pages = ['La reunión.', 'El año.'].map((text) => [{ text, y: 100 }]);

  await pickFile(app, 'Reunión.pdf'.normalize('NFD'), createPdf(pages));

  await app.findByLabelText('Present from slide 2. El año.');
  await waitFor(async () =>
    expect(await listScripts()).toMatchObject([
      { title: 'Reunión', bodyMd: 'La reunión.\n\n---\n\nEl año.' },
    ]),
  );
});

test('a scanned PDF says that it has no text', async () => {
  const { app } = await openScripts();

  await pickFile(app, 'scan.pdf', createPdf([[]]));

  expect(await app.findByText(/^This file has no text/)).toBeTruthy();
});

test('an oversized file is refused before it is read', async () => {
  const { app } = await openScripts();

  const file = await pickFile(app, 'large.pdf', Buffer.alloc(0), MAX_IMPORT_BYTES + 1);

  await app.findByText(/^This file is over 20 MB/);
  expect(file.readBase64).not.toHaveBeenCalled();
});

test('a PowerPoint export reaches the share sheet', async () => {
  const app = await openExportSheet();

  await app.pressText('PowerPoint');

  await waitFor(() =>
    expect(app.device.files.shareFile).toHaveBeenCalledWith({
      fileName: 'Pitch.pptx',
      mimeType: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
      // The signature of a ZIP archive.
      base64: expect.stringMatching(/^UEsDB/),
    }),
  );
});

test('offline, the PDF exports and the Office formats say that they need a connection', async () => {
  const app = await openExportSheet();
  app.device.setOnline(false);
  expect(await app.findAllByText('Needs a connection')).toHaveLength(3);

  await app.pressText('PDF');

  await waitFor(() =>
    expect(app.device.files.sharePdf).toHaveBeenCalledWith({
      fileName: 'Pitch.pdf',
      html: expect.stringContaining('It is small.'),
    }),
  );
});
