import MarkdownIt from 'markdown-it';

// Without the `code` rule, an indented paragraph stays speaker text.
const parser = new MarkdownIt({ html: false }).disable('code');

const STYLE_BY_TAG = { strong: 'bold', em: 'italic', s: 'strike' };

/** Replaces the characters that XML forbids, which would corrupt an Office file. */
export const replaceControlCharacters = (text) =>
  text.replace(/[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g, ' ');

/** Pasted text can have a no-break space after `#` or `-`, where Markdown requires a plain one. */
const normalizeMarkerSpaces = (source) =>
  source.replace(/^(?:[ \u00a0>]|(?:#+|[-*+]|\d+[.)])(?=\s))+/gm, (markers) =>
    markers.replace(/\u00a0/g, ' '),
  );

export const getPlainText = (runs) => runs.map((run) => run.text).join('');

function parseRuns(inlineTokens) {
  const runs = [];
  const style = {};
  for (const token of inlineTokens) {
    if (token.tag === 'a') style.url = token.attrGet('href');
    else if (token.tag in STYLE_BY_TAG) style[STYLE_BY_TAG[token.tag]] = token.nesting > 0;
    else if (token.tag === 'br') runs.push({ text: '\n' });
    else if (token.tag === 'code') runs.push({ ...style, text: token.content, code: true });
    // The content of an image token is its alternative text.
    else if (token.content) runs.push({ ...style, text: token.content });
  }
  return runs;
}

/** Splits `runs` at line breaks. A line break is always a run of its own. */
export function splitLines(runs) {
  const lines = [[]];
  for (const run of runs) {
    if (run.text === '\n') lines.push([]);
    else lines.at(-1).push(run);
  }
  return lines;
}

const parseCodeRuns = (code) =>
  code
    .trimEnd()
    .split(/(\n)/)
    .filter(Boolean)
    .map((text) => ({ text, code: true }));

/**
 * Parses the Markdown of one slide into a flat list of blocks, the model behind every renderer:
 * `heading { level, runs }`, `item { depth, number, runs }` (`number` is null for a bullet),
 * `table { rows }` (each cell is runs), and `paragraph`, `quote` and `code` with `runs`.
 * A run is `{ text, bold, italic, strike, code, url }`.
 */
export function parseBlocks(source) {
  const blocks = [];
  const openLists = [];
  let quoteDepth = 0;
  const tokens = parser.parse(replaceControlCharacters(normalizeMarkerSpaces(source)), {});

  function addInline(runs, parentToken) {
    const list = openLists.at(-1);
    if (parentToken.tag === 'th' || parentToken.tag === 'td') {
      blocks.at(-1).rows.at(-1).push(runs);
    } else if (list) {
      if (list.item.runs.length > 0) list.item.runs.push({ text: '\n' });
      list.item.runs = list.item.runs.concat(runs);
    } else if (parentToken.type === 'heading_open') {
      blocks.push({ type: 'heading', level: Number(parentToken.tag[1]), runs });
    } else {
      blocks.push({ type: quoteDepth > 0 ? 'quote' : 'paragraph', runs });
    }
  }

  function addItem() {
    const list = openLists.at(-1);
    list.item = { type: 'item', depth: openLists.length - 1, number: list.nextNumber, runs: [] };
    if (list.nextNumber !== null) list.nextNumber += 1;
    blocks.push(list.item);
  }

  tokens.forEach((token, index) => {
    switch (token.type) {
      case 'bullet_list_open':
        return openLists.push({ nextNumber: null });
      case 'ordered_list_open':
        return openLists.push({ nextNumber: Number(token.attrGet('start') ?? 1) });
      case 'bullet_list_close':
      case 'ordered_list_close':
        return openLists.pop();
      case 'list_item_open':
        return addItem();
      case 'blockquote_open':
      case 'blockquote_close':
        return (quoteDepth += token.nesting);
      case 'table_open':
        return blocks.push({ type: 'table', rows: [] });
      case 'tr_open':
        return blocks.at(-1).rows.push([]);
      case 'fence':
        return blocks.push({ type: 'code', runs: parseCodeRuns(token.content) });
      case 'inline':
        return addInline(parseRuns(token.children), tokens[index - 1]);
    }
  });
  return blocks;
}

export const getItemMarker = ({ number }) => (number === null ? '•' : `${number}.`);

export function getBlockText(block) {
  if (block.type === 'table') {
    return block.rows.map((row) => row.map(getPlainText).join(' | ')).join('\n');
  }
  const prefix = block.type === 'item' ? `${'  '.repeat(block.depth)}${getItemMarker(block)} ` : '';
  return prefix + getPlainText(block.runs);
}
