// iOS Smart Punctuation turns three typed hyphens into an em dash and a hyphen.
const SEPARATOR_PATTERN = /^\s*(?:---|—-)\s*$/;
const OPENING_FENCE_PATTERN = /^\s*(?:(?:[-*+]|\d+[.)])\s+)?(`{3,}(?!.*`)|~{3,})/;

function isClosingFence(line, openingFence) {
  const text = line.trim();
  return text.startsWith(openingFence) && /^(?:`+|~+)$/.test(text);
}

/** Returns the Markdown `source` of each non-blank slide and its `offset` in `markdown`. */
export function splitSlides(markdown) {
  const slides = [];
  let slideOffset = 0;
  let lineOffset = 0;
  let openingFence = null;

  function addSlide() {
    const source = markdown.slice(slideOffset, lineOffset).trimStart();
    const offset = Math.min(lineOffset, markdown.length) - source.length;
    if (source) slides.push({ offset, source: source.trimEnd() });
  }

  for (const line of markdown.split(/[\r\n]/)) {
    if (openingFence) {
      if (isClosingFence(line, openingFence)) openingFence = null;
    } else if (SEPARATOR_PATTERN.test(line)) {
      addSlide();
      slideOffset = lineOffset + line.length + 1;
    } else {
      openingFence = OPENING_FENCE_PATTERN.exec(line)?.[1];
    }
    lineOffset += line.length + 1;
  }
  addSlide();
  return slides;
}

export const joinSlides = (sources) => sources.join('\n\n---\n\n');
