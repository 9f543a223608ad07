import { createSmtpMailer } from '../../functions/src/adapters/smtpMailer.js';
import { createMediaServices } from './createMediaServices.js';

/** The server's services in a local stack. */
export function createDevServices(ports) {
  return {
    clock: { now: Date.now },
    secretKey: 'local-secret-key-for-the-emulators',
    httpPolicy: { allowsLoopback: true, userAgent: 'Pauta' },
    ...createMediaServices(ports),
    mailer: createSmtpMailer({
      url: `smtp://127.0.0.1:${ports.smtp}`,
      fromAddress: 'pauta@example.com',
      requireTls: false,
    }),
  };
}
