import { DAY_MS, HOUR_MS } from '../../domain/durations.js';
import {
  actionItemReferenceSchema,
  attendeeReferenceSchema,
  closeMinutesSchema,
  importedInvitationSchema,
  invitationFileSchema,
  meetingReferenceSchema,
  minutesReferenceSchema,
  responseSchema,
  sendInvitationsSchema,
  signMinutesSchema,
} from '../../domain/meetings/schemas.js';
import { cancelMeeting, recordResponse, removeAttendee } from './attendance.js';
import { closeMinutes, remindSigners, reopenMinutes } from './closing.js';
import { convertActionItem } from './convertActionItem.js';
import { importInvitation, previewInvitation } from './importing.js';
import { createNoticeMail } from './mail/createNoticeMail.js';
import { markHeldMeetings } from './markHeldMeetings.js';
import { sendInvitations } from './sendInvitations.js';
import { createSigningCodeMail, requestSigningCode, signMinutes } from './signing.js';

const defineCallable = (schema, handle, rateLimits) => ({
  access: 'active',
  schema,
  handle,
  rateLimits,
});

const limitPerHour = (maxCount) => [{ maxCount, windowMs: HOUR_MS }];

export const meetingFeature = {
  callables: {
    sendInvitations: defineCallable(sendInvitationsSchema, sendInvitations, limitPerHour(60)),
    cancelMeeting: defineCallable(meetingReferenceSchema, cancelMeeting),
    removeAttendee: defineCallable(attendeeReferenceSchema, removeAttendee),
    recordResponse: defineCallable(responseSchema, recordResponse),
    convertActionItem: defineCallable(actionItemReferenceSchema, convertActionItem),
    closeMinutes: defineCallable(closeMinutesSchema, closeMinutes, limitPerHour(30)),
    reopenMinutes: defineCallable(meetingReferenceSchema, reopenMinutes),
    remindSigners: defineCallable(meetingReferenceSchema, remindSigners, [
      { maxCount: 20, windowMs: DAY_MS },
    ]),
    requestSigningCode: defineCallable(
      minutesReferenceSchema,
      requestSigningCode,
      limitPerHour(20),
    ),
    signMinutes: defineCallable(signMinutesSchema, signMinutes, limitPerHour(40)),
    previewInvitation: {
      ...defineCallable(invitationFileSchema, previewInvitation, limitPerHour(120)),
      options: { memory: '1GiB', concurrency: 2 },
    },
    importInvitation: defineCallable(importedInvitationSchema, importInvitation),
  },
  jobs: { markHeldMeetings: { intervalMinutes: 5, run: markHeldMeetings } },
  mailTemplates: { meetingNotice: createNoticeMail, signingCode: createSigningCodeMail },
};
