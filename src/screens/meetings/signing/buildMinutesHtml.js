import escapeHtml from 'escape-html';
import { renderMarkdown } from '../../../../functions/domain/markdown/renderMarkdown';
import { listActionItems, listAgreements } from '../../../../functions/domain/meetings/entries';
import { describeActionItem, formatAbsoluteTime } from './recordFormat';

const STYLES = `
@page { size: A4; margin: 18mm; }
body { margin: 0; color: #1A1A1A; font: 11pt/1.5 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 20pt; line-height: 1.25; }
h2 { margin: 18pt 0 6pt; font-size: 13pt; color: #1565C0; break-after: avoid; }
.minutes :is(h1, h2, h3) { margin: 10pt 0 4pt; font-size: 11.5pt; color: inherit; }
p, ol, ul { margin: 0 0 6pt; }
ol > li { white-space: pre-line; }
.minutes li { white-space: normal; }
pre { white-space: pre-wrap; }
img { max-width: 100%; }
table { width: 100%; border-collapse: collapse; font-size: 10pt; }
th, td { padding: 4pt 8pt 4pt 0; border-bottom: 1px solid #E4E7EC; text-align: left; vertical-align: top; overflow-wrap: break-word; }
tr { break-inside: avoid; }
.detail { color: #5F6368; font-size: 9.5pt; }
`;

const renderDetail = (text) => `<p class="detail">${escapeHtml(text)}</p>`;

const renderRow = (cells, tag = 'td') =>
  `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;

const renderList = (items) =>
  items.length > 0 ? `<ol>${items.map((item) => `<li>${item}</li>`).join('')}</ol>` : '';

function renderSignatures(meeting, { t, participants, dateFormat }) {
  const [organizer, ...people] = participants;
  const formatTime = (instant) => formatAbsoluteTime(instant, dateFormat);
  const signerRows = people
    .filter(({ signStatus = 'none' }) => signStatus !== 'none')
    .map(({ label, email, signStatus, signedAt, declineReason }) => [
      [...new Set([label, email])].filter(Boolean).join(' · '),
      [t(`meetings.signStatuses.${signStatus}`), declineReason].filter(Boolean).join(': '),
      signedAt ? formatTime(signedAt) : '',
      signedAt ? t('meetings.pdf.emailCode') : '',
    ]);
  const rows = [
    [organizer.label, t('meetings.pdf.closedBy'), formatTime(meeting.closedAt), ''],
    ...signerRows,
  ];
  const headings = ['person', 'state', 'time', 'method'].map((key) => t(`meetings.pdf.${key}`));
  return `<table>${renderRow(headings, 'th')}${rows.map((row) => renderRow(row)).join('')}</table>`;
}

/** Returns the page that is printed for closed minutes. `participants` come from `useParticipants`. */
export function buildMinutesHtml(meeting, options) {
  const { t, locale, participants, dateFormat } = options;
  const renderSection = (key, html) => (html ? `<h2>${escapeHtml(t(key))}</h2>${html}` : '');
  const minutesHtml = renderMarkdown(meeting.minutesMd, { labels: { image: t('markdown.image') } });
  const actionItems = listActionItems(meeting).map(
    (item) => `${escapeHtml(item.text)}${renderDetail(describeActionItem(item, options))}`,
  );
  const details = [formatAbsoluteTime(meeting.startAt, dateFormat), meeting.location];
  return `<!doctype html><html lang="${locale}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeHtml(meeting.title)}</title><style>${STYLES}</style></head><body>
<h1>${escapeHtml(meeting.title)}</h1>
${renderDetail(details.filter(Boolean).join(' · '))}
${renderSection('meetings.sections.attendees', `<p>${escapeHtml(participants.map(({ label }) => label).join(', '))}</p>`)}
${renderSection('meetings.sections.minutes', minutesHtml && `<div class="minutes">${minutesHtml}</div>`)}
${renderSection('meetings.sections.agreements', renderList(listAgreements(meeting).map(({ text }) => escapeHtml(text))))}
${renderSection('meetings.sections.actionItems', renderList(actionItems))}
${renderSection('meetings.pdf.signatures', renderSignatures(meeting, options))}
<br>${renderDetail(`SHA-256: ${meeting.minutesHash}`)}
${renderDetail(t('meetings.pdf.hashNote', { timeZone: dateFormat.timeZone }))}
${renderDetail(t('meetings.signing.notice'))}
</body></html>`;
}
