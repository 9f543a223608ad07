import { z } from 'zod';
import { idSchema, titleSchema } from '../fields.js';
import { LOCALES } from '../members/collections.js';
import { defineCollection } from '../sync/defineCollection.js';

export const MAX_DURATION_S = 60 * 60;
export const MAX_AUDIO_BYTE_COUNT = 64 * 1024 * 1024;
export const RECORDING_BIT_RATE = 32_000;
const MAX_CORRECTION_LENGTH = 2000;

export const PROPOSAL_KINDS = ['key_point', 'agreement', 'action_item'];

export const correctionSchema = z.string().trim().min(1).max(MAX_CORRECTION_LENGTH);
export const languageSchema = z.enum(LOCALES);

export const VOICE_COLLECTIONS = {
  /**
   * The server writes:
   *
   * - `status`: absent until the upload starts, then `uploading`, `transcribing`, `summarizing`,
   *   and `ready` or `failed` with a `failureReason`
   * - `segments`: `[{ startS, endS, text }]`; read them through `listSegments`
   * - `summary`, and `summarySource`: `model` or `key_sentences`
   * - `summaryCorrectionsHash`: the `hashCorrections` of the text that was summarized
   * - `proposals`: `[{ id, kind, text, startS }]`, and `formerProposals`: those they replaced
   * - `waveform`: levels from 0 to 1
   */
  voiceNotes: defineCollection({
    fields: {
      title: titleSchema,
      durationS: z.int().min(0).max(MAX_DURATION_S),
      lang: languageSchema,
      meetingId: idSchema.nullable().default(null),
      // The owner's text for a segment, by `getSegmentKey`.
      corrections: z.record(z.string(), correctionSchema).meta({ maxProperties: 2000 }).default({}),
    },
    mapFields: ['corrections'],
  }),
};
