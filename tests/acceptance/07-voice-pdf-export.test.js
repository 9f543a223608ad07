import { launchSignedIn, server } from '../support/app/launchApp';
import { addReadyVoiceNote, openVoiceNote } from '../support/app/voice';
import { waitUntil } from '../support/waitUntil';

test('one tap shares a PDF with the title, the summary and the transcript', async () => {
  const member = await server.createMember();
  await addReadyVoiceNote(member);
  const app = await launchSignedIn(member);
  await openVoiceNote(app);

  await app.pressLabel('Export PDF');

  await waitUntil(() =>
    expect(app.device.files.sharePdf).toHaveBeenCalledWith({
      fileName: 'Call with the landlord.pdf',
      html: expect.stringMatching(
        /<h1>Call with the landlord<.*accepts an early exit.*five-year lease.*break clause.*floor plan/s,
      ),
    }),
  );
});
