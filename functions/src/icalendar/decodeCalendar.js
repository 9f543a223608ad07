/**
 * Returns the text of iCalendar `buffer`, and throws if it is not valid in `charset`. Lines are
 * unfolded first, because producers fold inside multi-byte characters (RFC 5545, section 3.1).
 */
export function decodeCalendar(buffer, charset = 'utf-8') {
  const unfoldedBytes = Buffer.from(buffer.toString('latin1').replace(/\r?\n[ \t]/g, ''), 'latin1');
  return new TextDecoder(charset, { fatal: true }).decode(unfoldedBytes);
}
