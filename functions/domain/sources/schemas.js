import { z } from 'zod';
import { idSchema } from '../fields.js';
import { MAX_SOURCE_NAME_LENGTH } from './collections.js';

const MAX_URL_LENGTH = 2000;

/** `webcal://`, and an address with no scheme, mean HTTPS. */
function normalizeScheme(address) {
  const httpsAddress = address.replace(/^webcals?:\/\//i, 'https://');
  return /^[a-z][a-z\d+.-]*:\/\//i.test(httpsAddress) ? httpsAddress : `https://${httpsAddress}`;
}

// URL parsers differ on a space in the host: some refuse it, and some percent-encode it.
const httpUrlSchema = z.url({ protocol: /^https?$/, hostname: /^[^\s%]+$/ });

const addressSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_URL_LENGTH)
  .transform(normalizeScheme)
  .refine((url) => httpUrlSchema.safeParse(url).success, {
    params: { messageKey: 'sources.invalidAddress' },
  });

/** An empty name means the one that the calendar declares. */
const optionalNameSchema = z.string().trim().max(MAX_SOURCE_NAME_LENGTH);

const passwordSchema = z.string().min(1).max(500);

export const subscriptionSchema = z.object({ url: addressSchema, name: optionalNameSchema });

export const calDavAccountSchema = z.object({
  serverUrl: addressSchema,
  username: z.string().trim().min(1).max(254),
  password: passwordSchema,
});

export const newSourceSchema = z.discriminatedUnion('kind', [
  subscriptionSchema.extend({ kind: z.literal('ics') }),
  subscriptionSchema.extend({ kind: z.literal('caldav'), ...calDavAccountSchema.shape }),
]);

export const sourceKeySchema = z.object({ sourceId: idSchema });

export const passwordChangeSchema = sourceKeySchema.extend({ password: passwordSchema });
