/** Returns at most `maxLength` UTF-16 code units of `text`, and never half of a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
