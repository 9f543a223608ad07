/** Cuts `text` at `maxLength`. Firestore would not return a lone surrogate as it was written. */
export const toStoredText = (text, maxLength) => text.slice(0, maxLength).toWellFormed();
