import escapeHtml from 'escape-html';

/** Reports the content's height, the scroll offset and each press. It follows no link by itself. */
const PAGE_SCRIPT = `
const postAction = (action) => window.ReactNativeWebView.postMessage(JSON.stringify(action));
const findHeading = (key) =>
  [...document.querySelectorAll('[data-heading]')].find((element) => element.dataset.heading === key);

// The view grows to its content after loading, so the offset is set again until the first touch.
let hasInteracted = false;
function restoreScrollOffset() {
  if (hasInteracted) return;
  const { headingKey, scrollOffset } = document.body.dataset;
  scrollTo(0, findHeading(headingKey)?.offsetTop ?? Number(scrollOffset));
}
addEventListener('pointerdown', () => (hasInteracted = true));
addEventListener('resize', restoreScrollOffset);
restoreScrollOffset();

// A page under another screen has no layout, and keeps its last height.
function postHeight() {
  const height = document.body.offsetHeight;
  if (height > 0) postAction({ type: 'height', height });
}
new ResizeObserver(postHeight).observe(document.body);
postHeight();

let scrollTimer;
addEventListener('scroll', () => {
  clearTimeout(scrollTimer);
  scrollTimer = setTimeout(() => postAction({ type: 'scroll', offset: scrollY }), 150);
});

addEventListener('click', (event) => {
  const element = event.target.closest('a, [data-action]');
  if (!element) return;
  if (element.tagName === 'A') event.preventDefault();
  const { action, headingTarget } = element.dataset;
  if (headingTarget) scrollTo(0, findHeading(headingTarget)?.offsetTop ?? scrollY);
  else postAction(action ? JSON.parse(action) : { type: 'url', url: element.getAttribute('href') });
});
`;

const buildMask = (path) =>
  `url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath d='${path}'/%3E%3C/svg%3E") center / 22px no-repeat`;

/** Material Design Icons: checkbox-blank-outline, checkbox-marked and arrow-expand. */
const UNCHECKED_MASK = buildMask(
  'M19,3H5C3.89,3 3,3.89 3,5V19A2,2 0 0,0 5,21H19A2,2 0 0,0 21,19V5C21,3.89 20.1,3 19,3M19,5V19H5V5H19Z',
);
const CHECKED_MASK = buildMask(
  'M10,17L5,12L6.41,10.58L10,14.17L17.59,6.58L19,8M19,3H5C3.89,3 3,3.89 3,5V19A2,2 0 0,0 5,21H19A2,2 0 0,0 21,19V5C21,3.89 20.1,3 19,3Z',
);
const EXPAND_MASK = buildMask(
  'M10,21V19H6.41L10.91,14.5L9.5,13.09L5,17.59V14H3V21H10M14.5,10.91L19,6.41V10H21V3H14V5H17.59L13.09,9.5L14.5,10.91Z',
);

const buildStyles = ({ colors, fontScale, background }) => `
html { -webkit-text-size-adjust: none; -webkit-tap-highlight-color: transparent; background: ${colors[background]}; }
body { display: flow-root; min-height: 1px; margin: 0; color: ${colors.onSurface}; overflow-wrap: anywhere;
  font: ${16 * fontScale}px / 1.56 Inter, -apple-system, Roboto, sans-serif; }
p, ul, ol, pre, table, blockquote { margin: 0 0 12px; }
body > :first-child { margin-top: 0; }
body > :nth-last-child(2) { margin-bottom: 0; }
h1, h2, h3, h4, h5, h6 { margin: 18px 0 6px; font-size: 1em; font-weight: 600; line-height: 1.35; }
h1 { font-size: 1.375em; font-weight: 700; }
h2 { font-size: 1.0625em; }
a { color: ${colors.primary}; }
a:active, .canvas:active { opacity: 0.6; }
.wikilink { font-weight: 500; text-decoration: none; }
.missing { border-bottom: 1.5px dashed; }
.image, code { padding: 2px 6px; border-radius: 6px; background: ${colors.surfaceVariant}; }
code { font: 0.875em ui-monospace, Menlo, monospace; }
pre { padding: 12px; border-radius: 12px; overflow-x: auto; background: ${colors.surfaceVariant}; }
pre code { padding: 0; }
blockquote { padding-left: 12px; border-left: 3px solid ${colors.outline}; color: ${colors.onSurfaceVariant}; }
hr { margin: 16px 0; border: 0; border-top: 1px solid ${colors.outlineVariant}; }
img { max-width: 100%; }
table { display: block; overflow-x: auto; border-collapse: collapse; font-size: 0.9375em; }
th, td { padding: 6px 12px; border: 1px solid ${colors.outlineVariant}; overflow-wrap: normal; }
th { font-weight: 600; text-align: left; background: ${colors.surfaceVariant}; }
ul, ol { padding-left: 30px; }
li > ul, li > ol, li > p:last-child { margin-bottom: 0; }
.task { position: relative; min-height: 1.56em; padding: 6px 0; list-style: none; }
.task > input { position: absolute; top: 0; left: -42px; width: 44px; height: calc(1.56em + 12px); margin: 0;
  font: inherit; appearance: none; -webkit-appearance: none; border: 0;
  background: ${colors.onSurfaceVariant}; -webkit-mask: ${UNCHECKED_MASK}; }
.task > input:checked { background: ${colors.primary}; -webkit-mask: ${CHECKED_MASK}; }
.canvas { position: relative; display: flex; align-items: center; justify-content: center; width: 100%;
  min-height: 120px; padding: 8px 24px; border: 1px solid ${colors.outlineVariant}; border-radius: 16px;
  font: inherit; color: ${colors.onSurfaceVariant}; background: ${colors.surface}; }
.canvas svg { max-width: 100%; max-height: 280px; height: auto; }
.canvas::before, .canvas::after { content: ''; position: absolute; top: 8px; right: 8px; width: 36px; height: 36px; }
.canvas::before { border-radius: 50%; background: ${colors.surfaceVariant}; }
.canvas::after { background: ${colors.onSurface}; -webkit-mask: ${EXPAND_MASK}; -webkit-mask-size: 16px; }
`;

/**
 * Wraps `bodyHtml` from `renderMarkdown` in a page that runs only its own script and makes no
 * request. It opens at the heading `headingKey`, or else at `scrollOffset`.
 */
export function buildPreviewPage({ bodyHtml, appearance, nonce, headingKey, scrollOffset }) {
  const policy = `default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'nonce-${nonce}'`;
  const headingAttribute = headingKey ? ` data-heading-key="${escapeHtml(headingKey)}"` : '';
  return `<!doctype html><html lang="${appearance.locale}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${buildStyles(appearance)}</style></head>
<body data-scroll-offset="${scrollOffset}"${headingAttribute}>${bodyHtml}<script nonce="${nonce}">${PAGE_SCRIPT}</script></body></html>`;
}
