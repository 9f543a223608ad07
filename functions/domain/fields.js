/** Field schemas that several entities share. */
import { z } from 'zod';

export const MAX_TITLE_LENGTH = 200;

export const idSchema = z
  .string()
  .min(1)
  .max(128)
  .regex(/^[\w-]+$/)
  .meta({ format: 'document-id' });
export const instantSchema = z.iso.datetime({ precision: 3 });
export const dateOrInstantSchema = z.union([z.iso.date(), instantSchema]);
export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
