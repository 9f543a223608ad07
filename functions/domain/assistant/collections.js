import { z } from 'zod';
import { timeZoneSchema } from '../calendar/collections.js';
import { isKnownTimeZone } from '../calendar/timeZones.js';
import { deriveId } from '../deriveId.js';
import { idSchema } from '../fields.js';
import { defineCollection } from '../sync/defineCollection.js';
import { languageSchema } from '../voice/collections.js';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_QUERY_LENGTH = 200;
export const MAX_DICTATION_DURATION_S = 60;

/** Four times what the recorder writes in `MAX_DICTATION_DURATION_S`, in Base64. */
const MAX_DICTATION_BASE64_LENGTH = 1_300_000;

export const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

/** The device chooses `messageId`, so a retry stores the message once. */
export const askSchema = z.object({
  messageId: idSchema,
  text: messageTextSchema,
  timeZone: timeZoneSchema.refine(isKnownTimeZone),
});

export const resolveActionSchema = z.object({
  messageId: idSchema,
  status: z.enum(['confirmed', 'dismissed']),
});

export const findRelatedSchema = z.object({
  query: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
});

export const dictationSchema = z.object({
  base64: z.string().max(MAX_DICTATION_BASE64_LENGTH),
  lang: languageSchema,
});

export const getReplyId = (messageId) => deriveId('reply', messageId);

/** The ID of the item that a confirm card creates. Two devices that confirm it create one item. */
export const getActionItemId = (replyId) => deriveId('assistantAction', replyId);

export const ASSISTANT_COLLECTIONS = {
  /** Only the server writes these. docs/assistant.md lists their fields. */
  chatMessages: defineCollection({ fields: { trashedAt: z.null().default(null) } }),
};
