import { z } from 'zod';
import { emailSchema } from '../fields.js';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z.string().length(CODE_LENGTH).regex(/^\d+$/),
});

export const passwordSignInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export const newPasswordSchema = z.object({
  password: z.string().min(MIN_PASSWORD_LENGTH).max(128),
});
