/** A note embeds a canvas as a Markdown image whose URL is `canvas:` and the canvas's ID. */
const CANVAS_BLOCK_PATTERN = /!\[[^[\]\n]*\]\(canvas:([\w-]{1,128})\)/g;

export const getCanvasUrl = (canvasId) => `canvas:${canvasId}`;

export const parseCanvasUrl = (url) => url.match(/^canvas:([\w-]{1,128})$/)?.[1] ?? null;

export const formatCanvasBlock = (canvasId, label) => `![${label}](${getCanvasUrl(canvasId)})`;

export const listCanvasIds = (markdown) =>
  [...markdown.matchAll(CANVAS_BLOCK_PATTERN)].map((match) => match[1]);
