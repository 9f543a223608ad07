/** Paragraph styles that the DOCX export writes and the DOCX import recognizes. */
export const DOCX_STYLE_NAMES = {
  scriptTitle: 'Pauta Script Title',
  scriptSummary: 'Pauta Script Summary',
  slideCaption: 'Pauta Slide Caption',
  quote: 'Quote',
  code: 'Source Code',
};
