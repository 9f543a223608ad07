import { VoiceNoteScreen } from './detail/VoiceNoteScreen';
import { VoiceNotesScreen } from './list/VoiceNotesScreen';
import { MeetingBriefScreen } from './meeting/MeetingBriefScreen';
import { MinutesProposalsScreen } from './meeting/MinutesProposalsScreen';
import { RecorderScreen } from './recorder/RecorderScreen';

export const VOICE_ROUTES = {
  VoiceNotes: VoiceNotesScreen,
  /** Takes `{ voiceNoteId, startS }`. With `startS` it opens at that time, paused. */
  VoiceNote: VoiceNoteScreen,
  MinutesProposals: MinutesProposalsScreen,
  MeetingBrief: MeetingBriefScreen,
  Recorder: { screen: RecorderScreen, options: { animation: 'slide_from_bottom' } },
};
