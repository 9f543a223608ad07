import { EXPORT_LIFETIME_DAYS } from '../../domain/dataRights/limits.js';
import { SECOND_MS } from '../../domain/durations.js';

const TEXT_BY_LOCALE = {
  en: {
    exportReady: {
      subject: 'Your Pauta export is ready',
      linkLabel: 'Download my data',
      paragraphs: [
        `Download your data from the link below. It works for ${EXPORT_LIFETIME_DAYS} days, and then we delete the file.`,
        'Anyone with the link can download it, so don’t forward this email.',
      ],
    },
    exportFailed: {
      subject: 'Your Pauta export didn’t finish',
      paragraphs: ['Your data is unchanged. Please ask for the export again.'],
    },
    accountDeleted: {
      subject: 'Your Pauta account has been deleted',
      paragraphs: [
        'You’ve been signed out everywhere, and we’re erasing your data.',
        'Closed minutes that you shared stay with their other attendees, with “Deleted user” in place of your name.',
      ],
    },
  },
  es: {
    exportReady: {
      subject: 'Tu exportación de Pauta está lista',
      linkLabel: 'Descargar mis datos',
      paragraphs: [
        `Descarga tus datos con el enlace de abajo. Caduca en ${EXPORT_LIFETIME_DAYS} días, y después borramos el archivo.`,
        'Cualquiera que tenga el enlace puede descargarlo, así que no reenvíes este correo.',
      ],
    },
    exportFailed: {
      subject: 'Tu exportación de Pauta no ha terminado',
      paragraphs: ['Tus datos no han cambiado. Vuelve a pedir la exportación.'],
    },
    accountDeleted: {
      subject: 'Tu cuenta de Pauta se ha eliminado',
      paragraphs: [
        'Hemos cerrado tu sesión en todos los dispositivos y estamos borrando tus datos.',
        'Los demás asistentes conservan las actas cerradas que compartías, con «Usuario eliminado» en lugar de tu nombre.',
      ],
    },
  },
};

const createStaticMail = (context, { template, parameters: { locale } }) => ({
  locale,
  ...TEXT_BY_LOCALE[locale][template],
});

/** Signs the link at send time, so the mail queue never holds it. */
async function createExportReadyMail(context, mail) {
  const { key, expiresAtMs } = mail.parameters;
  const url = await context.objectStorage.createDownloadUrl(key, {
    expiresInS: Math.floor((expiresAtMs - context.clock.now()) / SECOND_MS),
    fileName: 'pauta-export.zip',
  });
  const { linkLabel, ...content } = createStaticMail(context, mail);
  return { ...content, link: { label: linkLabel, url } };
}

export const DATA_RIGHTS_MAIL_TEMPLATES = {
  exportReady: createExportReadyMail,
  exportFailed: createStaticMail,
  accountDeleted: createStaticMail,
};
