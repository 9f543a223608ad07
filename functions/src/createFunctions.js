import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../domain/region.js';
import { runCallable } from './callables/runCallable.js';
import { createContext } from './createContext.js';
import { CALLABLES, JOBS, TRIGGERS } from './features.js';

const TRIGGER_FACTORIES = { created: onDocumentCreated, written: onDocumentWritten };

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value, name)]));

/**
 * Returns the Cloud Functions of every feature, by name. `createServices` runs on the first
 * invocation, because secrets have no value while the Firebase CLI analyses the code.
 */
export function createFunctions({ app, createServices, secrets = [] }) {
  let context;
  const getContext = () => (context ??= createContext(app, createServices()));
  const getOptions = (definition) => ({ region: FUNCTIONS_REGION, secrets, ...definition.options });

  return {
    ...mapValues(CALLABLES, (callable, name) =>
      onCall(getOptions(callable), (request) =>
        runCallable(getContext(), { ...callable, name }, request),
      ),
    ),
    ...mapValues(TRIGGERS, (trigger) =>
      TRIGGER_FACTORIES[trigger.event](
        { ...getOptions(trigger), document: trigger.document, retry: true },
        (event) => trigger.handle(getContext(), event),
      ),
    ),
    ...mapValues(JOBS, (job) =>
      onSchedule({ ...getOptions(job), schedule: `every ${job.intervalMinutes} minutes` }, () =>
        job.run(getContext()),
      ),
    ),
  };
}
