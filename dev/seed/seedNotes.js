export function seedNotes() {}
