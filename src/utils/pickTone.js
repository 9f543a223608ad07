const TONES = ['primary', 'success', 'warning', 'assistant'];

/** Returns the same decorative tone for the same `text`. */
export function pickTone(text) {
  const codeSum = [...text].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[codeSum % TONES.length];
}
