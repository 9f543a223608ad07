import { I18n } from 'i18n-js';
import { authMessages } from './messages/auth.js';
import { commonMessages } from './messages/common.js';
import { planningMessages } from './messages/planning.js';
import { shellMessages } from './messages/shell.js';
import { syncMessages } from './messages/sync.js';
import { taskMessages } from './messages/tasks.js';
import { trashMessages } from './messages/trash.js';

/** Each file holds `{ en, es }`. Their trees are merged, so a feature can add to `errors` and `items`. */
const MESSAGE_FILES = [
  commonMessages,
  shellMessages,
  authMessages,
  syncMessages,
  taskMessages,
  planningMessages,
  trashMessages,
];

export const i18n = new I18n();
MESSAGE_FILES.forEach((messages) => i18n.store(messages));
