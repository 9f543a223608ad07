import { requestCodeSchema, verifyCodeSchema } from '../../domain/auth/schemas.js';
import { DAY_MS, HOUR_MS } from '../../domain/durations.js';
import { createSignInCodeMail, requestCode, verifyCode } from './signIn.js';

const getEmail = (data) => data.email;

export const authFeature = {
  callables: {
    requestCode: {
      access: 'public',
      schema: requestCodeSchema,
      rateLimits: [
        { maxCount: 60, windowMs: HOUR_MS },
        { maxCount: 5, windowMs: HOUR_MS, getKey: getEmail },
        { maxCount: 15, windowMs: DAY_MS, getKey: getEmail },
      ],
      handle: requestCode,
    },
    verifyCode: {
      access: 'public',
      schema: verifyCodeSchema,
      rateLimits: [
        { maxCount: 120, windowMs: HOUR_MS },
        { maxCount: 25, windowMs: HOUR_MS, getKey: getEmail },
      ],
      handle: verifyCode,
    },
  },
  mailTemplates: { signInCode: createSignInCodeMail },
};
