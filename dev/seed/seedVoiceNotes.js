export function seedVoiceNotes() {}
