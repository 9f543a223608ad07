import { z } from 'zod';
import { defineCollection } from '../sync/defineCollection.js';

export const MAX_SOURCE_NAME_LENGTH = 80;
export const MAX_SOURCE_COUNT = 20;
export const MAX_SOURCE_EVENT_COUNT = 10_000;

/** Each has a contrast of at least 3:1 on both the light and the dark surface. */
export const SOURCE_COLORS = {
  teal: '#00897B',
  purple: '#AB47BC',
  orange: '#E65100',
  pink: '#E91E63',
  indigo: '#5C6BC0',
  green: '#388E3C',
  brown: '#8D6E63',
  slate: '#607D8B',
};

export const sourceNameSchema = z.string().trim().min(1).max(MAX_SOURCE_NAME_LENGTH);

export const SOURCE_COLLECTIONS = {
  /**
   * One external calendar. The server creates and deletes it, and writes `kind` (`ics` or
   * `caldav`), `host`, `username`, `lastSyncAt` and `lastError`. Its events are `events`
   * documents with its ID as `sourceId`, one for each occurrence.
   */
  calendarSources: defineCollection({
    fields: {
      trashedAt: z.null().default(null),
      name: sourceNameSchema,
      color: z.enum(Object.values(SOURCE_COLORS)),
      isVisible: z.boolean().default(true),
      hasReminders: z.boolean().default(false),
    },
  }),
};
