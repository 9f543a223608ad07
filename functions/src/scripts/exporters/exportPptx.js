import JSZip from 'jszip';
import PptxGenJS from 'pptxgenjs';
import { LABELS_BY_LOCALE } from '../../../domain/scripts/documentLabels.js';
import {
  COLORS,
  CONTENT_HEIGHT,
  fitBlocks,
  SLIDE_HEIGHT,
  SLIDE_MARGIN_Y,
} from '../../../domain/scripts/slideLayout.js';
import { addBoxes, createParagraph, getFrame } from './pptxShapes.js';

const FONT_FACE = 'Arial';
const TITLE_GAP = 22;

/** The title of a layout is at `titleTop`, and the other blocks take the rest of the slide. */
const LAYOUTS = {
  cover: { name: 'Cover', titleTop: SLIDE_MARGIN_Y, titleHeight: 256 },
  content: { name: 'Title and content', titleTop: 30, titleHeight: 96 },
  untitled: { name: 'Content' },
};

const SOLID_BACKGROUND_PATTERN = /(?<=<p:bgPr>)<a:solidFill>.*?<\/a:solidFill>/;
const GRADIENT_FILL = `<a:gradFill><a:gsLst><a:gs pos="0"><a:srgbClr val="${COLORS.gradientStart}"/></a:gs><a:gs pos="100000"><a:srgbClr val="${COLORS.gradientEnd}"/></a:gs></a:gsLst><a:lin ang="2700000" scaled="0"/></a:gradFill>`;
const REPEATED_PROPERTIES_PATTERN = /(?<=<\/a:r>|<a:br\/>)<a:pPr\b.*?<\/a:pPr>/g;

function defineLayout(presentation, { name, titleTop, titleHeight }) {
  const titleOptions = {
    ...getFrame(titleTop, titleHeight),
    name: 'title',
    type: 'title',
    align: 'left',
    valign: 'bottom',
    color: COLORS.white,
  };
  presentation.defineSlideMaster({
    title: name,
    background: { color: COLORS.primary },
    objects: titleHeight ? [{ placeholder: { options: titleOptions, text: '' } }] : [],
    slideNumber: {
      x: 12.2,
      y: 7,
      w: 0.8,
      h: 0.3,
      align: 'right',
      fontSize: 12,
      color: COLORS.white,
    },
  });
}

function chooseLayout([firstBlock, ...otherBlocks]) {
  if (firstBlock?.type !== 'title') return LAYOUTS.untitled;
  const isCover = otherBlocks.length <= 2 && otherBlocks.every((block) => block.type === 'heading');
  return isCover ? LAYOUTS.cover : LAYOUTS.content;
}

function addSlide(presentation, { content, speakerText }, languageTag) {
  const layout = chooseLayout(content);
  const slide = presentation.addSlide({ masterName: layout.name });
  slide.addNotes(speakerText);
  if (layout === LAYOUTS.untitled) {
    const { boxes, height } = fitBlocks(content);
    addBoxes(slide, boxes, { top: SLIDE_MARGIN_Y + (CONTENT_HEIGHT - height) / 2, languageTag });
    return;
  }
  const [title, ...bodyBlocks] = content;
  const [titleBox] = fitBlocks([title], layout.titleHeight).boxes;
  slide.addText(createParagraph(titleBox, languageTag), { placeholder: 'title' });
  const top = layout.titleTop + layout.titleHeight + TITLE_GAP;
  const { boxes } = fitBlocks(bodyBlocks, SLIDE_HEIGHT - SLIDE_MARGIN_Y - top);
  addBoxes(slide, boxes, { top, languageTag });
}

async function replaceInParts(archive, pathPattern, pattern, replacement) {
  for (const part of archive.file(pathPattern)) {
    archive.file(part.name, (await part.async('string')).replace(pattern, replacement));
  }
}

export async function exportPptx(slides, { title, locale }) {
  const presentation = new PptxGenJS();
  presentation.layout = 'LAYOUT_WIDE';
  presentation.theme = { headFontFace: FONT_FACE, bodyFontFace: FONT_FACE };
  Object.assign(presentation, { title, subject: '', author: 'Pauta', company: '' });
  for (const layout of Object.values(LAYOUTS)) defineLayout(presentation, layout);
  for (const slide of slides) addSlide(presentation, slide, LABELS_BY_LOCALE[locale].languageTag);

  // PptxGenJS has no gradient fill, and repeats a paragraph's properties before each of its runs,
  // which the schema forbids and which removes the bullet in LibreOffice.
  const archive = await JSZip.loadAsync(await presentation.write({ outputType: 'nodebuffer' }));
  await replaceInParts(archive, /slideLayout\d+\.xml$/, SOLID_BACKGROUND_PATTERN, GRADIENT_FILL);
  await replaceInParts(archive, /slide\d+\.xml$/, REPEATED_PROPERTIES_PATTERN, '');
  return archive.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}
