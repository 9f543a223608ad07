import { englishVoiceMessages } from './voice/en.js';
import { spanishVoiceMessages } from './voice/es.js';

export const voiceMessages = { en: englishVoiceMessages, es: spanishVoiceMessages };
