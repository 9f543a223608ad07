import { DEFAULT_PROMPTER_SPEED } from './collections.js';

const MIN_SLIDE_SECONDS = 3;
const SPEED_STEPS_PER_DOUBLING = 4;

/** Returns everything that `slide` shows, as plain text. */
export const getSlideText = (slide) => [slide.title, slide.contentText].filter(Boolean).join('\n');

/** A slide with no speaker text is read aloud. */
export const getPrompterText = (slide) => slide.speakerText || getSlideText(slide);

/**
 * Returns how long the text of `slide` takes to scroll. The default speed takes the estimated
 * speaking time, so the pace in words does not depend on the font size or the orientation.
 */
export function getScrollDurationMs(slide, speed) {
  const speedFactor = 2 ** ((speed - DEFAULT_PROMPTER_SPEED) / SPEED_STEPS_PER_DOUBLING);
  return (Math.max(slide.seconds, MIN_SLIDE_SECONDS) * 1000) / speedFactor;
}
