const MAX_BASE_NAME_LENGTH = 60;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a file name for `title` that is valid on every common file system and in a file URI. */
export function toFileName(title, extension) {
  const safeTitle = title.normalize('NFC').replace(/[\p{Cc}\s<>:"/\\|?*#%^[\]]+/gu, ' ');
  const baseName = [...safeTitle]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName.replace(WINDOWS_DEVICE_NAME, '$1_') || 'Pauta'}.${extension}`;
}
