import { englishAssistantMessages } from './assistant/en.js';
import { spanishAssistantMessages } from './assistant/es.js';

export const assistantMessages = { en: englishAssistantMessages, es: spanishAssistantMessages };
