import { synthesizeAudio } from '../../dev/seed/synthesizeAudio.js';
import { TRIGGERS } from '../../functions/src/features.js';
import { createMember } from './members.js';
import { buildTranscriptionReply, scriptModelReplies } from './models.js';
import { uploadVoiceNote } from './uploadVoiceNote.js';

/** Three clips: speech starts at 0, 10 and 20 seconds. */
export const AUDIO = synthesizeAudio(38);
export const SERVER_ERROR = { status: 500, body: 'Internal error' };

/** Returns the steps of the pipeline on `server`, for a new `member` in each test. */
export function setUpVoicePipeline(server) {
  const member = {};
  beforeEach(async () => {
    Object.assign(member, await createMember(server.context));
  });

  const runJobs = () => server.runJob('resumeVoiceJobs');
  const uploadNote = (audio = AUDIO, lang = 'en') =>
    uploadVoiceNote(server.context, { uid: member.uid, audio, lang });

  return {
    member,
    runJobs,
    uploadNote,
    async processNote(...uploadArguments) {
      const note = await uploadNote(...uploadArguments);
      await runJobs();
      return note;
    },
    scriptTranscription: (...replies) =>
      scriptModelReplies(
        member.uid,
        'transcription',
        replies.map((reply) =>
          typeof reply === 'string' ? buildTranscriptionReply(reply) : reply,
        ),
      ),
    /** Runs `write`, then the trigger for its change to `note`. */
    async writeWithTrigger({ id, noteReference }, write) {
      const before = await noteReference.get();
      await write();
      await TRIGGERS.processVoiceNote.handle(server.context, {
        params: { uid: member.uid, voiceNoteId: id },
        data: { before, after: await noteReference.get() },
      });
    },
  };
}
