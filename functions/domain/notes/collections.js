import { z } from 'zod';
import { idSchema, MAX_TITLE_LENGTH, titleSchema } from '../fields.js';
import { defineCollection } from '../sync/defineCollection.js';

/** The default notebook has no document, so it exists for every member on every device. */
export const DEFAULT_NOTEBOOK_ID = 'general';

export const MAX_NOTE_LENGTH = 200_000;
export const MAX_FORMER_TITLE_COUNT = 20;

/** A device stops at these limits. Two full canvases still merge into one Firestore document. */
export const MAX_STROKE_COUNT = 2000;
export const MAX_CANVAS_LENGTH = 350_000;

export const notebookNameSchema = z.string().trim().min(1).max(80);

export const NOTE_COLLECTIONS = {
  notebooks: defineCollection({ fields: { name: notebookNameSchema } }),
  notes: defineCollection({
    fields: {
      notebookId: idSchema,
      title: titleSchema,
      bodyMd: z.string().max(MAX_NOTE_LENGTH).default(''),
      isPinned: z.boolean().default(false),
      // A device that has not received a rename still writes links to these titles.
      formerTitles: z
        .array(z.string().max(MAX_TITLE_LENGTH))
        .max(MAX_FORMER_TITLE_COUNT)
        .default([]),
    },
    textFields: ['bodyMd'],
    parent: { collection: 'notebooks', field: 'notebookId', fallbackId: DEFAULT_NOTEBOOK_ID },
    getHomeQuery: () => ({ filters: [], orderBy: ['updatedAt', 'desc'] }),
  }),
  canvases: defineCollection({
    fields: {
      noteId: idSchema,
      // Values are from `encodeStroke`, keyed by stroke ID.
      strokes: z
        .record(idSchema, z.string())
        .meta({ maxProperties: 2 * MAX_STROKE_COUNT })
        .default({}),
    },
    mapFields: ['strokes'],
    parent: { collection: 'notes', field: 'noteId' },
  }),
};
