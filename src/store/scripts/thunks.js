import { MINUTE_MS } from '../../../functions/domain/durations';
import { MAX_TITLE_LENGTH } from '../../../functions/domain/fields';
import { LIMIT_VALUES, MAX_IMPORT_BYTES } from '../../../functions/domain/scripts/limits';
import { parseSlides } from '../../../functions/domain/scripts/parseSlides';
import { renderPrintHtml } from '../../../functions/domain/scripts/renderSlidesHtml';
import { OFFICE_MIME_TYPES } from '../../../functions/domain/scripts/transfer';
import { truncateText } from '../../../functions/domain/text/truncateText';
import { toFileName } from '../../../functions/domain/toFileName';
import { createRefusal } from '../../utils/createRefusal';
import { selectDocument } from '../documents/selectors';
import { selectLocale } from '../session/selectors';

const PROMPTER_SETTINGS_KEY = 'prompterSettings';

/** Covers the upload of the largest file on a slow connection, and its conversion. */
const CONVERSION_CALL_OPTIONS = { timeout: 10 * MINUTE_MS };

function toTitle(fileName) {
  const baseName = fileName.normalize('NFC').replace(/\.(docx|pdf)$/i, '');
  return truncateText(baseName, MAX_TITLE_LENGTH).trim() || fileName.trim();
}

/** Converts a picked `file`, and resolves to the fields of its script. Calls `onRead` before the upload. */
export const convertScriptFile =
  (file, onRead) =>
  async (dispatch, getState, { callFunction }) => {
    if (file.size > MAX_IMPORT_BYTES) throw createRefusal('document_file_too_large', LIMIT_VALUES);
    const request = { fileName: file.name, base64: await file.readBase64() };
    onRead();
    const { bodyMd } = await callFunction('importScript', request, CONVERSION_CALL_OPTIONS);
    return { title: toTitle(file.name), bodyMd };
  };

/** Opens the share sheet. The device prints a `pdf`, and the server builds the Office formats. */
export const shareScript =
  (scriptId, format) =>
  async (dispatch, getState, { callFunction, files }) => {
    const { title, bodyMd } = selectDocument(getState(), 'scripts', scriptId);
    const locale = selectLocale(getState());
    const fileName = toFileName(title, format);
    if (format === 'pdf') {
      const html = renderPrintHtml(parseSlides(bodyMd), { title, locale });
      await files.sharePdf({ fileName, html });
      return;
    }
    const request = { title, bodyMd, format, locale };
    const { base64 } = await callFunction('exportScript', request, CONVERSION_CALL_OPTIONS);
    await files.shareFile({ fileName, mimeType: OFFICE_MIME_TYPES[format], base64 });
  };

/** Resolves to the settings that were last saved on this device, if any. */
export const loadPrompterSettings =
  () =>
  async (dispatch, getState, { sync }) =>
    (await sync.memberStorage.readValues([PROMPTER_SETTINGS_KEY])).get(PROMPTER_SETTINGS_KEY);

export const savePrompterSettings =
  (settings) =>
  (dispatch, getState, { sync }) =>
    sync.memberStorage.writeValues([[PROMPTER_SETTINGS_KEY, settings]]);
