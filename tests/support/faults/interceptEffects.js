/** An effect is a Firestore commit, or a call to the mailer, object storage or the model server. */
import { WriteBatch } from 'firebase-admin/firestore';

const listMethods = (service, target, methodNames = Object.keys(target)) =>
  methodNames
    .filter((methodName) => typeof target[methodName] === 'function')
    .map((methodName) => ({ service, target, methodName }));

/**
 * Awaits `runWorker()`, with each effect replaced by `handleEffect({ service, index, apply })`.
 * Resolves to the service of each effect, in order.
 */
export async function interceptEffects(context, handleEffect, runWorker) {
  const services = [];
  const spies = [
    // The write methods of a DocumentReference commit a batch.
    ...listMethods('db', WriteBatch.prototype, ['commit']),
    ...listMethods('db', context.db, ['runTransaction', 'recursiveDelete']),
    ...['mailer', 'objectStorage', 'modelClient'].flatMap((name) =>
      listMethods(name, context[name]),
    ),
  ].map(({ service, target, methodName }) => {
    const method = target[methodName];
    return jest.spyOn(target, methodName).mockImplementation(async function (...methodArguments) {
      const index = services.push(service) - 1;
      return handleEffect({ service, index, apply: () => method.apply(this, methodArguments) });
    });
  });
  try {
    await runWorker();
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
  return services;
}

const createFault = () => Object.assign(new Error('Injected fault'), { code: 'unavailable' });

export const applyEffect = ({ apply }) => apply();

/** The worker ends after `effectIndex` effects: no later one applies. */
export const killBefore =
  (effectIndex) =>
  ({ index, apply }) =>
    index < effectIndex ? apply() : Promise.reject(createFault());

/** The effect at `effectIndex` applies, but its caller gets an error and continues. */
export const loseAcknowledgement =
  (effectIndex) =>
  async ({ index, apply }) => {
    const result = await apply();
    if (index === effectIndex) throw createFault();
    return result;
  };

export const failService =
  (failingService) =>
  ({ service, apply }) =>
    service === failingService ? Promise.reject(createFault()) : apply();
