import { z } from 'zod';
import { idSchema } from '../fields.js';
import { defineCollection } from './defineCollection.js';

export const SYNC_COLLECTIONS = {
  /** The version of a text field that lost a merge conflict. */
  conflictCopies: defineCollection({
    fields: {
      collection: z.string().max(64),
      documentId: idSchema,
      field: z.string().max(64),
      text: z.string().max(400_000),
    },
  }),
};
