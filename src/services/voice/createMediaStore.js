/** The member's audio on the server. `key` is a voice note's ID, from which the server derives the object's key. */
export function createMediaStore({ callFunction, audioFiles }) {
  return {
    /** Resolves once the server has confirmed that it holds the file `fileName`. */
    async put(key, fileName, onProgress) {
      const byteCount = await audioFiles.getByteCount(fileName);
      const { url } = await callFunction('createAudioUploadUrl', { voiceNoteId: key, byteCount });
      if (!url) return;
      const status = await audioFiles.upload(fileName, url, onProgress);
      if (status !== 200) throw new Error(`The audio upload ended with status ${status}`);
      await callFunction('confirmAudioUpload', { voiceNoteId: key });
    },
    getUrl: async (key) => (await callFunction('createAudioPlaybackUrl', { voiceNoteId: key })).url,
    /** Removes the audio of a voice note that has been deleted. Resolves to false if the note exists. */
    remove: (key) => callFunction('removeOrphanedAudio', { voiceNoteId: key }),
  };
}
