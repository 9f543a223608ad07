import { MAX_DICTATION_DURATION_S } from '../../../functions/domain/assistant/collections';
import { callFunction } from '../callFunction';
import { selectLocale } from '../session/selectors';

/** Names the audio file while it exists, so that a dictation cut short by a kill can be removed. */
const FILE_NAME_KEY = 'dictationFileName';

const removeDictationAudio =
  (fileName) =>
  async (dispatch, getState, { audioFiles, sync }) => {
    await audioFiles.remove(fileName);
    await sync.memberStorage?.writeValues([[FILE_NAME_KEY, null]]);
  };

export const removeAbandonedDictation =
  () =>
  async (dispatch, getState, { sync }) => {
    const fileName = (await sync.memberStorage?.readValues([FILE_NAME_KEY]))?.get(FILE_NAME_KEY);
    if (fileName) await dispatch(removeDictationAudio(fileName));
  };

/** Resolves to null once recording, or to the reason why not. `onEnd` is that of `recorder.start`. */
export const startDictation =
  (onEnd) =>
  async (dispatch, getState, { recorder, haptics, sync }) => {
    try {
      if (!(await recorder.requestPermission())) return 'microphone_denied';
      haptics.playImpact();
      const fileName = await recorder.start({ maxDurationS: MAX_DICTATION_DURATION_S, onEnd });
      sync.memberStorage?.writeValues([[FILE_NAME_KEY, fileName]]);
      return null;
    } catch {
      return 'microphone_unavailable';
    }
  };

export const discardDictation =
  () =>
  async (dispatch, getState, { recorder }) => {
    const recording = await recorder.stop();
    if (recording) await dispatch(removeDictationAudio(recording.fileName));
  };

/** Resolves to the text of a finished recording, whose file is removed before it is sent. */
export const transcribeDictation =
  (fileName) =>
  async (dispatch, getState, { audioFiles }) => {
    const base64 = await audioFiles
      .readBase64(fileName)
      .finally(() => dispatch(removeDictationAudio(fileName)));
    const { text } = await dispatch(
      callFunction('transcribeDictation', { base64, lang: selectLocale(getState()) }),
    );
    return text;
  };
