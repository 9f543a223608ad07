import { z } from 'zod';
import { titleSchema } from '../fields.js';
import { defineCollection } from '../sync/defineCollection.js';
import { MAX_SCRIPT_LENGTH } from './limits.js';

export const MIN_PROMPTER_SPEED = 1;
export const MAX_PROMPTER_SPEED = 10;
export const DEFAULT_PROMPTER_SPEED = 5;

export const SCRIPT_COLLECTIONS = {
  scripts: defineCollection({
    fields: {
      title: titleSchema,
      bodyMd: z.string().max(MAX_SCRIPT_LENGTH).default(''),
      prompterSpeed: z
        .int()
        .min(MIN_PROMPTER_SPEED)
        .max(MAX_PROMPTER_SPEED)
        .default(DEFAULT_PROMPTER_SPEED),
    },
    textFields: ['bodyMd'],
  }),
};
