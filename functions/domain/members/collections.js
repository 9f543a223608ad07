import { z } from 'zod';
import { defineCollection } from '../sync/defineCollection.js';

export const LOCALES = ['es', 'en'];
const MAX_DISPLAY_NAME_LENGTH = 80;

export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

export const MEMBER_COLLECTIONS = {
  /** Holds one document, `users/{uid}`. The server writes `email`, `orgId`, `role` and `status`. */
  profile: defineCollection({
    fields: {
      trashedAt: z.null().default(null),
      displayName: displayNameSchema.nullable().default(null),
      locale: z.enum(LOCALES),
      timeZone: z.string().min(1).max(64).default('Europe/Madrid'),
      preferences: z.record(z.string(), z.json()).meta({ maxProperties: 50 }).default({}),
    },
    mapFields: ['preferences'],
    getPath: () => 'users',
  }),
};
