import { MAX_INVITATION_FILE_BYTE_COUNT } from '../../domain/meetings/schemas.js';
import { createCalendarError } from '../icalendar/limits.js';
import { readInvitation } from './invitationParsing/readInvitation.js';

/** The content decides before the name, because mail and chat apps rename attachments. */
function isCalendarFile(buffer, fileName) {
  const head = buffer.toString('utf8', 0, 1024).trimStart();
  if (/^BEGIN:V/i.test(head)) return true;
  return /\.ics$/i.test(fileName) && !/^(From|MIME-Version|Received):/im.test(head);
}

async function parseFile(buffer, { fileName, ...options }) {
  if (isCalendarFile(buffer, fileName)) return readInvitation({ content: buffer }, options);
  const { readEmail } = await import('./invitationParsing/readEmail.js');
  const { calendarParts, ...draftFields } = await readEmail(buffer);
  if (calendarParts.length === 0) return { draft: true, ...draftFields };

  // Mailers attach the same invitation in several forms. The first readable one is the meeting.
  const errors = [];
  for (const calendarPart of calendarParts) {
    try {
      return readInvitation(calendarPart, options);
    } catch (error) {
      errors.push(error);
    }
  }
  throw errors[0];
}

/**
 * Reads an .ics or .eml file. Returns the result of `readInvitation`, or `{ draft: true, title,
 * body, isTruncated }` for an email with no calendar part. Floating times are read in `timeZone`.
 * Without `nowMs`, a series gives its first occurrence.
 *
 * Throws an error whose `code` is `file_too_large`, `email_too_long` or `unreadable_invitation`.
 */
export async function parseInvitation(buffer, { fileName, timeZone, nowMs = 0 }) {
  if (buffer.length > MAX_INVITATION_FILE_BYTE_COUNT) {
    throw createCalendarError(
      'file_too_large',
      `File size ${buffer.length} exceeds ${MAX_INVITATION_FILE_BYTE_COUNT} bytes`,
    );
  }
  try {
    return await parseFile(buffer, { fileName, timeZone, nowMs });
  } catch (error) {
    if (error.code === 'email_too_long') throw error;
    throw createCalendarError('unreadable_invitation', `Invalid invitation: ${error.message}`);
  }
}
