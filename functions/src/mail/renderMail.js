import escapeHtml from 'escape-html';

const FOOTER_BY_LOCALE = {
  en: 'Pauta · No tracking · No ads',
  es: 'Pauta · Sin rastreo · Sin anuncios',
};

const renderParagraph = (text) =>
  `<p style="margin:0 0 16px;white-space:pre-line">${escapeHtml(text)}</p>`;

const renderCode = (code) =>
  `<p style="margin:0 0 16px;padding:16px;border-radius:14px;background:#E3F2FD;color:#0D47A1;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${escapeHtml(code)}</p>`;

const renderLink = ({ label, url }) =>
  `<a href="${escapeHtml(url)}" style="display:block;padding:12px;border-radius:14px;background:#1565C0;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;

/**
 * Returns the subject, plain text and HTML of a mail from the one layout. `link` is `{ label, url }`.
 * `messageOptions` passes nodemailer fields such as `replyTo` and `attachments` through.
 */
export function renderMail({
  locale,
  subject,
  heading = subject,
  code,
  paragraphs,
  link,
  messageOptions,
}) {
  const footer = FOOTER_BY_LOCALE[locale];
  const html = `<!doctype html>
<html lang="${locale}">
<body style="margin:0;padding:24px;background:#F6F8FB;color:#1A1A1A;font:16px/25px Inter,Arial,sans-serif">
<div style="max-width:480px;margin:auto;padding:24px;border:1px solid #E4E7EC;border-radius:16px;background:#FFFFFF">
<p style="margin:0 0 16px;color:#1565C0;font-weight:700">Pauta</p>
<h1 style="margin:0 0 16px;font-size:22px;line-height:28px">${escapeHtml(heading)}</h1>
${code ? renderCode(code) : ''}
${paragraphs.map(renderParagraph).join('\n')}
${link ? renderLink(link) : ''}
</div>
<p style="color:#5F6368;font-size:13px;text-align:center">${footer}</p>
</body>
</html>`;
  const linkText = link && `${link.label}:\n${link.url}`;
  const text = [heading, code, ...paragraphs, linkText, footer].filter(Boolean).join('\n\n');
  return { ...messageOptions, subject, text, html };
}
