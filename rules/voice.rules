match /users/{uid}/voiceNotes/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidVoiceNotesWrite();
}
