import { englishMeetingMessages } from './meetings/en.js';
import { spanishMeetingMessages } from './meetings/es.js';

export const meetingMessages = { en: englishMeetingMessages, es: spanishMeetingMessages };
