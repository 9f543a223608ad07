import { createHash } from 'node:crypto';
import { buildCanonicalMinutes } from '../../domain/meetings/canonicalMinutes.js';

/** Returns the SHA-256 of the canonical minutes of `meeting`, in hexadecimal. */
export const computeMinutesHash = (meeting) =>
  createHash('sha256').update(buildCanonicalMinutes(meeting)).digest('hex');
