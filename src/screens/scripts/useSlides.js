import { useState } from 'react';
import { parseSlides } from '../../../functions/domain/scripts/parseSlides';

/** Returns the slides of `markdown`. After an edit, only the slides that changed are parsed. */
export function useSlides(markdown) {
  const [parsed, setParsed] = useState(() => ({ markdown, slides: parseSlides(markdown) }));
  if (parsed.markdown !== markdown) {
    setParsed({ markdown, slides: parseSlides(markdown, parsed.slides) });
  }
  return parsed.slides;
}
