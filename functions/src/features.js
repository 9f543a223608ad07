/**
 * A feature declares any of the following, each as an object keyed by name:
 *
 * - `callables`: `{ access, schema, rateLimits, handle(context, { data, member }) }`
 * - `triggers`: `{ event, document, handle(context, event) }`, where `event` is `created` or `written`
 * - `jobs`: `{ intervalMinutes, run(context) }`
 * - `mailTemplates`: `(context, mail) => content`; see `renderMail`. Null content sends nothing.
 *
 * The first three also accept `options`, the runtime options of Cloud Functions.
 */
import { accessFeature } from './access/index.js';
import { assistantFeature } from './assistant/index.js';
import { authFeature } from './auth/index.js';
import { calendarFeature } from './calendar/index.js';
import { dataRightsFeature } from './dataRights/index.js';
import { mailFeature } from './mail/index.js';
import { meetingFeature } from './meetings/index.js';
import { reminderFeature } from './reminders/index.js';
import { scriptFeature } from './scripts/index.js';
import { sourceFeature } from './sources/index.js';
import { syncFeature } from './sync/index.js';
import { trashFeature } from './trash/index.js';
import { voiceFeature } from './voice/index.js';

const FEATURES = [
  authFeature,
  mailFeature,
  syncFeature,
  accessFeature,
  calendarFeature,
  sourceFeature,
  reminderFeature,
  meetingFeature,
  voiceFeature,
  scriptFeature,
  assistantFeature,
  dataRightsFeature,
  trashFeature,
];

const collectDefinitions = (kind) => Object.assign({}, ...FEATURES.map((feature) => feature[kind]));

export const CALLABLES = collectDefinitions('callables');
export const TRIGGERS = collectDefinitions('triggers');
export const JOBS = collectDefinitions('jobs');
export const MAIL_TEMPLATES = collectDefinitions('mailTemplates');
