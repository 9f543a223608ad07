import { deflateSync } from 'node:zlib';

const PAGE_HEIGHT = 842;
const FONT_COUNT = 2;
// Code 1 draws the "fi" ligature glyph.
const ENCODING = '<< /BaseEncoding /WinAnsiEncoding /Differences [1 /fi] >>';
const ENCRYPTION = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >> /ID [<00> <00>]`;

function drawText({ text, x = 72, y, size = 11, isBold = false }) {
  const codes = Buffer.from(text.replace(/ﬁ/g, '\x01').replace(/•/g, '\x95'), 'latin1');
  return `BT /F${isBold ? 2 : 1} ${size} Tf ${x} ${PAGE_HEIGHT - y} Td <${codes.toString('hex')}> Tj ET`;
}

function createStream(content) {
  const data = deflateSync(content).toString('latin1');
  return `<< /Length ${data.length} /Filter /FlateDecode >>\nstream\n${data}\nendstream`;
}

/**
 * Returns an A4 PDF. Each page is a list of `{ text, x, y, size, isBold }`, with `y` from the top.
 * `paddingLength` spaces are added to each content stream before compression.
 */
export function createPdf(pages, { isEncrypted = false, paddingLength = 0 } = {}) {
  const getPageId = (index) => 3 + FONT_COUNT + 2 * index;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${getPageId(index)} 0 R`).join(' ')}] >>`,
    ...['Helvetica', 'Helvetica-Bold'].map(
      (name) => `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding ${ENCODING} >>`,
    ),
    ...pages.flatMap((texts, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 ${PAGE_HEIGHT}] /Contents ${getPageId(index) + 1} 0 R /Resources << /Font << /F1 3 0 R /F2 4 0 R >> >> >>`,
      createStream(texts.map(drawText).join('\n') + ' '.repeat(paddingLength)),
    ]),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${isEncrypted ? ENCRYPTION : ''} >>`;
  return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`, 'latin1');
}
