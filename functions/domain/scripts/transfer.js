/** The inputs of the import and export callables. */
import { z } from 'zod';
import { LOCALES } from '../members/collections.js';
import { SCRIPT_COLLECTIONS } from './collections.js';

const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

export const OFFICE_MIME_TYPES = {
  pptx: `${OFFICE_MIME_PREFIX}.presentationml.presentation`,
  docx: `${OFFICE_MIME_PREFIX}.wordprocessingml.document`,
  xlsx: `${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`,
};

/** The converter checks the size, so that the refusal names the limit. */
export const importScriptSchema = z.object({ fileName: z.string().max(1000), base64: z.string() });

/** The device sends the text, so an export includes edits that have not synced yet. */
export const exportScriptSchema = SCRIPT_COLLECTIONS.scripts.schema
  .pick({ title: true, bodyMd: true })
  .extend({ format: z.enum(Object.keys(OFFICE_MIME_TYPES)), locale: z.enum(LOCALES) });
