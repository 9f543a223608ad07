import { posix } from 'node:path';
import { getCanvasUrl, listCanvasIds } from '../../../domain/notes/canvasBlocks.js';
import { getTitleKey } from '../../../domain/notes/titles.js';
import { listWikilinks } from '../../../domain/notes/wikilinks.js';

function formatWikilink(markdown, { heading, label, start }, fileName) {
  const line = markdown.slice(markdown.lastIndexOf('\n', start) + 1, start);
  const separator = line.trimStart().startsWith('|') ? '\\|' : '|';
  return `[[${fileName}${heading ? `#${heading}` : ''}${separator}${label}]]`;
}

/** Points wikilinks and canvas blocks of the file at `path` to files of `vault`, with the same text. */
export function rewriteLinks(markdown, path, vault) {
  let result = '';
  let offset = 0;
  for (const link of listWikilinks(markdown)) {
    const fileName = vault.findNoteName(link.key);
    if (!fileName || getTitleKey(fileName) === link.key) continue;
    result += markdown.slice(offset, link.start) + formatWikilink(markdown, link, fileName);
    offset = link.end;
  }
  result += markdown.slice(offset);

  for (const canvasId of listCanvasIds(markdown)) {
    const canvasPath = vault.findCanvasPath(canvasId);
    if (!canvasPath) continue;
    const relativePath = posix.relative(posix.dirname(path), canvasPath);
    result = result.replaceAll(`(${getCanvasUrl(canvasId)})`, () => `(<${relativePath}.svg>)`);
  }
  return result;
}
