import { I18n } from 'i18n-js';
import { accessMessages } from './messages/access.js';
import { assistantMessages } from './messages/assistant.js';
import { authMessages } from './messages/auth.js';
import { calendarMessages } from './messages/calendar.js';
import { commonMessages } from './messages/common.js';
import { dataRightsMessages } from './messages/dataRights.js';
import { meetingMessages } from './messages/meetings.js';
import { noteMessages } from './messages/notes.js';
import { planningMessages } from './messages/planning.js';
import { reminderMessages } from './messages/reminders.js';
import { scriptMessages } from './messages/scripts.js';
import { searchMessages } from './messages/search.js';
import { shellMessages } from './messages/shell.js';
import { sourceMessages } from './messages/sources.js';
import { syncMessages } from './messages/sync.js';
import { taskMessages } from './messages/tasks.js';
import { trashMessages } from './messages/trash.js';
import { voiceMessages } from './messages/voice.js';

/** Each file holds `{ en, es }`. Their trees are merged, so a feature can add to `errors` and `items`. */
const MESSAGE_FILES = [
  commonMessages,
  shellMessages,
  authMessages,
  syncMessages,
  taskMessages,
  planningMessages,
  trashMessages,
  dataRightsMessages,
  reminderMessages,
  searchMessages,
  accessMessages,
  assistantMessages,
  scriptMessages,
  voiceMessages,
  meetingMessages,
  sourceMessages,
  calendarMessages,
  noteMessages,
];

export const i18n = new I18n();
MESSAGE_FILES.forEach((messages) => i18n.store(messages));
