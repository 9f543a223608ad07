import { collapseWhitespace } from '../../../domain/text/collapseWhitespace.js';

/** Escapes what Markdown would read as markup, and leaves the rest readable in the editor. */
export function escapeMarkdown(text) {
  return text
    .replace(/[\\*`[\]~]|(?<![\p{L}\d])_|_(?![\p{L}\d])|&(?=#?\w+;)|<(?=\w+[:@])/gu, '\\$&')
    .replace(/^(\s*)(>|[-=+#](?=[-=#]*(?:\s|$)))/, '$1\\$2')
    .replace(/^(\s*\d+)([.)])(?=\s|$)/, '$1\\$2');
}

/** A leading number needs no escape in a heading. */
export const formatHeading = (level, markdown) =>
  `${'#'.repeat(level)} ${markdown.replace(/^(\d+)\\(?=[.)])/, '$1')}`;

/** Formats `rows` of Markdown cells as a table whose header is the first row. */
export function formatTable(rows) {
  const columnCount = rows.reduce((max, row) => Math.max(max, row.length), 0);
  const formatRow = (row) => {
    const cells = Array.from({ length: columnCount }, (_, index) => row[index] ?? '');
    return `| ${cells.map((cell) => collapseWhitespace(cell).replace(/\|/g, '\\|')).join(' | ')} |`;
  };
  const [headerRow, ...bodyRows] = rows;
  return [headerRow, Array(columnCount).fill('---'), ...bodyRows].map(formatRow).join('\n');
}
