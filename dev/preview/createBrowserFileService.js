import { getDocumentAsync } from 'expo-document-picker';

function downloadFile(fileName, url) {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** Downloads instead of sharing. A PDF downloads as the HTML that the phone would print. */
export function createBrowserFileService() {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: true });
      if (!assets) return null;
      const [{ name, size, base64: dataUrl }] = assets;
      return { name, size, readBase64: async () => dataUrl.split(',')[1] };
    },
    shareFile: async ({ fileName, mimeType, base64 }) =>
      downloadFile(fileName, `data:${mimeType};base64,${base64}`),
    sharePdf: async ({ fileName, html }) =>
      downloadFile(`${fileName}.html`, `data:text/html;charset=utf-8,${encodeURIComponent(html)}`),
  };
}
