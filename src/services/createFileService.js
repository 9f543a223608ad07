import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_PAGE = { width: 595, height: 842, margins: { top: 48, right: 48, bottom: 48, left: 48 } };

function createCacheFile(fileName) {
  const file = new File(Paths.cache, fileName);
  if (file.exists) file.delete();
  return file;
}

/** The document picker and the share sheet. Each `fileName` must come from `toFileName`. */
export function createFileService() {
  return {
    /** Resolves to `{ name, size, readBase64() }`, or null if the member cancels. */
    async pickFile() {
      const { assets } = await getDocumentAsync();
      if (!assets) return null;
      const file = new File(assets[0].uri);
      return { name: assets[0].name, size: file.size, readBase64: () => file.base64() };
    },

    async shareFile({ fileName, mimeType, base64 }) {
      const file = createCacheFile(fileName);
      file.write(base64, { encoding: 'base64' });
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf({ fileName, html }) {
      const { uri } = await printToFileAsync({ html, ...A4_PAGE });
      const file = createCacheFile(fileName);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },
  };
}
