import { z } from 'zod';
import { parseSettings } from '../domain/parseSettings.js';
import { createModelClient } from './adapters/modelClient.js';
import { getModelOptions, MODEL_SETTINGS } from './adapters/modelSettings.js';
import { createS3Storage } from './adapters/s3Storage.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';

export const SECRET_NAMES = [
  'SECRET_KEY',
  'SMTP_URL',
  'STORAGE_SECRET_ACCESS_KEY',
  'MODEL_API_KEY',
];

const settingsSchema = z.object({
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  STORAGE_BUCKET_URL: z.url({ protocol: /^https$/ }),
  STORAGE_REGION: z.string().min(1),
  STORAGE_ACCESS_KEY_ID: z.string().min(1),
  STORAGE_SECRET_ACCESS_KEY: z.string().min(1),
  ...MODEL_SETTINGS,
  APP_INSTALL_URL: z.url({ protocol: /^https$/ }).optional(),
  // Outlook refuses some values of this header.
  CALENDAR_USER_AGENT: z.string().default('Mozilla/5.0 (compatible; Pauta)'),
});

export function createProductionServices(environment) {
  const settings = parseSettings(settingsSchema, environment);
  return {
    clock: { now: Date.now },
    secretKey: settings.SECRET_KEY,
    appInstallUrl: settings.APP_INSTALL_URL,
    httpPolicy: { allowsLoopback: false, userAgent: settings.CALENDAR_USER_AGENT },
    modelClient: createModelClient(getModelOptions(settings)),
    objectStorage: createS3Storage({
      bucketUrl: settings.STORAGE_BUCKET_URL,
      region: settings.STORAGE_REGION,
      accessKeyId: settings.STORAGE_ACCESS_KEY_ID,
      secretAccessKey: settings.STORAGE_SECRET_ACCESS_KEY,
    }),
    mailer: createSmtpMailer({
      url: settings.SMTP_URL,
      fromAddress: settings.MAIL_FROM,
      requireTls: true,
    }),
  };
}
