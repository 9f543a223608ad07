import { z } from 'zod';
import { locationSchema, REMINDER_FIELDS, timeZoneSchema } from '../calendar/collections.js';
import { addDays } from '../dates.js';
import { dateOrInstantSchema, emailSchema, idSchema, titleSchema } from '../fields.js';
import { defineCollection } from '../sync/defineCollection.js';

export const MAX_ATTENDEE_COUNT = 100;
export const MAX_ENTRY_COUNT = 100;
export const MAX_NAME_LENGTH = 80;
export const MAX_AGENDA_LENGTH = 20_000;
export const MAX_MINUTES_LENGTH = 100_000;
export const MAX_AGREEMENT_LENGTH = 1000;
export const MAX_ICS_UID_LENGTH = 1000;

/** A person whom the organizer plans to invite. `memberId` is a hint: the server resolves `email`. */
export const inviteeSchema = z.object({
  email: emailSchema,
  name: z.string().max(MAX_NAME_LENGTH).nullable(),
  memberId: idSchema.nullable(),
});

export const agreementSchema = z.object({
  text: z.string().trim().min(1).max(MAX_AGREEMENT_LENGTH),
  position: z.number(),
});

/** `assigneeId` is the `id` of an entry of `listParticipants`. */
export const actionItemSchema = z.object({
  text: titleSchema,
  position: z.number(),
  assigneeId: idSchema.nullable(),
  dueAt: dateOrInstantSchema.nullable(),
  isDone: z.boolean(),
});

const buildMapSchema = (entrySchema, maxProperties) =>
  z.record(idSchema, entrySchema).meta({ maxProperties }).default({});

export const MEETING_COLLECTIONS = {
  /** docs/meetings.md lists the fields that only the server writes. */
  meetings: defineCollection({
    fields: {
      // The rules fix these five on create, and let only the server change them.
      orgId: idSchema,
      organizerId: idSchema,
      // The members who can read the meeting, the organizer included.
      attendeeIds: z.array(idSchema).max(MAX_ATTENDEE_COUNT + 1),
      status: z.enum(['draft', 'invited', 'held', 'minutes_closed', 'signed', 'cancelled']),
      icsUid: z.string().min(1).max(MAX_ICS_UID_LENGTH),

      title: titleSchema,
      // An all-day meeting has dates, and its end is exclusive.
      startAt: dateOrInstantSchema,
      endAt: dateOrInstantSchema,
      timeZone: timeZoneSchema,
      location: locationSchema.default(''),
      ...REMINDER_FIELDS,
      reminders: REMINDER_FIELDS.reminders.unwrap().default([15]),
      // The occurrence of a calendar event that the meeting holds the minutes of.
      sourceEventKey: z.string().max(200).nullable().default(null),
      agendaMd: z.string().max(MAX_AGENDA_LENGTH).default(''),
      minutesMd: z.string().max(MAX_MINUTES_LENGTH).default(''),
      invitees: buildMapSchema(inviteeSchema, MAX_ATTENDEE_COUNT),
      agreements: buildMapSchema(agreementSchema, MAX_ENTRY_COUNT),
      actionItems: buildMapSchema(actionItemSchema, MAX_ENTRY_COUNT),
    },
    textFields: ['agendaMd', 'minutesMd'],
    mapFields: ['invitees', 'agreements', 'actionItems'],
    getPath: () => 'meetings',
    ownerField: 'organizerId',
    getFilters: (profile) => [
      ['orgId', '==', profile.orgId],
      ['attendeeIds', 'array-contains', profile.id],
    ],
    getHomeQuery: ({ today }) => ({
      filters: [['endAt', '>=', addDays(today, -1)]],
      orderBy: ['endAt', 'asc'],
    }),
  }),
};
