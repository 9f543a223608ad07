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
import { authFeature } from './auth/index.js';
import { mailFeature } from './mail/index.js';
import { syncFeature } from './sync/index.js';
import { trashFeature } from './trash/index.js';

const FEATURES = [authFeature, mailFeature, syncFeature, trashFeature];

const collectDefinitions = (kind) => Object.assign({}, ...FEATURES.map((feature) => feature[kind]));

export const CALLABLES = collectDefinitions('callables');
export const TRIGGERS = collectDefinitions('triggers');
export const JOBS = collectDefinitions('jobs');
export const MAIL_TEMPLATES = collectDefinitions('mailTemplates');
