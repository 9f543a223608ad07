import escapeHtml from 'escape-html';
import { formatTimestamp, listSegments } from './transcript.js';

const STYLES = `
  @page { size: A4; margin: 18mm; }
  body { margin: 0; font: 11pt/1.5 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #1a1a1a; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 22pt; line-height: 1.2; }
  h2 { margin: 20pt 0 6pt; font-size: 13pt; color: #1565c0; break-after: avoid; }
  .caption { margin: 4pt 0; color: #5f6368; }
  .summary { margin: 0; padding-left: 10pt; border-left: 3pt solid #6a3fc8; white-space: pre-line; }
  .segment { margin: 0 0 6pt; padding-left: 40pt; text-indent: -40pt; break-inside: avoid; }
  time { display: inline-block; width: 40pt; text-indent: 0; color: #5f6368; }`;

/** Returns the page to print. `labels` is `{ caption, summary, transcript }`, already translated. */
export function renderVoiceNoteHtml(voiceNote, labels) {
  const paragraphs = listSegments(voiceNote).map(
    ({ startS, text }) =>
      `<p class="segment"><time>${formatTimestamp(startS)}</time>${escapeHtml(text)}</p>`,
  );
  return `<!doctype html><html lang="${voiceNote.lang}"><meta charset="utf-8">
    <title>${escapeHtml(voiceNote.title)}</title><style>${STYLES}</style>
    <h1>${escapeHtml(voiceNote.title)}</h1><p class="caption">${escapeHtml(labels.caption)}</p>
    <h2>${escapeHtml(labels.summary)}</h2><p class="summary">${escapeHtml(voiceNote.summary)}</p>
    <h2>${escapeHtml(labels.transcript)}</h2>${paragraphs.join('\n')}</html>`;
}
