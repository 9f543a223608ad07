import { deriveId } from '../deriveId.js';
import { listActionItems, listAgreements } from './entries.js';

/**
 * Returns the text whose UTF-8 bytes are hashed when minutes close. docs/meetings.md specifies it.
 * Stored signatures depend on every byte: a change needs a new `version`.
 */
export function buildCanonicalMinutes(meeting) {
  return JSON.stringify({
    actionItems: listActionItems(meeting).map(({ assigneeId, dueAt, isDone, text }) => ({
      assigneeId,
      dueAt,
      isDone,
      text,
    })),
    agreements: listAgreements(meeting).map(({ text }) => text),
    minutesMd: meeting.minutesMd,
    version: 1,
  });
}

/** Identifies the content on a device, which has no synchronous SHA-256. */
export const getContentDigest = (meeting) => deriveId('minutes', buildCanonicalMinutes(meeting));

/** Returns the first 16 digits of `hash` in groups of four, for a person to compare. */
export const formatFingerprint = (hash) => hash.slice(0, 16).toUpperCase().match(/.{4}/g).join(' ');
