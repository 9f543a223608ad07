import { z } from 'zod';
import { emailSchema, idSchema } from '../fields.js';
import { displayNameSchema, LOCALES } from '../members/collections.js';

export const INVITATION_LIFETIME_DAYS = 30;
export const MAX_INVITATION_COUNT = 100;
export const MAX_REQUEST_NOTE_LENGTH = 500;

const localeSchema = z.enum(LOCALES);
const orgNameSchema = z.string().trim().min(1).max(80);

export const accessRequestSchema = z.object({
  name: displayNameSchema,
  company: orgNameSchema,
  email: emailSchema,
  note: z.string().trim().max(MAX_REQUEST_NOTE_LENGTH),
  locale: localeSchema,
});

export const requestDecisionSchema = z.object({
  requestId: idSchema,
  status: z.enum(['approved', 'rejected']),
});

export const inviteMembersSchema = z.object({
  emails: z.array(emailSchema).min(1).max(MAX_INVITATION_COUNT),
  locale: localeSchema,
});

export const invitationKeySchema = z.object({ invitationId: idSchema });

export const memberUpdateSchema = z.object({
  uid: idSchema,
  changes: z.union([
    z.strictObject({ role: z.enum(['member', 'admin']) }),
    z.strictObject({ status: z.enum(['active', 'revoked']) }),
  ]),
});

export const newOrgSchema = z.object({
  name: orgNameSchema,
  email: emailSchema,
  locale: localeSchema,
  domain: z.array(z.string().trim().toLowerCase().regex(z.regexes.domain)).max(30).default([]),
  default: z.boolean().default(false),
});
