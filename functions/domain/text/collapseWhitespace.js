export const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();
