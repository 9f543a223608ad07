/** The input of the meeting callables. */
import { z } from 'zod';
import { verifyCodeSchema } from '../auth/schemas.js';
import { locationSchema, timeZoneSchema } from '../calendar/collections.js';
import { dateOrInstantSchema, idSchema, titleSchema } from '../fields.js';
import {
  inviteeSchema,
  MAX_AGENDA_LENGTH,
  MAX_ATTENDEE_COUNT,
  MAX_ICS_UID_LENGTH,
} from './collections.js';
import { RESPONSES } from './invitations.js';

export const MAX_INVITATION_FILE_BYTE_COUNT = 20 * 1024 * 1024;

export const declineReasonSchema = z.string().trim().min(1).max(500);

export const meetingReferenceSchema = z.object({ meetingId: idSchema });

/** `recipientIds` are the people that the organizer confirmed. */
export const sendInvitationsSchema = meetingReferenceSchema.extend({
  recipientIds: z.array(idSchema).max(2 * MAX_ATTENDEE_COUNT),
});

export const attendeeReferenceSchema = meetingReferenceSchema.extend({ attendeeId: idSchema });

export const responseSchema = attendeeReferenceSchema.extend({ response: z.enum(RESPONSES) });

export const actionItemReferenceSchema = meetingReferenceSchema.extend({ actionItemId: idSchema });

/** `minutesHash` is the hash of the text that the caller was shown. */
export const minutesReferenceSchema = meetingReferenceSchema.extend({
  minutesHash: z.string().regex(/^[0-9a-f]{64}$/),
});

/** `contentDigest` identifies the text that the organizer was shown; see `getContentDigest`. */
export const closeMinutesSchema = meetingReferenceSchema.extend({ contentDigest: idSchema });

export const signMinutesSchema = minutesReferenceSchema.extend({
  code: verifyCodeSchema.shape.code,
  declineReason: declineReasonSchema.nullable().default(null),
});

export const invitationFileSchema = z.object({
  fileName: z.string().max(1000),
  base64: z.string(),
  timeZone: timeZoneSchema,
});

/** A cancellation can have no title or dates. */
export const importedInvitationSchema = z.object({
  icsUid: z.string().min(1).max(MAX_ICS_UID_LENGTH),
  sequence: z.number(),
  recurrenceId: dateOrInstantSchema.nullable(),
  // The original start of the occurrence that stands for a repeating invitation.
  seriesOccurrenceAt: dateOrInstantSchema.nullable().default(null),
  isCancelled: z.boolean(),
  isReply: z.boolean(),
  title: titleSchema,
  startAt: dateOrInstantSchema.nullable(),
  endAt: dateOrInstantSchema.nullable(),
  timeZone: timeZoneSchema,
  location: locationSchema,
  agendaMd: z.string().max(MAX_AGENDA_LENGTH),
  externalOrganizer: inviteeSchema.nullable(),
  people: z.array(inviteeSchema).max(MAX_ATTENDEE_COUNT),
});
