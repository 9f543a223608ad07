/** Every stored object of a member is under this prefix, so that account deletion can remove it. */
export const getMemberPrefix = (uid) => `users/${uid}/`;

export const getAudioKey = (uid, voiceNoteId) =>
  `${getMemberPrefix(uid)}voiceNotes/${voiceNoteId}.m4a`;
