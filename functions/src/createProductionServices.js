import { z } from 'zod';
import { parseSettings } from '../domain/parseSettings.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';

export const SECRET_NAMES = ['SECRET_KEY', 'SMTP_URL'];

const settingsSchema = z.object({
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  // Outlook refuses some values of this header.
  CALENDAR_USER_AGENT: z.string().default('Mozilla/5.0 (compatible; Pauta)'),
});

export function createProductionServices(environment) {
  const settings = parseSettings(settingsSchema, environment);
  return {
    clock: { now: Date.now },
    secretKey: settings.SECRET_KEY,
    httpPolicy: { allowsLoopback: false, userAgent: settings.CALENDAR_USER_AGENT },
    mailer: createSmtpMailer({
      url: settings.SMTP_URL,
      fromAddress: settings.MAIL_FROM,
      requireTls: true,
    }),
  };
}
