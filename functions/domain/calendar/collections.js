import { z } from 'zod';
import { addDays } from '../dates.js';
import { dateOrInstantSchema, idSchema, titleSchema } from '../fields.js';
import { recurrenceRuleSchema } from '../recurrence/rule.js';
import { defineCollection } from '../sync/defineCollection.js';

export const MAX_LOCATION_LENGTH = 300;
export const MAX_REMINDER_COUNT = 5;
export const MAX_REMINDER_MINUTES = 4 * 7 * 24 * 60;
export const REMINDER_CHANNELS = ['push', 'email'];

const MAX_EXCLUDED_DATE_COUNT = 2000;

export const locationSchema = z.string().trim().max(MAX_LOCATION_LENGTH);
export const timeZoneSchema = z.string().min(1).max(64);

/** `reminders` holds offsets in minutes before the start. */
export const REMINDER_FIELDS = {
  reminders: z.array(z.int().min(0).max(MAX_REMINDER_MINUTES)).max(MAX_REMINDER_COUNT).default([]),
  reminderChannels: z
    .array(z.enum(REMINDER_CHANNELS))
    .max(REMINDER_CHANNELS.length)
    .default(['push']),
};

export const CALENDAR_COLLECTIONS = {
  /**
   * An all-day event has dates in `startAt` and `endAt`, and any other has instants. `endAt` is
   * exclusive. The server writes the events of a calendar source, with `sourceId`, `externalUid`
   * and `titleTerms`.
   */
  events: defineCollection({
    fields: {
      title: titleSchema,
      location: locationSchema.default(''),
      startAt: dateOrInstantSchema,
      endAt: dateOrInstantSchema,
      timeZone: timeZoneSchema,
      recurrenceRule: recurrenceRuleSchema.nullable().default(null),
      // The occurrences that were deleted or detached, by their date in `timeZone`.
      excludedDates: z
        .record(z.iso.date(), z.literal(true))
        .meta({ maxProperties: MAX_EXCLUDED_DATE_COUNT })
        .default({}),
      // On a detached occurrence: its series, and the date that it replaces.
      seriesId: idSchema.nullable().default(null),
      seriesDate: z.iso.date().nullable().default(null),
      ...REMINDER_FIELDS,
    },
    mapFields: ['excludedDates'],
    getHomeQuery: ({ today }) => ({
      filters: [['endAt', '>=', addDays(today, -1)]],
      orderBy: ['endAt', 'asc'],
    }),
  }),
};
