import { MAX_SLIDE_COUNT } from '../../domain/scripts/limits.js';
import { replaceControlCharacters } from '../../domain/scripts/parseBlocks.js';
import { parseSlides } from '../../domain/scripts/parseSlides.js';
import { DocumentError } from './DocumentError.js';

const EXPORTER_LOADERS = {
  docx: async () => (await import('./exporters/exportDocx.js')).exportDocx,
  pptx: async () => (await import('./exporters/exportPptx.js')).exportPptx,
  xlsx: async () => (await import('./exporters/exportXlsx.js')).exportXlsx,
};

/**
 * Returns a script as a Buffer in `format`: `docx`, `pptx` or `xlsx`. Throws a `DocumentError`
 * whose `code` is `no_text` or `too_many_slides`.
 */
export async function exportScript({ title, markdown }, { format, locale }) {
  const slides = parseSlides(markdown);
  if (slides.length === 0) throw new DocumentError('no_text', 'The script has no slides.');
  if (slides.length > MAX_SLIDE_COUNT) {
    const message = `The script has ${slides.length} slides; the limit is ${MAX_SLIDE_COUNT}.`;
    throw new DocumentError('too_many_slides', message);
  }
  const exportSlides = await EXPORTER_LOADERS[format]();
  return exportSlides(slides, { title: replaceControlCharacters(title), locale });
}
