import { z } from 'zod';
import { parseSettings } from '../domain/parseSettings.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';

export const SECRET_NAMES = ['SECRET_KEY', 'SMTP_URL'];

const settingsSchema = z.object({
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
});

export function createProductionServices(environment) {
  const settings = parseSettings(settingsSchema, environment);
  return {
    clock: { now: Date.now },
    secretKey: settings.SECRET_KEY,
    mailer: createSmtpMailer({
      url: settings.SMTP_URL,
      fromAddress: settings.MAIL_FROM,
      requireTls: true,
    }),
  };
}
